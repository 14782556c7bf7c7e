import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "react-native-paper";

import { IconButton } from "@/components/ui/IconButton";
import { fontFamilies } from "@/styles/typography";

import { DuePanel } from "./DuePanel";
import { useTaskAgenda } from "./useTaskAgenda";

export function DueBell() {
  const dueCount = useTaskAgenda().dueTasks.length;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={dueCount > 0 ? `Due tasks, ${dueCount}` : "Due tasks"}
        onPress={() => setIsPanelOpen(true)}
      />
      {dueCount > 0 && (
        <View aria-hidden style={styles.badgePosition}>
          <Badge allowFontScaling={false} style={styles.badge}>
            {dueCount}
          </Badge>
        </View>
      )}
      {isPanelOpen && <DuePanel onClose={() => setIsPanelOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badgePosition: { position: "absolute", top: 3, right: 2, pointerEvents: "none" },
  badge: { fontFamily: fontFamilies.extraBold, fontSize: 12, lineHeight: 20 },
});
