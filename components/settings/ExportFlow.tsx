import { type ReactNode, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ProgressSheet } from "@/components/ui/ProgressSheet";
import { Sheet } from "@/components/ui/Sheet";
import { useServices } from "@/context/ServicesContext";
import type { TextFile } from "@/services/types";
import type { ExportOptions } from "@/store/data/thunks";

import { useExport } from "./useExport";

interface ExportFlowProps {
  format: TextFile["format"];
  renderTrigger: (props: { disabled: boolean; onPress: () => void }) => ReactNode;
}

/** Asks for the destination, where the platform has more than one, then exports. */
export function ExportFlow({ format, renderTrigger }: ExportFlowProps) {
  const { files } = useServices();
  const { runExport, progress } = useExport(format);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function startExport(options: ExportOptions) {
    closeSheet();
    return runExport(options);
  }

  return (
    <>
      {renderTrigger({
        disabled: progress !== null,
        onPress: () => (files.saveTextFile ? setIsSheetOpen(true) : startExport({})),
      })}
      {isSheetOpen && (
        <Sheet
          icon="archive-outline"
          tone="primary"
          title="Save or share the file?"
          onDismiss={closeSheet}
        >
          <AppText color="textMuted">
            A file on this phone stays if you delete the app. To be safe if you lose the phone, keep
            a copy somewhere else.
          </AppText>
          <Button
            label="Save to this phone"
            icon="folder-outline"
            onPress={() => startExport({ savesToDirectory: true })}
          />
          <Button
            label="Share"
            icon="share-social-outline"
            variant="tonal"
            onPress={() => startExport({})}
          />
          <Button label="Cancel" variant="text" onPress={closeSheet} />
        </Sheet>
      )}
      {progress && <ProgressSheet {...progress} />}
    </>
  );
}
