import { Banner } from "@/components/ui/Banner";
import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsPermissionDenied } from "@/store/notifications/selectors";
import { openSettingsPage } from "@/utils/openSettingsPage";

/** Shown only after the notification permission was denied. `body` describes what still works. */
export function PermissionNotice({ body }: { body: string }) {
  const { systemSettings } = useServices();
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);
  if (!isPermissionDenied) return null;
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
