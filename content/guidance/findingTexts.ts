import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { HUMIDIFIER_TEXTS } from "@/content/equipment";
import { describeSoak } from "@/content/soakTexts";
import { MAX_TYPICAL_OFFSET, SALT_TEST_HOURS } from "@/domain/calibration";
import type { CareContext } from "@/domain/guidance/context";
import { MOULD_RISK_RH } from "@/domain/guidance/detectors/excess";
import type { Evidence, Finding, FindingType } from "@/domain/guidance/findings";
import { isInRange } from "@/domain/readings/history";
import type { TemperatureHint, Trend } from "@/domain/readings/trends";
import { PACK_SEASONING_DAYS } from "@/domain/seasoning/packs";
import { STALL_WINDOW_DAYS } from "@/domain/seasoning/stall";
import { getStepDayNumber, isSeasoningInProgress } from "@/domain/seasoning/transitions";
import { getElapsedSeconds } from "@/domain/soak";
import type { IconName } from "@/styles/icons";
import type { Tone } from "@/styles/palettes";
import type { Formatters } from "@/utils/localeFormatters";
import { formatCount, formatDaysAgo, formatDuration } from "@/utils/plainText";

export interface FindingText {
  tone: Tone;
  icon: IconName;
  headline: string;
  evidence: string;
  /** A cause to rule out before the remedy. */
  firstCheck?: { summary: string; step: string };
}

type FindingTable = {
  [Type in FindingType]: (
    evidence: Evidence[Type],
    context: CareContext,
    formatters: Formatters,
  ) => FindingText;
};

export function describeTemperatureHint(
  { dropPoints, riseC }: TemperatureHint,
  formatters: Formatters,
): string {
  return `${formatCount(dropPoints, "point")} lower — but also ${formatters.formatTemperatureRise(riseC)} warmer.`;
}

function createRangeText(
  direction: "above" | "below",
  appearance: Omit<FindingText, "evidence">,
): FindingTable["tooDry"] {
  return ({ distance, since }, { now }, { formatSince }) => ({
    ...appearance,
    evidence: `${formatCount(distance, "point")} ${direction} your range. Out of range ${formatSince(since, now)}.`,
  });
}

function describeTrend(direction: "Up" | "Down", { points, readingCount }: Trend): string {
  return `${direction} ${formatCount(points, "point")} over ${formatCount(readingCount, "reading")}`;
}

const FINDING_TEXTS: FindingTable = {
  soaking({ startedAt }, { now }) {
    const elapsedSeconds = getElapsedSeconds(startedAt, now);
    return {
      tone: describeSoak(elapsedSeconds).tone,
      icon: "timer",
      headline: `Soaking for ${formatDuration(elapsedSeconds)}`,
      evidence: "The timer is running.",
    };
  },
  timerRunning: ({ startedAt }, { now }, { formatSince }) => ({
    tone: "neutral",
    icon: "timer",
    headline: "Timer still running",
    evidence: `The soak timer has run ${formatSince(startedAt, now)}.`,
  }),
  packSeasoning: ({ dayNumber }) => ({
    tone: "primary",
    icon: "leaf",
    headline: `Seasoning, day ${dayNumber} of ${PACK_SEASONING_DAYS}`,
    evidence: "With seasoning packs.",
  }),
  packSeasoningEnded: () => ({
    tone: "success",
    icon: "leaf",
    headline: "Seasoned",
    evidence: "No reading since the seasoning packs came out.",
  }),
  startHere: () => ({
    tone: "primary",
    icon: "flag",
    headline: "Start here",
    evidence: "A few steps set up your box.",
  }),
  staleReading: ({ takenAt, wasFalling }, { now }, { formatDate }) => ({
    tone: "primary",
    icon: "time",
    headline: "It has been a while",
    evidence: `Last read on ${formatDate(takenAt, now)}.${wasFalling ? " It was falling then." : ""}`,
  }),
  offsetChanged: ({ savedRh, currentRh }) => ({
    tone: "primary",
    icon: "flask",
    headline: "Offset changed",
    evidence: `With the new offset, your last ${savedRh}% would be ${currentRh}%.`,
  }),
  hygrometerChanged: () => ({
    tone: "primary",
    icon: "speedometer",
    headline: "Hygrometer changed",
    evidence: "Let it settle in the closed box before you read it.",
  }),
  suspectReading: ({ previous, latest }) => ({
    tone: "warning",
    icon: "help-circle",
    headline: "Check that reading",
    evidence: `${latest.correctedRh}%. The one before was ${previous.correctedRh}%.`,
  }),
  mouldRisk: ({ since }, { now }, { formatSince }) => ({
    tone: "danger",
    icon: "warning",
    headline: "Mould risk",
    evidence: `Above ${MOULD_RISK_RH}% ${formatSince(since, now)}.`,
  }),
  tooWarm: ({ tempC, takenAt }, { humidor, now }, { formatTemperature }) => ({
    tone: "warning",
    icon: "thermometer",
    headline: "Too warm",
    evidence: `${formatTemperature(tempC)} ${formatDaysAgo(differenceInCalendarDays(now, takenAt)).toLowerCase()}.\nYour limit is ${formatTemperature(humidor.maxTempC)}.`,
  }),
  stalled: () => ({
    tone: "warning",
    icon: "alert-circle",
    headline: "Stalled",
    evidence: `Flat for ${formatCount(STALL_WINDOW_DAYS, "day")} or more, within a point.`,
  }),
  seasoningStep: (_evidence, { seasoning, now }) => ({
    tone: "primary",
    icon: "leaf",
    headline: "Seasoning",
    evidence: `Day ${getStepDayNumber(seasoning, now)} of step ${seasoning.currentStep}.`,
  }),
  seasoningPaused: () => ({
    tone: "neutral",
    icon: "pause-circle",
    headline: "Seasoning paused",
    evidence: "Your place in the guide is kept.",
  }),
  falling(trend, { humidor, seasoning, currentReading }) {
    const isSettling =
      !!currentReading &&
      currentReading.correctedRh + trend.points > humidor.targetMax &&
      isInRange(currentReading, humidor);
    const warning = isSeasoningInProgress(seasoning)
      ? ""
      : ` If it goes on, ${HUMIDIFIER_TEXTS[humidor.humidifierType].dryingWarning}.`;
    return {
      tone: "warning",
      icon: "trending-down",
      headline: "Falling",
      evidence: `${describeTrend("Down", trend)}${isSettling ? ", settling into range" : ""}.${warning}`,
    };
  },
  slowlyDrying: ({ points, startedAt }, { now }, { formatSince }) => ({
    tone: "warning",
    icon: "trending-down",
    headline: "Slowly drying",
    evidence: `Down ${formatCount(points, "point")} ${formatSince(startedAt, now)}.`,
  }),
  dropped: ({ points, startedAt }, { now }, { formatSince }) => ({
    tone: "warning",
    icon: "arrow-down-circle",
    headline: "Dropped",
    evidence: `Down ${formatCount(points, "point")} ${formatSince(startedAt, now)}.`,
    firstCheck: {
      summary: "Was the lid open, or are there new cigars?",
      step: "Lid left open, or new cigars? Then close the lid and wait a few days. If not:",
    },
  }),
  tooDry: createRangeText("below", { tone: "warning", icon: "sunny", headline: "Too dry" }),
  slightlyHigh: createRangeText("above", {
    tone: "primary",
    icon: "water",
    headline: "Slightly high",
  }),
  tooHumid: createRangeText("above", { tone: "warning", icon: "rainy", headline: "Too humid" }),
  rising: (trend) => ({
    tone: "primary",
    icon: "trending-up",
    headline: "Rising",
    evidence: `${describeTrend("Up", trend)}, without a refill.`,
  }),
  backInRange: () => ({
    tone: "success",
    icon: "checkmark-circle",
    headline: "Back in range",
    evidence: "It is no longer too humid.",
  }),
  saltTestReady: () => ({
    tone: "primary",
    icon: "flask",
    headline: "Salt test ready",
    evidence: `The ${SALT_TEST_HOURS} hours are up.`,
  }),
  saltTestRunning: ({ endsAt }, { now }, { formatUpcomingTime }) => ({
    tone: "primary",
    icon: "hourglass",
    headline: "Salt test running",
    evidence: `Ready ${formatUpcomingTime(endsAt, now)}.`,
  }),
  untestedHygrometer: () => ({
    tone: "primary",
    icon: "flask",
    headline: "Hygrometer untested",
    evidence: `It may be off by up to ${formatCount(MAX_TYPICAL_OFFSET, "point")}.`,
  }),
  steady: () => ({
    tone: "success",
    icon: "checkmark-circle",
    headline: "Steady",
    evidence: "All is well",
  }),
  inRange: () => ({
    tone: "success",
    icon: "checkmark-circle",
    headline: "In range",
    evidence: "In range so far",
  }),
};

export function describeFinding<Type extends FindingType>(
  { type, evidence }: Finding<Type>,
  context: CareContext,
  formatters: Formatters,
): FindingText {
  return FINDING_TEXTS[type](evidence, context, formatters);
}
