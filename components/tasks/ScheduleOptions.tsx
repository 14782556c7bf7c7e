import { RowGroup } from "@/components/ui/RowGroup";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";

import { AbsenceRow } from "./AbsenceRow";
import { ReadingGroupRow } from "./ReadingGroupRow";

/** The settings that concern the reminders of all humidors. */
export function ScheduleOptions() {
  const hasSeveralHumidors = useAppSelector((state) => selectOverviews(state).length > 1);
  return (
    <RowGroup>
      {hasSeveralHumidors && <ReadingGroupRow />}
      <AbsenceRow />
    </RowGroup>
  );
}
