import { isSameDay } from "date-fns/isSameDay";

import type { HumidifierText } from "@/content/equipment";
import { getElapsedDays } from "@/domain/dates";
import { usesSoakTimer } from "@/domain/equipment";
import { type CareContext, REFILL_EFFECT_DAYS } from "@/domain/guidance/context";
import { LEAK_WINDOW_DAYS } from "@/domain/guidance/detectors/dryness";
import { findCurrentTemperature } from "@/domain/guidance/detectors/excess";
import { isInRange } from "@/domain/readings/history";
import { takeLastWhile } from "@/domain/readings/trends";
import { isSeasoningInProgress } from "@/domain/seasoning/transitions";
import { formatCount } from "@/utils/plainText";
import { getFirstAidTopicRoute, getSoakRoute } from "@/utils/routes";

import {
  createAdviceLink,
  createGuideLink,
  createReadingLink,
  type RemedyTable,
} from "./remedyText";

/** From this temperature on, the steps include looking for beetles. */
const BEETLE_RISK_TEMP_C = 27;

const MEASURE_AGAIN_STEP = "Measure again in two or three days.";
const SEASONING_SOURCES = { dish: "the water dish", packs: "the seasoning packs" };

export const PAPER_STRIP_TEST =
  "Try the paper strip test: close the lid on a strip on each side. Where it slides out freely, the lid leaks.";

export function describeRemeasuring(
  { humidor }: CareContext,
  { restorePhrase }: HumidifierText,
): string {
  const restoreSentence = restorePhrase
    ? ` ${restorePhrase} at ${humidor.targetMax}% or less.`
    : "";
  return `Measure again tomorrow.${restoreSentence}`;
}

function isLongDry({ readings, humidor, now }: CareContext): boolean {
  const [first] = takeLastWhile(readings, ({ correctedRh }) => correctedRh < humidor.targetMin);
  return !!first && getElapsedDays(first.takenAt, now.toISOString()) >= LEAK_WINDOW_DAYS;
}

export const HUMIDITY_REMEDIES = {
  refill(context, { whenDry, refilledLabel, adviceEntryId }) {
    const { humidor } = context;
    return usesSoakTimer(humidor)
      ? {
          ...whenDry,
          refilledLabel,
          action: { label: "Start soaking", route: getSoakRoute(humidor.id) },
        }
      : { ...whenDry, refilledLabel, links: [createAdviceLink(context, adviceEntryId)] };
  },

  waitForRefill(context) {
    const { now, refilledAt, currentReading } = context;
    const isTooEarly = [refilledAt, currentReading?.takenAt].some(
      (time) => time && isSameDay(time, now),
    );
    const instruction = isTooEarly ? "Measure again tomorrow." : "Measure again today.";
    return {
      summary: `Give it time. ${instruction}`,
      steps: [
        `Keep the lid closed. Your last care can take ${formatCount(REFILL_EFFECT_DAYS, "day")} to show.`,
        instruction,
        ...(isLongDry(context)
          ? ["It has been low for weeks. If earlier refills did not help, test the lid’s seal."]
          : []),
      ],
      action: isTooEarly ? undefined : createReadingLink(context),
    };
  },

  checkSeal(context, { moreCapacity, whenDry, refilledLabel }) {
    // "Done" on the packs' task may mean that they were checked, not replaced.
    const hasPacks = context.humidor.humidifierType === "packs";
    const canSeason =
      context.humidor.boxType === "wood" && !isSeasoningInProgress(context.seasoning);
    return {
      summary: "Your last care did not help. Check the seal.",
      refilledLabel: hasPacks ? refilledLabel : undefined,
      steps: [
        ...(hasPacks ? [whenDry.steps[0]] : []),
        context.humidor.boxType === "airtight"
          ? "Check that the lid’s gasket is clean and whole, and that every catch closes."
          : PAPER_STRIP_TEST,
        `If it seals, ${moreCapacity}.`,
        ...(canSeason && !hasPacks
          ? ["If it stays low, the wood has dried out: season the box again."]
          : []),
      ],
      links: [
        createAdviceLink(context, "lid-seal"),
        ...(canSeason ? [{ ...createGuideLink(context), label: "Season the box" }] : []),
      ],
    };
  },

  addNoWater: ({ humidor, currentReading }) => ({
    summary: "Add no water yet.",
    steps: [
      "Add no water yet: the box is humid enough.",
      ...(humidor.boxType === "airtight" && currentReading && !isInRange(currentReading, humidor)
        ? ["Open the lid for a few minutes, about once a week."]
        : []),
      MEASURE_AGAIN_STEP,
    ],
  }),

  restoreHumidifier: (_context, { restoreInstruction }) => ({
    summary: restoreInstruction,
    steps: [MEASURE_AGAIN_STEP],
  }),

  measureWhenSettled({ humidor, currentReading }, { refillPhrase }) {
    const isHumid = currentReading !== null && currentReading.correctedRh > humidor.targetMax;
    return {
      summary: "But it is warmer: measure again first.",
      steps: [
        `Warmer air reads lower at first. Measure again once the temperature has settled${isHumid ? "" : `, before you ${refillPhrase}`}.`,
      ],
    };
  },

  removeMoisture(context, humidifier) {
    const { humidor, seasoning } = context;
    const {
      summary,
      steps: [firstStep, secondStep],
    } = humidifier.whenHumid;
    const pausedSource = seasoning.state === "paused" && SEASONING_SOURCES[seasoning.method];
    return {
      summary: pausedSource ? `Take out ${pausedSource}.` : summary,
      steps: [
        pausedSource ? `Take out ${pausedSource}, and anything else that holds water.` : firstStep,
        secondStep,
        describeRemeasuring(context, humidifier),
      ],
      links: [
        createAdviceLink(context, "humidity-too-high"),
        { label: "I see mould", route: getFirstAidTopicRoute("mould", humidor.id) },
      ],
    };
  },

  lowerTemperature(context) {
    const { id, boxType } = context.humidor;
    const hasBeetleRisk = (findCurrentTemperature(context)?.tempC ?? 0) >= BEETLE_RISK_TEMP_C;
    const [summary, firstStep] =
      boxType === "electric"
        ? ["Cool it down", "Lower the cabinet’s temperature setting, or move it to a cooler room."]
        : [
            "Move it somewhere cooler",
            "Move the box to a cooler, dark place, away from sun and heating.",
          ];
    return {
      summary: hasBeetleRisk ? `${summary}, and look for pinholes.` : `${summary}.`,
      steps: [
        firstStep,
        ...(hasBeetleRisk
          ? ["Look for pinholes and fine dust: warmth raises the risk of beetles."]
          : []),
        "Measure again tomorrow, with the temperature.",
      ],
      links: [
        createAdviceLink(context, "temperature"),
        ...(hasBeetleRisk
          ? [{ label: "I see pinholes", route: getFirstAidTopicRoute("beetles", id) }]
          : []),
      ],
    };
  },
} satisfies Partial<RemedyTable>;
