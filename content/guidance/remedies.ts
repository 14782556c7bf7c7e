import { isSameDay } from "date-fns/isSameDay";

import { HUMIDIFIER_TEXTS } from "@/content/equipment";
import { describeSoak } from "@/content/soakTexts";
import { toLocalDate } from "@/domain/dates";
import type { CareContext } from "@/domain/guidance/context";
import type { Remedy } from "@/domain/guidance/findings";
import { isTaskDue } from "@/domain/reminders/tasks";
import { getElapsedSeconds } from "@/domain/soak";
import { getCalibrationRoute, getEditReadingRoute, getSoakRoute } from "@/utils/routes";

import { HUMIDITY_REMEDIES } from "./humidityRemedies";
import { createReadingLink, type RemedyTable, type RemedyText } from "./remedyText";
import { SEASONING_REMEDIES } from "./seasoningRemedies";

/** Turns a remedy and the humidor's equipment into its text, steps and routes. */
const REMEDIES: RemedyTable = {
  ...HUMIDITY_REMEDIES,
  ...SEASONING_REMEDIES,

  watchSoak({ humidor, openSoak, now }) {
    const { label, advice } = describeSoak(
      openSoak ? getElapsedSeconds(openSoak.startedAt, now) : 0,
    );
    return {
      summary: `${label}.`,
      steps: [advice],
      action: { label: "Open the timer", route: getSoakRoute(humidor.id) },
    };
  },

  stopTimer: ({ humidor }) => ({
    summary: "Stop or discard it.",
    steps: [
      "If the humidifier is still in the water, take it out and check it for cracks.",
      "Stop the timer to record the refill, or discard it.",
    ],
    action: { label: "Open the timer", route: getSoakRoute(humidor.id) },
  }),

  takeReading: (context) => ({
    summary: "Take a reading.",
    steps: [],
    action: createReadingLink(context),
  }),

  correctReading(context) {
    const { currentReading } = context;
    return {
      summary: "It is far from the one before.",
      steps: [
        "If it is a typing mistake, correct it.",
        "If it is right, close the lid and measure again in an hour.",
      ],
      action: currentReading
        ? { label: "Correct it", route: getEditReadingRoute(currentReading.id) }
        : undefined,
      links: [createReadingLink(context)],
    };
  },

  confirmReading: () => ({ summary: "Confirm the reading before you act.", steps: [] }),

  testHygrometer: ({ humidor }) => ({
    summary: "Do a salt test.",
    steps: ["Test the hygrometer with damp salt in a bag. The app then corrects each new reading."],
    action: { label: "Open the salt test", route: getCalibrationRoute(humidor.id) },
  }),

  waitForSaltTest: ({ humidor }) => ({
    summary: "Keep the bag sealed.",
    steps: [],
    action: { label: "Open the salt test", route: getCalibrationRoute(humidor.id) },
  }),

  enterSaltTestResult: ({ humidor }) => ({
    summary: "Enter the result.",
    steps: ["Read the hygrometer through the bag, and enter what it shows."],
    action: { label: "Enter the result", route: getCalibrationRoute(humidor.id) },
  }),

  none({ readingTask, currentReading, now }) {
    const isReadToday = currentReading !== null && isSameDay(currentReading.takenAt, now);
    const isReadingDue = isTaskDue(readingTask, toLocalDate(now)) && !isReadToday;
    return { summary: isReadingDue ? "Take a reading today." : "Nothing to adjust.", steps: [] };
  },
};

export function describeRemedy(remedy: Remedy, context: CareContext): RemedyText {
  return REMEDIES[remedy](context, HUMIDIFIER_TEXTS[context.humidor.humidifierType]);
}
