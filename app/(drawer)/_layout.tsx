import { Drawer } from "expo-router/drawer";

import { DrawerMenu } from "@/components/shell/DrawerMenu";
import { Deferred } from "@/components/ui/Deferred";
import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useTextWidth";

export default function DrawerLayout() {
  const colors = useColors();
  const width = useHasLargeText() ? "88%" : 280;
  return (
    <Drawer
      drawerContent={(props) => (
        <Deferred>
          <DrawerMenu {...props} />
        </Deferred>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: {
          width,
          backgroundColor: colors.drawer,
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: "Close menu",
      }}
    />
  );
}
