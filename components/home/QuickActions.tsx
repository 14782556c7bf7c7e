import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { usesSoakTimer } from "@/domain/equipment";
import { useColors } from "@/hooks/useColors";
import { useAppSelector } from "@/hooks/useStore";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { selectHumidors } from "@/store/humidors/selectors";
import { radius, spacing } from "@/styles/metrics";
import { ADD_HUMIDOR_ROUTE, getNewReadingRoute, getSoakRoute } from "@/utils/routes";

export function QuickActions() {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const showsSoakTimer = useAppSelector((state) => selectHumidors(state).some(usesSoakTimer));
  return (
    <View style={styles.row}>
      <Button
        label="New reading"
        icon={isNarrow ? undefined : "speedometer"}
        tone="success"
        shape="largePill"
        onPress={() => router.navigate(getNewReadingRoute())}
        style={styles.mainButton}
      />
      <Button
        label="Add humidor"
        icon={isNarrow ? undefined : "add-circle"}
        tone="accent"
        shape="compactPill"
        onPress={() => router.navigate(ADD_HUMIDOR_ROUTE)}
        style={styles.button}
      />
      {showsSoakTimer && (
        <Touchable
          label="Soak timer"
          onPress={() => router.navigate(getSoakRoute())}
          style={[styles.roundButton, { backgroundColor: colors.primary }]}
        >
          <Icon name="timer" size={22} color="onFilled" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  mainButton: { flexGrow: 100, paddingHorizontal: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  roundButton: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
