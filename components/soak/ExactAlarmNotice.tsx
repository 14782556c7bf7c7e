import { Banner } from "@/components/ui/Banner";
import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsPermissionRefused } from "@/store/notifications/selectors";
import { openSettingsPage } from "@/utils/openSettingsPage";

/** The app cannot query this permission, so the offer stays wherever it can be missing. */
export function ExactAlarmNotice() {
  const { openExactAlarmSettings } = useServices().systemSettings;
  const isPermissionRefused = useAppSelector(selectIsPermissionRefused);
  if (!openExactAlarmSettings || isPermissionRefused) return null;
  return (
    <Banner
      tone="neutral"
      icon="alarm"
      title="For alerts right on time"
      body="Android may delay them unless you have allowed Humidor Care to set alarms."
      actions={[
        { label: "Alarms & reminders", onPress: () => openSettingsPage(openExactAlarmSettings) },
      ]}
    />
  );
}
