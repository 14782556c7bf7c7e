import { StyleSheet, View } from "react-native";

import { PermissionNotice } from "@/components/tasks/PermissionNotice";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { TimeOfDayField } from "@/components/ui/TimeOfDayField";
import { Toggle } from "@/components/ui/Toggle";
import type { Seasoning } from "@/domain/records";
import { DEFAULT_TIME_OF_DAY } from "@/domain/reminders/tasks";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch } from "@/hooks/useStore";
import { setSeasoningReminder } from "@/store/seasoning/thunks";
import { spacing } from "@/styles/metrics";

export function DailyReminderCard({
  seasoning: { humidorId, reminderTime },
}: {
  seasoning: Seasoning;
}) {
  const dispatch = useAppDispatch();
  const { runAction } = useAction();

  const saveTime = (time: string | null) =>
    runAction("change the reminder", () => dispatch(setSeasoningReminder(humidorId, time)));

  return (
    <Card isFlush>
      <ListRow
        icon="alarm"
        title="Remind me daily"
        subtitle="It ends with the guide"
        accessory={
          <Toggle
            label="Remind me daily"
            isOn={reminderTime !== null}
            onChange={(isOn) => saveTime(isOn ? DEFAULT_TIME_OF_DAY : null)}
          />
        }
      />
      {reminderTime && (
        <View style={styles.details}>
          <TimeOfDayField value={reminderTime} onChange={saveTime} />
          <PermissionNotice body="Home still asks for each day’s reading." />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
