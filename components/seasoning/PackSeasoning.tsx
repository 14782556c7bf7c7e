import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { CIGAR_STORAGE_ADVICE } from "@/content/guidance/seasoningRemedies";
import { PACK_SWAP_TITLES } from "@/content/seasoningSteps";
import { useFormatters } from "@/context/FormattersContext";
import type { Assessment } from "@/domain/guidance/assessment";
import {
  getPackProgress,
  getPackSeasoningEnd,
  PACK_SEASONING_DAYS,
} from "@/domain/seasoning/packs";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsPermissionDenied } from "@/store/notifications/selectors";

import { DayRing } from "./DayRing";
import { GuideNotices } from "./GuideNotices";

/** An active or paused seasoning with packs. */
export function PackSeasoning({ assessment }: { assessment: Assessment }) {
  const { humidor, seasoning, now } = assessment.context;
  const { formatWeekdayDate } = useFormatters();
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);
  const { dayNumber, isComplete } = getPackProgress(seasoning, now);
  const endDate = formatWeekdayDate(getPackSeasoningEnd(seasoning), now);

  function describeEndDate(): string {
    if (isComplete) return `Ended on ${endDate}`;
    if (seasoning.state === "paused") return "The days do not count while paused";
    return isPermissionDenied ? `Until ${endDate}` : `We will tell you on ${endDate}`;
  }

  return (
    <>
      <GuideNotices assessment={assessment} />
      <Card>
        <DayRing dayNumber={dayNumber} dayCount={PACK_SEASONING_DAYS} />
        {seasoning.state === "active" && (
          <View>
            <AppText variant="title" role="heading" isCentered>
              {isComplete ? "Take the seasoning packs out" : "Keep the lid closed"}
            </AppText>
            <AppText variant="small" color="textMuted" isCentered>
              {isComplete
                ? "The wood has had its water. A reading of about 65% is normal now."
                : "The wood is taking up water. Readings mean little until it is done."}
            </AppText>
          </View>
        )}
      </Card>
      <RowGroup>
        <ListRow
          icon="checkmark"
          tone="success"
          title="Put the seasoning packs in"
          subtitle={formatWeekdayDate(seasoning.startedAt, now)}
        />
        <ListRow
          icon={isComplete ? "checkmark" : "hourglass"}
          tone={isComplete ? "success" : "primary"}
          title={`Wait ${PACK_SEASONING_DAYS} days`}
          subtitle={describeEndDate()}
        />
        <ListRow
          icon="swap-vertical"
          title={PACK_SWAP_TITLES[humidor.humidifierType]}
          subtitle="Then the cigars can go in"
        />
      </RowGroup>
      {!isComplete && (
        <Notice tone="neutral" icon="bag" title="No cigars yet" body={CIGAR_STORAGE_ADVICE} />
      )}
    </>
  );
}
