import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useFormatters } from "@/context/FormattersContext";
import type { Reading } from "@/domain/records";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHistoryRecord } from "@/store/history/thunks";

export function DeleteReadingSheet({
  reading,
  onClose,
}: {
  reading: Reading;
  onClose: () => void;
}) {
  const dispatch = useAppDispatch();
  const { formatDay, formatTime } = useFormatters();
  const time = `${formatDay(reading.takenAt)} at ${formatTime(reading.takenAt)}`;
  return (
    <ConfirmSheet
      title="Delete this reading?"
      body={`The ${reading.correctedRh}% from ${time} leaves the history and its trends. This cannot be undone.`}
      successMessage="Reading deleted"
      onConfirm={() => dispatch(deleteHistoryRecord("readings", reading))}
      onClose={onClose}
    />
  );
}
