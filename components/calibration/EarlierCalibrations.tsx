import { Figure } from "@/components/ui/Figure";
import { HistoryRow } from "@/components/ui/HistoryRow";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useFormatters } from "@/context/FormattersContext";
import { classifyOffset } from "@/domain/calibration";
import type { Calibration, Humidor } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useHistory } from "@/hooks/useQuery";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHistoryRecord } from "@/store/history/thunks";
import { formatCount, formatOffset, joinDetails } from "@/utils/plainText";

function describeDrift(
  calibration: Calibration,
  previous: Calibration | undefined,
  changedAt: string | null,
): string {
  if (!previous) return "first test";
  if (changedAt && previous.testedAt <= changedAt && changedAt <= calibration.testedAt)
    return "first test since the change";
  const driftPoints = Math.abs(calibration.offset - previous.offset);
  return driftPoints === 0 ? "no drift" : `drifted ${formatCount(driftPoints, "point")}`;
}

export function EarlierCalibrations({ humidor }: { humidor: Humidor }) {
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const query = useHistory("calibrations", { humidorId: humidor.id });
  if (!query.data?.length) return <QueryStatus query={query} subject="earlier tests" />;

  const calibrations = [...query.data].reverse();
  return (
    <>
      <SectionHeading title="Earlier tests" />
      {calibrations.map((calibration, index) => {
        const { id, offset, displayedRh, referenceRh, testedAt } = calibration;
        const isLarge = classifyOffset(offset) === "large";
        return (
          <HistoryRow
            key={id}
            stripeColor={isLarge ? "warning" : "success"}
            leading={<Figure value={formatOffset(offset)} />}
            title={formatDate(testedAt, now)}
            subtitle={joinDetails(
              `Showed ${displayedRh} at ${referenceRh}%`,
              describeDrift(calibration, calibrations[index + 1], humidor.hygrometerChangedAt),
            )}
            badge={isLarge ? { tone: "warning", icon: "alert-circle", label: "Large" } : undefined}
            deletion={{
              subject: "test",
              consequence:
                "It leaves this list and the care history. Your offset and your readings stay as they are.",
              onConfirm: () => dispatch(deleteHistoryRecord("calibrations", calibration)),
            }}
          />
        );
      })}
    </>
  );
}
