import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { spacing } from "@/styles/metrics";
import { ADD_HUMIDOR_ROUTE, getNewReadingRoute, getSoakRoute } from "@/utils/routes";

const ACTIONS = [
  { label: "New reading", icon: "speedometer", tone: "success", route: getNewReadingRoute() },
  { label: "Add humidor", icon: "add-circle", tone: "accent", route: ADD_HUMIDOR_ROUTE },
  { label: "Soak timer", icon: "timer", tone: "primary", route: getSoakRoute() },
] as const;

export function QuickActions() {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      {ACTIONS.map(({ label, icon, tone, route }) => (
        <Button
          key={label}
          label={label}
          icon={isNarrow ? undefined : icon}
          tone={tone}
          shape="compactPill"
          onPress={() => router.navigate(route)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
