import { useNavigation } from "expo-router";
import { DrawerActions } from "expo-router/react-navigation";
import { StyleSheet, View } from "react-native";

import { DueBell } from "@/components/tasks/DueBell";
import { AppText } from "@/components/ui/AppText";
import { HeaderBar } from "@/components/ui/HeaderBar";
import { IconButton } from "@/components/ui/IconButton";
import { Logo } from "@/components/ui/Logo";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

export function MainHeader() {
  const navigation = useNavigation();
  const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());
  return (
    <HeaderBar
      leading={<IconButton icon="menu" size={30} label="Open menu" onPress={openMenu} />}
      trailing={<DueBell />}
    >
      <View style={styles.brand}>
        <Logo size={36} />
        <AppText variant="title" role="heading" style={layout.shrink}>
          Humidor Care
        </AppText>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
});
