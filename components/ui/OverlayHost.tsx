import { createContext, type ReactNode, use, useEffect, useReducer } from "react";
import { View } from "react-native";

import { layout } from "@/styles/layout";

const OverlayCountContext = createContext<((change: number) => void) | null>(null);

/** Hides `children` from screen readers while an overlay covers them. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, changeCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <OverlayCountContext value={changeCount}>
      <View aria-hidden={overlayCount > 0} collapsable={false} style={layout.fill}>
        {children}
      </View>
    </OverlayCountContext>
  );
}

export function useOverlayRegistration(): void {
  const changeCount = use(OverlayCountContext);
  useEffect(() => {
    changeCount?.(1);
    return () => changeCount?.(-1);
  }, [changeCount]);
}
