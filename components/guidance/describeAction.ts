import { describeSoak } from "@/content/soakTexts";
import type { RecommendedAction } from "@/domain/guidance/recommendedAction";
import { getElapsedSeconds } from "@/domain/soak";
import type { Formatters } from "@/utils/localeFormatters";
import { formatCount, formatDuration } from "@/utils/plainText";

import { describeStep } from "./describeStep";
import { type ActionDescription, DECLINE_ADVICE, describeWarning } from "./describeWarning";

const SLOW_DECLINE_ADVICE = {
  ...DECLINE_ADVICE,
  dryHumidifier: {
    summary: "Refill the humidifier.",
    body: "It is time to refill the humidifier.",
  },
};

export function describeAction(
  action: RecommendedAction,
  formatters: Formatters,
  now: Date,
): ActionDescription {
  switch (action.type) {
    case "stalled":
    case "falling":
      return describeWarning(action, formatters);
    case "soakRunning": {
      const elapsedSeconds = getElapsedSeconds(action.startedAt, now);
      const { tone, label, advice } = describeSoak(elapsedSeconds);
      const title = `Soaking for ${formatDuration(elapsedSeconds)}`;
      return { tone, icon: "timer", headline: title, summary: `${label}.`, title, body: advice };
    }
    case "slowDecline":
      return {
        ...SLOW_DECLINE_ADVICE[action.situation],
        tone: "warning",
        icon: "trending-down",
        headline: "Slowly drying",
        title: `Slowly drying: down ${formatCount(action.dropPoints, "point")}`,
      };
    case "saltTestRunning": {
      const summary = `Ready ${formatters.formatUpcomingTime(action.endsAt, now)}.`;
      const title = "Salt test running";
      const body = `${summary} Keep the bag sealed until then.`;
      return { tone: "primary", icon: "hourglass", headline: title, summary, title, body };
    }
    case "saltTestReady":
      return {
        tone: "primary",
        icon: "flask",
        headline: "Salt test ready",
        summary: "Enter the result.",
        title: "Your salt test is ready",
        body: "Read the hygrometer through the bag and enter what it shows.",
      };
    case "seasoning":
      return describeStep(action.step, action.progress);
    case "noReading":
      return {
        tone: "primary",
        icon: "speedometer",
        headline: "Start here",
        summary: "Take your first reading.",
        title: "Take your first reading",
        body: "Enter what the hygrometer shows, to see where the box stands.",
      };
    case "staleReading":
      return {
        tone: "primary",
        icon: "time",
        headline: "It has been a while",
        summary: "Take a reading.",
        title: "Time for a reading",
        body: "The last one is too old to tell how the box is doing.",
      };
    case "outOfRange":
      return {
        tone: "warning",
        icon: action.status === "below" ? "sunny" : "rainy",
        headline: action.status === "below" ? "Too dry" : "Too humid",
        summary: "See what to do today.",
        title: `${formatCount(action.distance, "point")} ${action.status} your range`,
        body: "See the likely causes, and what to do today.",
      };
    case "untestedHygrometer":
      return {
        tone: "primary",
        icon: "flask",
        headline: "Hygrometer untested",
        summary: "Try a salt test.",
        title: "Your hygrometer is untested",
        body: "It may be off by up to five points. One salt test corrects every later reading.",
      };
    case "steady": {
      const summary = action.isReadingDue ? "Take a reading today." : "Nothing to adjust.";
      const title = "All is well";
      return {
        tone: "success",
        icon: "checkmark-circle",
        headline: "Steady",
        summary,
        title,
        body: summary,
      };
    }
  }
}
