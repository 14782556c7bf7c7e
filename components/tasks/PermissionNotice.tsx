import { Banner } from "@/components/ui/Banner";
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
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      body={body}
      actions={[
        { label: "Open settings", onPress: () => openSettingsPage(systemSettings.openAppSettings) },
      ]}
    />
  );
}
