import { MonthChartCard } from "@/components/charts/MonthChartCard";
import { HumidorCard } from "@/components/humidors/HumidorCard";
import { HumidorRow } from "@/components/humidors/HumidorRow";
import { UpcomingTasks } from "@/components/tasks/UpcomingTasks";
import { Deferred } from "@/components/ui/Deferred";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import {
  assessHumidor,
  type Assessment,
  compareUrgency,
  needsAttention,
} from "@/domain/guidance/assessment";
import type { HumidorOverview } from "@/domain/records";
import { isAway } from "@/domain/reminders/absence";
import { useCurrentTime, useToday } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectAwayUntil } from "@/store/settings/slice";
import { selectTasks } from "@/store/tasks/selectors";

/** More humidors than this do not fit on the screen as cards. */
const MAX_CARD_COUNT = 3;

function renderCard(assessment: Assessment) {
  return <HumidorCard key={assessment.context.humidor.id} assessment={assessment} />;
}

function HumidorCards({ assessments }: { assessments: Assessment[] }) {
  return (
    <>
      {assessments.slice(0, MAX_CARD_COUNT).map(renderCard)}
      <Deferred>{assessments.slice(MAX_CARD_COUNT).map(renderCard)}</Deferred>
    </>
  );
}

function SingleHumidor({ assessment }: { assessment: Assessment }) {
  const { humidor } = assessment.context;
  return (
    <>
      <SectionHeading title="Your humidor" />
      <HumidorCard assessment={assessment} isExpanded />
      <Deferred>
        <MonthChartCard humidor={humidor} />
        <UpcomingTasks humidorId={humidor.id} />
      </Deferred>
    </>
  );
}

function GroupedHumidors({ assessments }: { assessments: Assessment[] }) {
  const isAbsent = isAway(useAppSelector(selectAwayUntil), useToday());
  const urgentAssessments = assessments
    .filter((assessment) => needsAttention(assessment, isAbsent))
    .sort(compareUrgency);
  const otherAssessments = assessments.filter(
    (assessment) => !urgentAssessments.includes(assessment),
  );
  return (
    <>
      {urgentAssessments.length > 0 && <SectionHeading title="Needs attention" />}
      <HumidorCards assessments={urgentAssessments} />
      {otherAssessments.length > 0 && (
        <>
          <SectionHeading title={isAbsent ? "Your humidors" : "Doing well"} />
          <RowGroup>
            {otherAssessments.map((assessment) => (
              <HumidorRow key={assessment.context.humidor.id} assessment={assessment} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function HumidorSections({ overviews }: { overviews: HumidorOverview[] }) {
  const tasks = useAppSelector(selectTasks);
  const now = useCurrentTime();
  const assessments = overviews.map((overview) => assessHumidor(overview, tasks, now));
  const [first, second] = assessments;

  if (first && !second) return <SingleHumidor assessment={first} />;
  if (assessments.length > MAX_CARD_COUNT) return <GroupedHumidors assessments={assessments} />;
  return (
    <>
      <SectionHeading title="Your humidors" />
      {assessments.map(renderCard)}
    </>
  );
}
