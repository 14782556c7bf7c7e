import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch } from "@/hooks/useStore";
import { setReadingsGrouped } from "@/store/tasks/scheduleThunks";

export function ReadingGroupOffer({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { runAction, showSuccessFeedback } = useAction();

  async function groupReadings() {
    await dispatch(setReadingsGrouped(true));
    showSuccessFeedback();
    onClose();
  }

  return (
    <Sheet icon="speedometer" tone="primary" title="Read them on the same day?" onDismiss={onClose}>
      <AppText color="textMuted">
        Separate reminders fall on separate days. With one reminder for all your humidors, you go
        from box to box and are done.
      </AppText>
      <Button
        label="Read all together"
        onPress={() => runAction("change the reminders", groupReadings)}
      />
      <Button label="Keep them separate" variant="text" onPress={onClose} />
    </Sheet>
  );
}
