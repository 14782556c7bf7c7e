import { AppText } from "@/components/ui/AppText";
import { RANGE_STATUSES } from "@/components/ui/rangeStatus";
import { type Status, StatusBadge } from "@/components/ui/StatusBadge";
import { useFormatters } from "@/context/FormattersContext";
import { correctHumidity } from "@/domain/calibration";
import { parseHumidity } from "@/domain/forms/fields";
import { parseDecimal } from "@/domain/numbers";
import { getRangeDistance, getRangeStatus } from "@/domain/readings/history";
import type { Reading, TargetRange } from "@/domain/records";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { formatOffset, formatRange } from "@/utils/plainText";

export interface CorrectionProps {
  offset: number;
  range: TargetRange;
  /** Returns the earlier reading from which a displayed value is implausibly far. */
  findContradiction?: (rawRh: number) => Reading | null;
}

function describeStatus(
  correctedRh: number,
  range: TargetRange,
  contradiction?: Reading | null,
): Status {
  if (contradiction)
    return {
      tone: "warning",
      icon: "help-circle",
      label: `Far from last, ${contradiction.correctedRh}%`,
    };

  const rangeStatus = getRangeStatus(correctedRh, range);
  const status = RANGE_STATUSES[rangeStatus];
  if (rangeStatus === "inRange") return status;
  return {
    ...status,
    label: `${getRangeDistance(correctedRh, range)} ${status.label.toLowerCase()}`,
  };
}

/** Shows what will be saved for the typed `text`. */
export function CorrectionPreview({
  text,
  offset,
  range,
  findContradiction,
}: CorrectionProps & { text: string }) {
  const { formatDecimal } = useFormatters();
  const variant = useIsNarrow() ? "caption" : "body";
  const unroundedRh = parseDecimal(text);
  const rawRh = parseHumidity(text);
  const correctedRh = correctHumidity(rawRh ?? 0, offset);
  const status =
    rawRh === null ? null : describeStatus(correctedRh, range, findContradiction?.(rawRh));
  useAnnouncement(status ? `Will be saved as ${correctedRh}. ${status.label}` : undefined);

  if (unroundedRh === null || !status) {
    return (
      <AppText variant="small" color="textMuted" isCentered>
        {offset === 0
          ? `Your target is ${formatRange(range)}%.`
          : `Enter the number as it is shown.\nYour offset of ${formatOffset(offset)} is applied for you.`}
      </AppText>
    );
  }
  return (
    <>
      {unroundedRh !== rawRh && (
        <AppText variant="caption" color="textMuted" isCentered>
          {formatDecimal(unroundedRh)} rounds to {rawRh}
        </AppText>
      )}
      <AppText variant={variant} isCentered>
        Displayed {rawRh} → <AppText variant={`${variant}Strong`}>saved {correctedRh}</AppText>{" "}
        (offset {formatOffset(offset)})
      </AppText>
      <StatusBadge {...status} />
    </>
  );
}
