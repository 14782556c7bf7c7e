import { useFormatters } from "@/context/FormattersContext";
import { useServices } from "@/context/ServicesContext";
import type { Reading } from "@/domain/records";
import { useConfirm } from "@/hooks/useConfirm";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHistoryRecord } from "@/store/history/thunks";

/** Returns the function that deletes a reading after a confirmation. */
export function useDeleteReading(): (reading: Reading) => void {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatters();

  return (reading) => {
    const time = `${formatDate(reading.takenAt, clock.getNow())} at ${formatTime(reading.takenAt)}`;
    requestConfirmation({
      title: "Delete this reading?",
      body: `The ${reading.correctedRh}% from ${time} leaves the history and its trends. This cannot be undone.`,
      actionName: "delete the reading",
      successMessage: "Reading deleted",
      onConfirm: () => dispatch(deleteHistoryRecord("readings", reading)),
    });
  };
}
