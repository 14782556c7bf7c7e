import * as fc from "fast-check";

import { startStore } from "@/test/support/startStore";

import { expectInvariants } from "./invariants";
import { createSimulation } from "./simulation";

/** For a long run: `MODEL_ACTION_COUNT=100000 npx jest test/faults/randomActions`. */
const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 500);
const ACTIONS_PER_SEED = 250;
const SEEDS = Array.from(
  { length: Math.ceil(ACTION_COUNT / ACTIONS_PER_SEED) },
  (_, index) => index,
);

function convertToModel({ humidors, readings }) {
  const model = Object.fromEntries(
    humidors.map(({ id, offset }) => [id, { offset, readings: {} }]),
  );
  for (const { id, humidorId, rawRh, offsetApplied } of readings) {
    model[humidorId].readings[id] = { rawRh, offsetApplied };
  }
  return model;
}

const property = fc.asyncProperty(fc.gen(), fc.context(), async (generate, context) => {
  const app = await startStore();
  const simulation = createSimulation(app, generate);

  for (let index = 0; index < ACTIONS_PER_SEED; index += 1) {
    await simulation.runRandomAction((name) => context.log(name));

    expect(convertToModel(await app.loadData())).toEqual(simulation.getModel());
    await expectInvariants(app);
  }
});

it.each(SEEDS)("matches the model after each random action with seed %i", (seed) =>
  fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true }),
);
