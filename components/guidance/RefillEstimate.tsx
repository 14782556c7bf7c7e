import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { type RefillDuration, suggestRefillInterval } from "@/domain/guidance/refillDuration";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectBuiltInTask } from "@/store/tasks/selectors";
import { updateTask } from "@/store/tasks/thunks";
import { spacing } from "@/styles/metrics";
import { formatCount, formatInterval } from "@/utils/plainText";

const PRECISION_LABELS = { about: "about", under: "under", atLeast: "at least" };

export function RefillEstimate({
  humidorId,
  duration,
}: {
  humidorId: string;
  duration: RefillDuration;
}) {
  const dispatch = useAppDispatch();
  const { runAction, showSuccessFeedback } = useAction();
  const task = useAppSelector((state) => selectBuiltInTask(state, humidorId, "humidifier"));
  const suggestedDays = suggestRefillInterval(duration, task.intervalDays);

  async function applyInterval(intervalDays: number) {
    await dispatch(updateTask(task, { intervalDays, enabled: true }));
    showSuccessFeedback(`The refill reminder now comes every ${formatInterval(intervalDays)}.`);
  }

  return (
    <>
      <ListRow
        icon="water"
        title={`A refill lasts ${PRECISION_LABELS[duration.precision]} ${formatCount(duration.days, "day")}`}
        subtitle={
          task.enabled
            ? `Your reminder comes every ${formatInterval(task.intervalDays)}`
            : "Your refill reminder is off"
        }
      />
      {suggestedDays !== null && (
        <Button
          label={`Remind me every ${formatInterval(suggestedDays)}`}
          icon="alarm"
          variant="tonal"
          shape="pill"
          onPress={() => runAction("change the reminder", () => applyInterval(suggestedDays))}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
