import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useConfirm } from "@/hooks/useConfirm";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteAllData } from "@/store/data/thunks";
import { goHome } from "@/utils/navigation";
import { showToast } from "@/utils/toast";

import { ExportFlow } from "./ExportFlow";
import { RestoreFlow } from "./RestoreFlow";
import { useStoredContents } from "./useStoredContents";

export function DataCard() {
  const dispatch = useAppDispatch();
  const storedContents = useStoredContents();
  const requestConfirmation = useConfirm();

  async function deleteData() {
    const { isPurged } = await dispatch(deleteAllData());
    if (isPurged) {
      showToast("success", "All data deleted");
      goHome();
    } else {
      showToast(
        "error",
        "Your data is deleted, but traces of it could not be cleared. Delete all data again.",
      );
    }
  }

  function confirmDeletion() {
    requestConfirmation({
      title: "Delete all data?",
      body: "Every humidor, reading, reminder and setting is removed from this phone. This cannot be undone, so export first if you may want them back.",
      confirmLabel: "Delete everything",
      requiresHold: true,
      progressLabel: "Deleting your data…",
      actionName: "delete your data",
      onConfirm: deleteData,
    });
  }

  return (
    <RowGroup>
      <ExportFlow
        format="json"
        renderTrigger={(triggerProps) => (
          <ListRow
            icon="share-outline"
            title="Export all data"
            subtitle={storedContents ?? "No humidors yet"}
            {...triggerProps}
          />
        )}
      />
      <RestoreFlow
        renderTrigger={(triggerProps) => (
          <ListRow icon="download-outline" title="Restore from an export" {...triggerProps} />
        )}
      />
      <ExportFlow
        format="csv"
        renderTrigger={(triggerProps) => (
          <ListRow icon="grid-outline" title="Export readings as CSV" {...triggerProps} />
        )}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete all data"
        titleColor="danger"
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
