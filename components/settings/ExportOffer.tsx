import { Banner } from "@/components/ui/Banner";
import { useServices } from "@/context/ServicesContext";
import { EXPORT_OFFER_DAYS } from "@/domain/exports/exportOffer";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/hooks/useCurrentTime";
import { useQuery } from "@/hooks/useQuery";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { checkExportOffer } from "@/store/data/thunks";
import { updateSettings } from "@/store/settings/thunks";

import { ExportFlow } from "./ExportFlow";

/** Renders nothing until records have been unexported for `EXPORT_OFFER_DAYS`. */
export function ExportOffer() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { runAction } = useAction();
  const exportedAt = useAppSelector(({ settings }) => settings.lastExportedAt ?? undefined);
  const dismissedAt = useAppSelector(
    ({ settings }) => settings.exportOfferDismissedAt ?? undefined,
  );
  const isDue = useQuery({ today: useToday(), exportedAt, dismissedAt }, checkExportOffer).data;
  if (!isDue) return null;

  function dismissOffer() {
    const exportOfferDismissedAt = clock.getNow().toISOString();
    return runAction("hide the message", () =>
      dispatch(updateSettings({ exportOfferDismissedAt })),
    );
  }

  return (
    <ExportFlow
      format="json"
      renderTrigger={({ onPress }) => (
        <Banner
          tone="primary"
          icon="archive-outline"
          title="Keep a copy of your records"
          body={`Over ${EXPORT_OFFER_DAYS} days of records are only on this phone, and not in its backup.`}
          actions={[
            { label: "Not now", onPress: dismissOffer },
            { label: "Export", onPress },
          ]}
        />
      )}
    />
  );
}
