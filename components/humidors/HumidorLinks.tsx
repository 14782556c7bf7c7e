import { type Href, router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrow } from "@/hooks/useTextWidth";
import type { IconName } from "@/styles/icons";
import { spacing } from "@/styles/metrics";
import {
  getCalibrationRoute,
  getHumidorRemindersRoute,
  getSeasoningRoute,
  getSoakRoute,
} from "@/utils/routes";

export function HumidorLinks({ humidorId }: { humidorId: string }) {
  const tileStyle = useIsNarrow() ? styles.half : styles.quarter;
  const links: { label: string; icon: IconName; route: Href }[] = [
    { label: "Calibration", icon: "flask", route: getCalibrationRoute(humidorId) },
    { label: "Seasoning", icon: "leaf", route: getSeasoningRoute(humidorId) },
    { label: "Soak timer", icon: "timer", route: getSoakRoute(humidorId) },
    { label: "Reminders", icon: "alarm", route: getHumidorRemindersRoute(humidorId) },
  ];
  return (
    <View style={styles.grid}>
      {links.map(({ label, icon, route }) => (
        <View key={label} style={tileStyle}>
          <Card isFlush>
            <Touchable label={label} onPress={() => router.navigate(route)} style={styles.link}>
              <Icon name={icon} size={22} color="primary" />
              <AppText variant="captionStrong">{label}</AppText>
            </Touchable>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  quarter: { flex: 1 },
  half: { flexGrow: 1, minWidth: "45%" },
  link: { alignItems: "center", gap: 2, paddingVertical: spacing.md },
});
