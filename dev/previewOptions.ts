/**
 * Returns a query parameter of the preview. The router drops parameters on navigation, so the last
 * value is kept for the tab and still applies after a reload. An empty value clears it.
 */
export function getPreviewOption(name: "scenario" | "permission" | "fault"): string | null {
  const storageKey = `preview.${name}`;
  const value = new URLSearchParams(window.location.search).get(name);
  if (value !== null) sessionStorage.setItem(storageKey, value);
  return sessionStorage.getItem(storageKey) || null;
}
