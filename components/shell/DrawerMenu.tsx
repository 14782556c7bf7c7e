import { type DrawerContentComponentProps, useDrawerStatus } from "expo-router/drawer";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Logo } from "@/components/ui/Logo";
import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

import { HumidorMenuGroup } from "./HumidorMenuGroup";
import { MenuRow } from "./MenuRow";

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";

  function getRouteProps(name: string) {
    return {
      isActive: state.routes[state.index]?.name === name,
      onPress: () => {
        navigation.navigate(name);
        navigation.closeDrawer();
      },
    };
  }

  return (
    <>
      <View style={{ height: insets.top, backgroundColor: colors.onDarkShade }} />
      <ScrollView
        aria-hidden={!isOpen}
        bounces={false}
        contentContainerStyle={[styles.menu, { paddingBottom: insets.bottom }]}
      >
        {isOpen && <StatusBar style="light" />}
        <View style={[styles.brand, { backgroundColor: colors.onDarkShade }]}>
          <Logo size={56} color="onDark" />
          <AppText variant="title" color="onDark">
            Humidor Care
          </AppText>
        </View>
        <MenuRow icon="home" label="Home" {...getRouteProps("index")} />
        <HumidorMenuGroup onNavigate={navigation.closeDrawer} />
        <MenuRow icon="alarm" label="Reminders" {...getRouteProps("reminders")} />
        <MenuRow icon="book" label="Advice" {...getRouteProps("advice")} />
        <MenuRow icon="settings" label="Settings" {...getRouteProps("settings")} />
        <View style={[layout.row, styles.footer]}>
          <Icon name="lock-closed" color="onDark" />
          <AppText variant="small" color="onDark" style={layout.fill}>
            Offline. No account.
          </AppText>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1 },
  brand: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  footer: { marginTop: "auto", padding: spacing.xl },
});
