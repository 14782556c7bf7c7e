import { getStepText, PACK_SWAP_TITLES } from "@/content/seasoningSteps";
import { type CareContext, isRefillRecent } from "@/domain/guidance/context";
import { DISH_STEP_MIN_DAY, isStalled } from "@/domain/seasoning/progress";

import { describeRemeasuring, PAPER_STRIP_TEST } from "./humidityRemedies";
import {
  createGuideLink,
  createReadingLink,
  type RemedyTable,
  type RemedyText,
} from "./remedyText";

export const CIGAR_STORAGE_ADVICE = "Keep the cigars in a sealed bag until the box is ready.";

export const WAIT_FOR_RANGE = "Wait until it is in range before cigars go in.";

function createGuideRemedy(context: CareContext, summary: string, steps: string[]): RemedyText {
  return { summary, steps, action: createGuideLink(context) };
}

function getCurrentStepText({ seasoning, humidor }: CareContext) {
  return getStepText(seasoning.currentStep, humidor);
}

export const SEASONING_REMEDIES = {
  seasonBox: (context) =>
    createGuideRemedy(context, "Season the box.", [
      "Season the empty box: dry wood takes up all the moisture that you add.",
      CIGAR_STORAGE_ADVICE,
    ]),

  continueStep(context) {
    const { shortTitle, instruction } = getCurrentStepText(context);
    return createGuideRemedy(context, `${shortTitle}.`, [instruction]);
  },

  takeDailyReading: (context) => ({
    summary: "Take today’s reading.",
    steps: [],
    action: createReadingLink(context),
    links: [createGuideLink(context)],
  }),

  waitForWood: (context) =>
    createGuideRemedy(context, "The air is there, the wood is not yet.", [
      `Leave the dish in until day ${DISH_STEP_MIN_DAY} at least, and take a reading each day.`,
    ]),

  advanceStep: (context) =>
    createGuideRemedy(context, `Ready for step ${context.seasoning.currentStep + 1}.`, [
      `${getCurrentStepText(context).metMessage} Go on when you are ready.`,
    ]),

  removeDish: (context, { noun }) =>
    createGuideRemedy(context, "Take the dish out.", [
      `The humidity stays above your range. Leave only ${noun} in, without the dish.`,
      "Keep taking a reading each day.",
    ]),

  removeHumidifier: (context, humidifier) =>
    createGuideRemedy(context, humidifier.whenHumid.summary, [
      "It is still above your range. Keep the dish out.",
      humidifier.whenHumid.summary,
      describeRemeasuring(context, humidifier),
    ]),

  waitForRange(context) {
    const { currentReading, humidor } = context;
    const isDry = currentReading !== null && currentReading.correctedRh < humidor.targetMin;
    return createGuideRemedy(context, WAIT_FOR_RANGE, [
      `${isDry ? "Leave the dish in for now" : "Take the dish out"}, and measure again tomorrow.`,
    ]);
  },

  dryBeforeCigars: (context, humidifier) =>
    createGuideRemedy(context, WAIT_FOR_RANGE, [
      ...humidifier.whenHumid.steps,
      describeRemeasuring(context, humidifier),
    ]),

  addCigars: (context, { noun }) =>
    createGuideRemedy(context, "The cigars can go in.", [
      `The box is in range. Finish the guide with the dish out and ${noun} in place.`,
    ]),

  checkDishAndLid: (context) =>
    createGuideRemedy(context, "Check the water dish and the lid.", [
      "Check whether the water dish is empty and whether the lid seals.",
      PAPER_STRIP_TEST,
      ...(isStalled(context) ? ["Do not simply wait longer."] : []),
    ]),

  followGuide: (context) =>
    createGuideRemedy(context, "Keep to the seasoning guide.", [
      "The level moves while the wood settles. Take a reading each day.",
    ]),

  resumeSeasoning: (context) => createGuideRemedy(context, "Carry on any time.", []),

  keepLidClosed: (context) =>
    createGuideRemedy(context, "Keep the lid closed.", [
      "Keep the lid closed. Readings mean little until the wood has taken up its water.",
      CIGAR_STORAGE_ADVICE,
    ]),

  measureAfterSwap: (context, { refilledLabel }) => ({
    summary: "Let it settle for a day, then take a reading.",
    steps: [],
    action: createReadingLink(context),
    refilledLabel: isRefillRecent(
      context,
      context.seasoning.finishedAt ?? context.seasoning.startedAt,
    )
      ? undefined
      : refilledLabel,
  }),

  swapPacks: (context) =>
    createGuideRemedy(context, "Take the seasoning packs out.", [
      "Take the seasoning packs out, and throw them away.",
      `${PACK_SWAP_TITLES[context.humidor.humidifierType]}. Then the cigars can go in.`,
    ]),
} satisfies Partial<RemedyTable>;
