import { router } from "expo-router";

import { ListRow } from "@/components/ui/ListRow";
import { ProgressSheet } from "@/components/ui/ProgressSheet";
import { getImportRoute } from "@/utils/routes";

import { useFilePicker } from "./useFilePicker";

export function ImportReadingsRow({ humidorId }: { humidorId: string }) {
  const { pickFile, progress } = useFilePicker(() => router.navigate(getImportRoute(humidorId)));
  return (
    <>
      <ListRow
        icon="document-text"
        title="Import readings"
        label="Import readings"
        subtitle="A hygrometer’s log or a spreadsheet"
        onPress={pickFile}
      />
      {progress && <ProgressSheet {...progress} />}
    </>
  );
}
