import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { usesSoakTimer } from "@/domain/equipment";
import type { Humidor } from "@/domain/records";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { spacing } from "@/styles/metrics";
import {
  getCalibrationRoute,
  getHumidorRemindersRoute,
  getSeasoningRoute,
  getSoakRoute,
} from "@/utils/routes";

const SOAK_LINK = { label: "Soak timer", icon: "timer", getRoute: getSoakRoute } as const;
const LINKS = [
  { label: "Calibration", icon: "flask", getRoute: getCalibrationRoute },
  { label: "Seasoning", icon: "leaf", getRoute: getSeasoningRoute },
  SOAK_LINK,
  { label: "Reminders", icon: "alarm", getRoute: getHumidorRemindersRoute },
] as const;

export function HumidorLinks({ humidor }: { humidor: Humidor }) {
  const tileStyle = useIsNarrow() ? styles.half : styles.equal;
  const links = LINKS.filter((link) => link !== SOAK_LINK || usesSoakTimer(humidor));
  return (
    <View style={styles.grid}>
      {links.map(({ label, icon, getRoute }) => (
        <View key={label} style={tileStyle}>
          <Card isFlush>
            <Touchable
              label={label}
              onPress={() => router.navigate(getRoute(humidor.id))}
              style={styles.link}
            >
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
  equal: { flex: 1 },
  half: { flexGrow: 1, flexBasis: "45%" },
  link: { alignItems: "center", gap: 2, paddingVertical: spacing.md },
});
