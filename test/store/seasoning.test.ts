import { loadSeasoningReadings } from "@/store/history/thunks";
import { updateHumidor } from "@/store/humidors/thunks";
import { addReading } from "@/store/readings/thunks";
import { updateSeasoning } from "@/store/seasoning/thunks";
import { buildHumidor, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildHumidorInput, buildReadingInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

describe("a seasoning in step 2", () => {
  let app;

  function addReadingAt(hours, rawRh) {
    const takenAt = new Date(getTimestamp({ hours }));
    return app.dispatchThunk(addReading(HUMIDOR_ID, buildReadingInput({ rawRh, takenAt })));
  }

  beforeEach(async () => {
    app = await startStore({ humidors: [buildHumidor()] });
    await app.dispatchThunk(updateSeasoning(HUMIDOR_ID, "start"));
    await app.dispatchThunk(updateSeasoning(HUMIDOR_ID, "completeStep"));
  });

  it("resumes with the same stepStartedAt after a pause and a restart", async () => {
    await app.dispatchThunk(updateSeasoning(HUMIDOR_ID, "pause"));
    app.clock.advanceTime({ days: 2 });
    await app.restartApp();

    await app.dispatchThunk(updateSeasoning(HUMIDOR_ID, "resume"));

    expect(app.getOverview().seasoning).toMatchObject({
      state: "active",
      currentStep: 2,
      stepStartedAt: getTimestamp(),
    });
  });

  it.each([
    ["notStarted", "airtight"],
    ["active", "electric"],
  ])("is %s after boxType changes to %s", async (expectedState, boxType) => {
    await app.dispatchThunk(updateHumidor(HUMIDOR_ID, buildHumidorInput({ boxType })));

    expect(app.getOverview().seasoning.state).toBe(expectedState);
  });

  it("ignores an event that was meant for another step", async () => {
    await app.dispatchThunk(updateSeasoning(HUMIDOR_ID, "completeStep", 1));

    expect(app.getOverview().seasoning.currentStep).toBe(2);
  });

  it("stalls on readings that are back-dated to before the step", async () => {
    await addReadingAt(-72, 62);
    await addReadingAt(-36, 62);

    const { hints } = await addReadingAt(0, 63);

    expect(hints.findings).toMatchObject([{ type: "stalled" }]);
  });

  it("has a back-dated reading in its curve", async () => {
    const { reading } = await addReadingAt(-72, 62);
    const { startedAt } = app.getOverview().seasoning;

    expect(await app.dispatchThunk(loadSeasoningReadings(HUMIDOR_ID, startedAt))).toEqual([
      reading,
    ]);
  });
});
