import { Notice } from "@/components/ui/Notice";
import { useFormatters } from "@/context/FormattersContext";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";

export function LastExportNotice() {
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  const exportedAt = useAppSelector(({ settings }) => settings.lastExportedAt);
  return (
    <Notice
      tone="primary"
      icon="archive-outline"
      title={exportedAt ? `Last exported on ${formatDate(exportedAt, now)}` : "Never exported"}
      body="Your data is not in this phone’s backup. Keep an export somewhere safe."
    />
  );
}
