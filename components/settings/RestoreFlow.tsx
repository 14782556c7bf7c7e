import { type ReactNode, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ProgressSheet } from "@/components/ui/ProgressSheet";
import { Sheet } from "@/components/ui/Sheet";
import { useFormatters } from "@/context/FormattersContext";
import { type ExportFile, getRestoredData, InvalidExportError } from "@/domain/exports/exportFile";
import { useAction } from "@/hooks/useAction";
import { useProgress } from "@/hooks/useProgress";
import { useAppDispatch } from "@/hooks/useStore";
import { pickExportFile, restoreData } from "@/store/data/thunks";

import { describeContents } from "./dataSummary";
import { RestoreSheet } from "./RestoreSheet";

interface RestoreFlowProps {
  renderTrigger: (props: { disabled: boolean; onPress: () => void }) => ReactNode;
}

/** Picks and validates an export, and replaces all data with it after a confirmation. */
export function RestoreFlow({ renderTrigger }: RestoreFlowProps) {
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const pickAction = useAction();
  const restoreAction = useAction();
  const { progress, trackProgress } = useProgress();
  const [file, setFile] = useState<ExportFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickFile() {
    try {
      setFile(await trackProgress("Opening your export…", () => dispatch(pickExportFile())));
    } catch (error) {
      if (!(error instanceof InvalidExportError)) throw error;
      setErrorMessage(error.userMessage);
    }
  }

  async function restoreFile(data: ExportFile) {
    setFile(null);
    await trackProgress("Restoring your data…", (onProgress) =>
      dispatch(restoreData(getRestoredData(data), onProgress)),
    );
    restoreAction.showSuccessFeedback(
      `Restored ${describeContents(formatters, data.humidors.length, data.readings.length)}`,
    );
  }

  return (
    <>
      {renderTrigger({
        disabled: pickAction.isPending,
        onPress: () => pickAction.runAction("read that file", pickFile),
      })}
      {progress && <ProgressSheet {...progress} />}
      {file && (
        <RestoreSheet
          file={file}
          onConfirm={() => restoreAction.runAction("restore your data", () => restoreFile(file))}
          onClose={() => setFile(null)}
        />
      )}
      {errorMessage && (
        <Sheet
          icon="document"
          tone="danger"
          title="This file cannot be restored"
          onDismiss={() => setErrorMessage(null)}
        >
          <AppText color="textMuted">{errorMessage} Your data is untouched.</AppText>
          <Button label="OK" onPress={() => setErrorMessage(null)} />
        </Sheet>
      )}
    </>
  );
}
