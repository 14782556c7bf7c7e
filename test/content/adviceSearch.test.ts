import { searchAdvice } from "@/content/adviceSearch";

import {
  HELD_OUT_QUESTIONS,
  type LabelledQuery,
  TOO_DRY_IDS,
  TOO_HUMID_IDS,
  TUNING_QUESTIONS,
} from "./searchQuestions";

function hasTopThreeHit([query, relevantIds]: LabelledQuery): boolean {
  return searchAdvice(query)
    .slice(0, 3)
    .some(({ document }) => relevantIds.includes(document.id));
}

it.each<LabelledQuery>([
  ["soaking", ["refilling"]],
  ["refilling", ["refilling"]],
  ["calibrating", ["salt-test"]],
  ["how do I calibrate my hygrometer", ["salt-test"]],
  ["white fuzz", ["mould"]],
  ["bugs", ["beetles"]],
  ["too hot", ["temperature"]],
  ["low RH", TOO_DRY_IDS],
  ["cigars too dry", TOO_DRY_IDS],
  ["humidity dropping", TOO_DRY_IDS],
  ["humidity drops", TOO_DRY_IDS],
  ["humidity going down", TOO_DRY_IDS],
  ["humidity won't go up", TOO_DRY_IDS],
  ["not humid enough", TOO_DRY_IDS],
  ["too humid", TOO_HUMID_IDS],
  ["humidity going up", TOO_HUMID_IDS],
  ["humidity isn’t dropping", TOO_HUMID_IDS],
])("ranks a relevant entry first for %j", (query, relevantIds) => {
  expect(relevantIds).toContain(searchAdvice(query)[0]?.document.id);
});

it("ranks a relevant entry in the top three for every tuning question", () => {
  expect(TUNING_QUESTIONS.filter((question) => !hasTopThreeHit(question))).toEqual([]);
});

it("ranks a relevant entry in the top three for at least 12 of 20 held-out questions", () => {
  expect(HELD_OUT_QUESTIONS.filter(hasTopThreeHit).length).toBeGreaterThanOrEqual(12);
});
