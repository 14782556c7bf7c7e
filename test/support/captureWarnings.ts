/** Silences `console.warn` while `action` runs, and resolves to the message of each call. */
export async function captureWarnings(action: () => Promise<unknown>): Promise<string[]> {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  try {
    await action();
    return warn.mock.calls.map(([message]) => message);
  } finally {
    warn.mockRestore();
  }
}
