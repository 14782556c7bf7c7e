import { type ReactNode, useRef, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { TapGuardContext, useTapGuard } from "@/context/TapGuardContext";
import { createTapGuard, DOUBLE_TAP_SLOP, type TapPosition } from "@/utils/tapGuard";

/** Extends the rule to native controls, such as switches and text fields, which report no position. */
function TapBlocker({ origin }: { origin: TapPosition }) {
  const { addListener, getGuardedPosition } = useTapGuard();
  const position = useSyncExternalStore(addListener, getGuardedPosition);
  if (!position) return null;

  const offset = { left: position.x - origin.x, top: position.y - origin.y };
  return <View collapsable={false} style={[styles.blocker, offset]} />;
}

export function TapGuardProvider({ children }: { children: ReactNode }) {
  const [tapGuard] = useState(createTapGuard);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });
  const rootRef = useRef<View>(null);

  function measureOrigin() {
    rootRef.current?.measure((_left, _top, _width, _height, x, y) => setOrigin({ x, y }));
  }

  return (
    <TapGuardContext value={tapGuard}>
      <View ref={rootRef} onLayout={measureOrigin} style={styles.root}>
        {children}
        <TapBlocker origin={origin} />
      </View>
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  blocker: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
