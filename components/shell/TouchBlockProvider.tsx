import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TouchBlockContext } from "@/context/TouchBlockContext";
import { DOUBLE_TAP_INTERVAL_MS } from "@/hooks/useAction";

export function TouchBlockProvider({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => {
    setIsBlocking(true);
    setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
  }, []);

  return (
    <TouchBlockContext value={blockTouches}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TouchBlockContext>
  );
}
