import { Drawer } from "expo-router/drawer";

import { DrawerMenu } from "@/components/shell/DrawerMenu";
import { useColors } from "@/hooks/useColors";

export default function DrawerLayout() {
  const colors = useColors();
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: {
          width: 280,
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
