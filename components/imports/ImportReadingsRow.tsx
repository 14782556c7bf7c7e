import { router } from "expo-router";

import { ListRow } from "@/components/ui/ListRow";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch } from "@/hooks/useStore";
import { pickImportFile } from "@/store/imports/pickImportFile";
import { getImportRoute } from "@/utils/importRoutes";

export function ImportReadingsRow({ humidorId }: { humidorId: string }) {
  const dispatch = useAppDispatch();
  const { runAction } = useAction();

  async function openFile() {
    if (await dispatch(pickImportFile())) router.navigate(getImportRoute(humidorId));
  }

  return (
    <ListRow
      icon="document-text"
      title="Import readings"
      label="Import readings"
      subtitle="From a logging hygrometer or a spreadsheet"
      onPress={() => runAction("read that file", openFile)}
    />
  );
}
