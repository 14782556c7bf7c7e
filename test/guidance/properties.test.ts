import * as fc from "fast-check";

import { isRefillUnneeded } from "@/domain/guidance/refillNeed";
import { BOX_TYPES, HUMIDIFIER_TYPES } from "@/domain/records";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildActiveStep, buildSituation, listGuidance } from "@/test/support/situations";

/** A sentence that begins with an instruction to add water. */
const ADD_WATER_PATTERN = /(^|\. )(Soak|Refill|Top up|Top them up|Fill)\b/;
const WITHHOLD_WATER_PATTERN =
  /Add no water|Take the (humidifier|beads or gel) out|Lower the unit|Air the box|before you (re-soak|top up|refill)/;

const offset = fc.constantFrom(0, 0, 0, -4, 3);
const reading = fc.record({
  rawRh: fc.oneof(fc.integer({ min: 62, max: 73 }), fc.integer({ min: 45, max: 90 })),
  offsetApplied: offset,
  tempC: fc.option(fc.integer({ min: 17, max: 28 }), { freq: 2 }),
  daysAgo: fc.oneof(fc.nat(6), fc.integer({ min: -2, max: 30 })),
});
const seasoning = fc
  .record({
    state: fc.constantFrom("active", "paused", "done"),
    method: fc.constantFrom("dish", "dish", "packs"),
    step: fc.integer({ min: 1, max: 5 }),
    days: fc.nat(16),
  })
  .map(({ state, method, step, days }) => ({
    ...buildActiveStep(method === "packs" ? 1 : step, { days }),
    state,
    method,
    pausedAt: state === "paused" ? getTimestamp({ days: -days }) : null,
  }));
const situation = fc.record({
  readings: fc
    .array(reading, { maxLength: 7 })
    .map((entries) => entries.sort((first, second) => second.daysAgo - first.daysAgo)),
  refillDaysAgo: fc.option(fc.nat(20)),
  seasoning: fc.oneof(fc.constant({}), seasoning),
  humidor: fc.record({
    boxType: fc.constantFrom(...BOX_TYPES),
    humidifierType: fc.constantFrom(...HUMIDIFIER_TYPES),
    offset,
    offsetCalibratedAt: fc.option(fc.constant(getTimestamp({ days: -40 }))),
    setupDismissed: fc.boolean(),
  }),
});

const samples = fc.sample(situation, { seed: 12, numRuns: 4000 }).map((fields) => {
  const [overview] = buildSituation(fields);
  const guidance = listGuidance(fields);
  const latest = overview.recentReadings.findLast(({ takenAt }) => takenAt <= getTimestamp());
  return {
    fields,
    guidance,
    freshReading: latest?.takenAt >= getTimestamp({ days: -14 }) ? latest : null,
    texts: guidance.flatMap(({ summary, steps, action, links = [] }) => [
      summary,
      ...steps,
      ...[action ?? [], links].flat().map(({ label }) => label),
    ]),
  };
});

const asksForWater = ({ texts }) => texts.some((text) => ADD_WATER_PATTERN.test(text));
const withholdsWater = ({ texts }) => texts.some((text) => WITHHOLD_WATER_PATTERN.test(text));

/** Expects no counterexample among the samples that `isRelevant` selects, and that there are some. */
function expectNoViolation(isRelevant, isViolation) {
  const relevantSamples = samples.filter(isRelevant);

  expect(relevantSamples.length).toBeGreaterThan(50);
  expect(relevantSamples.find(isViolation)).toBeUndefined();
}

const isAboveRange = ({ fields, freshReading }) =>
  fields.seasoning.state !== "active" &&
  freshReading?.correctedRh > 70 &&
  fields.seasoning.method !== "packs";

it("asks for no water while a fresh reading is above the range", () => {
  expectNoViolation(isAboveRange, asksForWater);
});

it("suspends the refill task while a fresh reading is above the range", () => {
  expectNoViolation(isAboveRange, ({ fields }) => !isRefillUnneeded(...buildSituation(fields)));
});

it("asks for no refill within three days after one", () => {
  expectNoViolation(
    ({ fields }) => fields.refillDaysAgo !== null && fields.refillDaysAgo < 3,
    (sample) => asksForWater(sample) || sample.guidance.some(({ remedy }) => remedy === "refill"),
  );
});

it("never mentions soaking for other humidifiers", () => {
  expectNoViolation(
    ({ fields }) => fields.humidor.humidifierType !== "soaked",
    ({ texts }) => /soak/i.test(texts.join()),
  );
});

it("reports Steady only for a fresh, cool reading that is in range under the current offset", () => {
  expectNoViolation(
    ({ guidance }) => guidance[0].headline === "Steady",
    ({ fields, freshReading }) =>
      !freshReading ||
      freshReading.tempC > 24 ||
      Math.abs(freshReading.rawRh + fields.humidor.offset - 67.5) > 2.5,
  );
});

it("never both asks for water and withholds it", () => {
  expectNoViolation(asksForWater, withholdsWater);
});

it("keeps the refill task while a finding asks for water", () => {
  expectNoViolation(asksForWater, ({ fields }) => isRefillUnneeded(...buildSituation(fields)));
});

it("suspends the refill task while a finding withholds water", () => {
  expectNoViolation(withholdsWater, ({ fields }) => !isRefillUnneeded(...buildSituation(fields)));
});

it("gives at most three steps", () => {
  expectNoViolation(Boolean, ({ guidance }) => guidance.some(({ steps }) => steps.length > 3));
});
