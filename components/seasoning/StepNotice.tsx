import { describeStep } from "@/components/guidance/describeStep";
import { describeWarning } from "@/components/guidance/describeWarning";
import { Notice } from "@/components/ui/Notice";
import { useFormatters } from "@/context/FormattersContext";
import { getTrendWarning } from "@/domain/guidance/recommendedAction";
import type { HumidorOverview } from "@/domain/records";
import { getStepProgress } from "@/domain/seasoning/progress";
import { useAppSelector } from "@/hooks/useStore";
import { selectRefilledAt } from "@/store/tasks/selectors";

/** Shows the current step's progress, or else a stall or falling trend. */
export function StepNotice({ overview, now }: { overview: HumidorOverview; now: Date }) {
  const { humidorId, currentStep } = overview.seasoning;
  const formatters = useFormatters();
  const refilledAt = useAppSelector((state) => selectRefilledAt(state, humidorId));

  const progress = getStepProgress(overview, refilledAt, now);
  if (progress !== "inProgress") return <Notice {...describeStep(currentStep, progress)} />;

  const warning = getTrendWarning(overview, refilledAt);
  return warning && <Notice {...describeWarning(warning, formatters)} />;
}
