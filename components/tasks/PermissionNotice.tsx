import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsPermissionRefused } from "@/store/notifications/selectors";
import { openSettingsPage } from "@/utils/openSettingsPage";

/** Shown only after the notification permission was refused. `body` says what still works. */
export function PermissionNotice({ body }: { body: string }) {
  const { systemSettings } = useServices();
  const isPermissionRefused = useAppSelector(selectIsPermissionRefused);
  if (!isPermissionRefused) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      body={body}
      linkLabel="Open settings"
      onPress={() => openSettingsPage(systemSettings.openAppSettings)}
    />
  );
}
