import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import type { ReminderTask } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import type { useCompleteTask } from "@/hooks/useCompleteTask";
import { radius, spacing } from "@/styles/metrics";

interface DoneButtonProps {
  task: ReminderTask;
  completion: ReturnType<typeof useCompleteTask>;
  /** The size of the visible pill. The touch target is the same for both. */
  size: "regular" | "small";
}

export function DoneButton({ task, completion, size }: DoneButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      label="Done"
      accessibilityHint={`Marks “${task.title}” as done`}
      disabled={completion.isPending}
      onPress={() => completion.handleDone(task)}
      style={styles.target}
    >
      <View style={[styles.pill, styles[size], { backgroundColor: colors.primaryContainer }]}>
        <AppText variant={size === "small" ? "captionStrong" : "smallStrong"} color="primary">
          Done
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.xs, borderRadius: radius.row },
  pill: { alignItems: "center", borderRadius: radius.pill },
  regular: { paddingVertical: 10, paddingHorizontal: spacing.lg },
  small: { paddingVertical: 6, paddingHorizontal: spacing.md },
});
