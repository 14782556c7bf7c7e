import { type ReactNode, useEffect, useState } from "react";

import { ChooseFileButton } from "@/components/imports/ChooseFileButton";
import { ImportPreview } from "@/components/imports/ImportPreview";
import { FILE_ERROR_TEXTS } from "@/components/imports/importTexts";
import { BackHeader } from "@/components/ui/BackHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { Screen } from "@/components/ui/Screen";
import { type FileError, inspectFile, type Inspection } from "@/domain/imports/inspectFile";
import type { HumidorOverview } from "@/domain/records";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { type ImportFile, importFileReleased, selectImportFile } from "@/store/imports/slice";

function NoFileScreen({ header }: { header: ReactNode }) {
  return (
    <Screen header={header} footer={<ChooseFileButton label="Choose a file" />}>
      <EmptyState
        icon="document-text"
        title="Bring your history with you"
        body="Choose a CSV file from your hygrometer’s app or from a spreadsheet. It needs a date and a humidity in each row. You will see a preview first."
      />
    </Screen>
  );
}

function FileErrorScreen({ header, error }: { header: ReactNode; error: FileError }) {
  useAnnouncement(FILE_ERROR_TEXTS[error].title);
  return (
    <Screen header={header} footer={<ChooseFileButton />}>
      <EmptyState icon="document" tone="danger" {...FILE_ERROR_TEXTS[error]} />
    </Screen>
  );
}

interface FileScreenProps {
  header: ReactNode;
  overview: HumidorOverview;
  file: ImportFile;
}

function FileScreen({ header, overview, file }: FileScreenProps) {
  const [inspection] = useState<Inspection>(() =>
    file.status === "picked" ? inspectFile(file.name, file.text) : { error: file.status },
  );
  if ("error" in inspection) return <FileErrorScreen header={header} error={inspection.error} />;
  return <ImportPreview header={header} overview={overview} {...inspection} />;
}

function ImportScreen({ overview }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const file = useAppSelector(selectImportFile);
  useEffect(() => () => void dispatch(importFileReleased()), [dispatch]);

  const header = <BackHeader title="Import readings" subtitle={overview.humidor.name} />;
  if (!file) return <NoFileScreen header={header} />;
  return <FileScreen key={file.id} header={header} overview={overview} file={file} />;
}

export default function ImportRoute() {
  return <HumidorGate screen={ImportScreen} />;
}
