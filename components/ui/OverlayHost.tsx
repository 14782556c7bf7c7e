import { createContext, type ReactNode, use, useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";

import { layout } from "@/styles/layout";

import { ToastHost } from "./ToastHost";

export type OverlayEdge = "bottom" | "right";

const RegistrationContext = createContext<((edge: OverlayEdge) => () => void) | null>(null);
const ToastHeightContext = createContext(0);

/** Stacks the screens, the overlays and the toasts, so that no toast overlaps an overlay. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<{ edge: OverlayEdge }[]>([]);
  const [toastHeight, setToastHeight] = useState(0);

  const registerOverlay = useCallback((edge: OverlayEdge) => {
    const overlay = { edge };
    setOverlays((current) => [...current, overlay]);
    return () => setOverlays((current) => current.filter((other) => other !== overlay));
  }, []);

  return (
    <RegistrationContext value={registerOverlay}>
      <ToastHeightContext value={toastHeight}>
        <Portal.Host>
          <View aria-hidden={overlays.length > 0} collapsable={false} style={layout.fill}>
            {children}
          </View>
        </Portal.Host>
      </ToastHeightContext>
      <ToastHost isSheetOpen={overlays.at(-1)?.edge === "bottom"} onHeightChange={setToastHeight} />
    </RegistrationContext>
  );
}

export function useOverlayRegistration(edge: OverlayEdge): void {
  const registerOverlay = use(RegistrationContext);
  useEffect(() => registerOverlay?.(edge), [registerOverlay, edge]);
}

/** Returns the height that an overlay must leave free for toasts. */
export function useToastHeight(): number {
  return use(ToastHeightContext);
}
