import { type LocalDate, toLocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";

export function isAway(awayUntil: LocalDate | null, date: LocalDate): awayUntil is LocalDate {
  return awayUntil !== null && date < awayUntil;
}

/**
 * Returns the refill tasks whose interval ends before `returnDate`, also with their reminder off.
 * One that was done `today` is omitted, since repeating it would gain nothing.
 */
export function listRefillsBeforeReturn(
  tasks: ReminderTask[],
  returnDate: LocalDate,
  today: LocalDate,
): ReminderTask[] {
  return tasks.filter(
    ({ kind, baseDate, lastDoneAt }) =>
      kind === "humidifier" &&
      baseDate < returnDate &&
      (lastDoneAt === null || toLocalDate(new Date(lastDoneAt)) < today),
  );
}
