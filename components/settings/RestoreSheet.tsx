import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { useFormatters } from "@/context/FormattersContext";
import type { ExportFile } from "@/domain/exports/exportFile";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectStartupStatus } from "@/store/startup/slice";

import { describeContents } from "./dataSummary";
import { useStoredContents } from "./useStoredContents";

interface RestoreSheetProps {
  file: ExportFile;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreSheet({ file, onConfirm, onClose }: RestoreSheetProps) {
  const formatters = useFormatters();
  const exportDate = formatters.formatDate(file.exportedAt, useCurrentTime());
  const storedContents = useStoredContents();
  const isDatabaseUnreadable = useAppSelector(selectStartupStatus) === "databaseError";
  const names = file.humidors.map((humidor) => humidor.name).join(", ");
  return (
    <Sheet icon="download-outline" tone="primary" title="Restore this export?" onDismiss={onClose}>
      <Notice
        tone="primary"
        icon="document"
        title={describeContents(formatters, file.humidors.length, file.readings.length)}
        body={names ? `Exported on ${exportDate}: ${names}.` : `Exported on ${exportDate}.`}
      />
      {storedContents && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={`Replaces ${storedContents}`}
          body="Everything now in the app is replaced, reminders and settings too. This cannot be undone."
        />
      )}
      {isDatabaseUnreadable && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title="Replaces the unreadable data"
          body="Anything you recorded after this export will be missing."
        />
      )}
      <Button label="Restore" tone={storedContents ? "danger" : "primary"} onPress={onConfirm} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
