import { createContext, use } from "react";

import type { TapGuard } from "@/utils/tapGuard";

export const TapGuardContext = createContext<TapGuard | null>(null);

export function useTapGuard(): TapGuard {
  const tapGuard = use(TapGuardContext);
  if (!tapGuard) throw new Error("useTapGuard requires a TapGuardContext provider");
  return tapGuard;
}
