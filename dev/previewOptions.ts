type PreviewOptionName = "scenario" | "permission" | "fault" | "fontScale" | "files";

/** True for a typed address or a link, and false for a reload or history navigation. */
function isFreshVisit(): boolean {
  const [entry] = performance.getEntriesByType("navigation");
  return entry instanceof PerformanceNavigationTiming && entry.type === "navigate";
}

/**
 * Returns a query parameter of the preview. The router drops parameters on navigation, so the value
 * is kept for the tab until the next fresh visit, and still applies after a reload.
 */
export function getPreviewOption(name: PreviewOptionName): string | null {
  const storageKey = `preview.${name}`;
  const value = new URLSearchParams(window.location.search).get(name);
  if (value !== null) sessionStorage.setItem(storageKey, value);
  else if (isFreshVisit()) sessionStorage.removeItem(storageKey);
  return sessionStorage.getItem(storageKey) || null;
}
