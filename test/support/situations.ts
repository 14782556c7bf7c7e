import { sub } from "date-fns/sub";

import { getGuidance } from "@/content/guidance/guidance";
import { assessHumidor } from "@/domain/guidance/assessment";
import { createFormatters } from "@/utils/localeFormatters";

import { buildHumidor, buildOverview, buildReading, buildSeasoning, buildTask } from "./builders";
import { TEST_LOCALE } from "./createTestServices";
import { DEFAULT_NOW, getTimestamp } from "./fakeClock";

/** An entry is a corrected humidity, or the fields of a reading with an optional `daysAgo`. */
export function buildReadingSeries(entries, intervalDays = 1) {
  return entries.map((entry, index) => {
    const { daysAgo = (entries.length - 1 - index) * intervalDays, ...fields } =
      typeof entry === "number" ? { correctedRh: entry } : entry;
    return buildReading({ takenAt: getTimestamp({ days: -daysAgo }), ...fields });
  });
}

/**
 * Returns the arguments of `assessHumidor`. By default the box is wood, the humidifier soaked, the
 * hygrometer tested, the checklist finished, and the readings three days apart until today.
 */
export function buildSituation({
  readings = [],
  intervalDays = 3,
  refillDaysAgo = null,
  humidor = {},
  seasoning = {},
  openSoak = null,
  now = DEFAULT_NOW,
}) {
  const createdAt = getTimestamp({ years: -1 });
  const duringSeasoning = ["active", "paused"].includes(seasoning.state);
  const overview = buildOverview({
    humidor: buildHumidor({
      createdAt,
      offsetCalibratedAt: createdAt,
      setupDismissed: true,
      ...humidor,
    }),
    seasoning: buildSeasoning(seasoning),
    recentReadings: buildReadingSeries(readings, intervalDays).map((reading) => ({
      ...reading,
      duringSeasoning,
    })),
    openSoak,
  });
  const lastDoneAt = refillDaysAgo === null ? null : getTimestamp({ days: -refillDaysAgo });
  return [
    overview,
    [buildTask({ kind: "reading" }), buildTask({ kind: "humidifier", lastDoneAt })],
    now,
  ] as const;
}

export function assessSituation(situation) {
  return assessHumidor(...buildSituation(situation));
}

/** Returns the text of each finding, most urgent first. `line` is what Home shows. */
export function listGuidance(situation) {
  const { findings, context } = assessSituation(situation);
  return findings.map((finding) => {
    const guidance = getGuidance(finding, context, createFormatters(TEST_LOCALE, "C"));
    return {
      ...guidance,
      remedy: finding.remedy,
      line: `${guidance.headline}. ${guidance.summary}`,
    };
  });
}

/** An active seasoning whose `currentStep` began `duration` before now. */
export function buildActiveStep(currentStep, duration = { days: 10 }) {
  const stepStartedAt = sub(DEFAULT_NOW, duration).toISOString();
  return { state: "active", currentStep, stepStartedAt, startedAt: getTimestamp({ days: -30 }) };
}

export const SALT_TEST_READY = { saltTestStartedAt: getTimestamp({ hours: -25 }) };

export const buildWarmReading = (correctedRh, tempC) => ({ correctedRh, tempC });

export function buildOldReadings(values, daysAgo) {
  return values.map((correctedRh, index) => ({
    correctedRh,
    daysAgo: daysAgo + 3 * (values.length - 1 - index),
  }));
}
