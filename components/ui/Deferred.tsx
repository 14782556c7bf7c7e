import { type ReactNode, useDeferredValue } from "react";

/** Mounts and updates off-screen `children` at low priority, after the visible content. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
