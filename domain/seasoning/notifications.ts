import { addLocalDays, combineDateAndTime, type LocalDate, toLocalDate } from "@/domain/dates";
import type { HumidorOverview } from "@/domain/records";
import type { PlannedNotification } from "@/domain/reminders/notifications";

import { getPackSeasoningEnd, PACK_SEASONING_DAYS } from "./packs";
import { needsDailyReadings, SEASONING_STEPS } from "./transitions";

/** The plan is renewed at each launch, so an abandoned guide stops after this many days. */
const PLANNED_DAY_COUNT = 7;

function planDailyReminders(
  { humidor, seasoning, recentReadings }: HumidorOverview,
  now: Date,
  skippedDates: LocalDate[],
): PlannedNotification[] {
  const { reminderTime, currentStep, startedAt } = seasoning;
  if (reminderTime === null) return [];

  const startDate = toLocalDate(new Date(startedAt));
  const readDates = new Set(recentReadings.map(({ takenAt }) => toLocalDate(new Date(takenAt))));
  return Array.from({ length: PLANNED_DAY_COUNT + 1 }, (_, index) =>
    addLocalDays(toLocalDate(now), index),
  )
    .filter((date) => date > startDate && !readDates.has(date) && !skippedDates.includes(date))
    .map((date) => ({
      id: `seasoning-${humidor.id}-${date}`,
      channel: "reminders",
      fireAt: combineDateAndTime(date, reminderTime).toISOString(),
      title: needsDailyReadings(currentStep) ? "Take today’s reading" : "Carry on seasoning",
      body: `${humidor.name}: seasoning, step ${currentStep} of ${SEASONING_STEPS.length}.`,
      target: { type: "seasoning", humidorId: humidor.id },
    }));
}

/** Plans the daily reminder of the five steps, or the one notification that ends the pack method. */
export function planSeasoningNotifications(
  overview: HumidorOverview,
  now: Date,
  skippedDates: LocalDate[] = [],
): PlannedNotification[] {
  const { humidor, seasoning } = overview;
  if (seasoning.state !== "active") return [];
  if (seasoning.method === "dish") return planDailyReminders(overview, now, skippedDates);
  return [
    {
      id: `seasoning-${humidor.id}`,
      channel: "timers",
      fireAt: getPackSeasoningEnd(seasoning).toISOString(),
      title: `The ${PACK_SEASONING_DAYS} days are up`,
      body: `${humidor.name}: take the seasoning packs out.`,
      target: { type: "seasoning", humidorId: humidor.id },
    },
  ];
}
