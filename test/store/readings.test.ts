import { createReadingFormSchema } from "@/domain/forms/readingForm";
import { convertFromCelsius } from "@/domain/temperature";
import { deleteHistoryRecord, loadHistory } from "@/store/history/thunks";
import { addReading, loadReading, updateReading } from "@/store/readings/thunks";
import { buildHumidor, buildReading, buildSeasoning, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { startStore } from "@/test/support/startStore";

const humidors = [buildHumidor()];

/** Submits the form's `fields`, and resolves to the hints and the reading as it was stored. */
async function submitReading(app, fields, unit = "C") {
  const schema = createReadingFormSchema(unit, app.clock.getNow);
  const input = schema.parse({ rawRh: "68", tempC: "", takenAt: null, ...fields });
  const { reading, hints } = await app.dispatchThunk(addReading(HUMIDOR_ID, input));
  return { hints, reading: await app.dispatchThunk(loadReading(reading.id)) };
}

describe("addReading", () => {
  it.each([
    ["68,6", 0, { rawRh: 69, correctedRh: 69 }],
    ["66", 5, { rawRh: 66, correctedRh: 71 }],
    ["70", -5, { rawRh: 70, correctedRh: 65 }],
    ["98", 5, { rawRh: 98, correctedRh: 100 }],
    ["2", -5, { rawRh: 2, correctedRh: 0 }],
  ])("stores humidity %p at offset %i as %j", async (rawRh, offset, expected) => {
    const app = await startStore({ humidors: [buildHumidor({ offset })] });

    const { reading } = await submitReading(app, { rawRh });

    expect(reading).toMatchObject({ ...expected, offsetApplied: offset });
  });

  it.each([
    ["20,5", "C", 20.5],
    ["0", "C", 0],
    ["", "C", null],
    ["−", "C", null],
    ["14", "F", -10],
    ["122", "F", 50],
  ])("stores temperature %p °%s as tempC %p", async (tempC, unit, expected) => {
    const { reading } = await submitReading(await startStore({ humidors }), { tempC }, unit);

    expect(reading.tempC).toBe(expected);
  });

  it("stores 60 °F unrounded, so that it reads back as 60 °F", async () => {
    const { reading } = await submitReading(await startStore({ humidors }), { tempC: "60" }, "F");

    expect(convertFromCelsius(reading.tempC, "F")).toBeCloseTo(60, 10);
  });

  it("defaults takenAt to the time of saving", async () => {
    const app = await startStore({ humidors });
    app.clock.advanceTime({ minutes: 5 });

    const { reading } = await submitReading(app, { takenAt: null });

    expect(reading.takenAt).toBe(getTimestamp({ minutes: 5 }));
  });

  it("stores the time of saving beside a back-dated takenAt", async () => {
    const app = await startStore({ humidors });
    const takenAt = getTimestamp({ days: -2 });

    const { reading } = await submitReading(app, { takenAt: new Date(takenAt) });

    expect(reading).toMatchObject({ takenAt, createdAt: getTimestamp() });
  });

  it.each([
    ["notStarted", false],
    ["active", true],
    ["paused", true],
    ["done", false],
  ])("in seasoning state %s sets duringSeasoning to %p", async (state, expected) => {
    const app = await startStore({ humidors, seasonings: [buildSeasoning({ state })] });

    const { reading } = await submitReading(app, {});

    expect(reading.duringSeasoning).toBe(expected);
  });
});

describe("the hints of addReading", () => {
  const readings = [
    buildReading({ rawRh: 70, takenAt: getTimestamp({ days: -2 }) }),
    buildReading({ rawRh: 66, tempC: 18, takenAt: getTimestamp() }),
  ];

  it("compare with the previous reading, also when it has the same takenAt", async () => {
    const app = await startStore({ humidors, readings });

    const { hints } = await submitReading(app, { rawRh: "62", tempC: "22" });

    expect(hints.temperatureHint).toMatchObject({ dropPoints: 4, riseC: 4 });
  });

  it("include a falling trend that the reading completes", async () => {
    const { hints } = await submitReading(await startStore({ humidors, readings }), {
      rawRh: "65",
    });

    expect(hints.findings).toMatchObject([{ type: "falling", evidence: { points: 5 } }]);
  });

  it("are null for a back-dated reading that completes a falling trend", async () => {
    const app = await startStore({ humidors, readings });
    const takenAt = new Date(getTimestamp({ days: -1 }));

    const { hints } = await submitReading(app, { rawRh: "68", takenAt });

    expect(hints).toBeNull();
  });
});

describe("a reading saved at offset +2 of a humidor now at +4", () => {
  const reading = buildReading({
    offsetApplied: 2,
    tempC: 15.555555555555555,
    takenAt: "2027-03-01T10:20:30.456Z",
  });
  const laterReading = buildReading({ takenAt: getTimestamp({ days: -1 }) });
  let app;

  beforeEach(async () => {
    app = await startStore({
      humidors: [buildHumidor({ offset: 4 })],
      readings: [reading, laterReading],
    });
  });

  it("keeps offsetApplied, tempC and takenAt when rawRh is edited", async () => {
    await app.dispatchThunk(updateReading(reading, { rawRh: 60 }));

    const storedReading = await app.dispatchThunk(loadReading(reading.id));
    expect(storedReading).toEqual({ ...reading, rawRh: 60, correctedRh: 62 });
  });

  it("loses its temperature when tempC is set to null", async () => {
    await app.dispatchThunk(updateReading(reading, { tempC: null }));

    expect(await app.dispatchThunk(loadReading(reading.id))).toEqual({ ...reading, tempC: null });
  });

  it("becomes the latest when takenAt is edited", async () => {
    await app.dispatchThunk(updateReading(reading, { takenAt: getTimestamp() }));

    expect(app.getOverview().recentReadings.at(-1).id).toBe(reading.id);
  });

  it("leaves the overview when it is deleted", async () => {
    await app.dispatchThunk(deleteHistoryRecord("readings", reading));

    expect(app.getOverview().recentReadings).toEqual([laterReading]);
  });

  it("cannot be edited after its deletion", async () => {
    await app.dispatchThunk(deleteHistoryRecord("readings", reading));

    await expect(app.dispatchThunk(updateReading(reading, { rawRh: 60 }))).rejects.toThrow(
      "not found",
    );
  });

  it("is absent from a history window that starts after it", async () => {
    const query = { humidorId: HUMIDOR_ID, since: getTimestamp({ days: -7 }) };

    expect(await app.dispatchThunk(loadHistory("readings", query))).toEqual([laterReading]);
  });
});
