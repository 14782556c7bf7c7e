import {
  cancelSaltTest,
  resetCalibration,
  saveCalibration,
  startSaltTest,
} from "@/store/calibration/thunks";
import { buildHumidor, buildReading, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { startStore } from "@/test/support/startStore";

const readings = [buildReading()];
let app;

function saveResult(displayedRh) {
  return app.dispatchThunk(saveCalibration(HUMIDOR_ID, { referenceRh: 75, displayedRh }));
}

beforeEach(async () => {
  app = await startStore({ humidors: [buildHumidor()], readings });
});

describe("saveCalibration", () => {
  it.each([
    [70, 5],
    [68, 7],
    [65, 10],
    [85, -10],
    [75, 0],
  ])("stores displayed %i as offset %i, with the time of the test", async (displayedRh, offset) => {
    expect(await saveResult(displayedRh)).toBe(offset);
    expect(app.getOverview().humidor).toMatchObject({ offset, offsetCalibratedAt: getTimestamp() });
  });

  it("stores nothing for an offset beyond 10", async () => {
    const dataBefore = await app.loadData();

    await expect(saveResult(64)).rejects.toThrow();

    expect(await app.loadData()).toEqual(dataBefore);
  });

  it("replaces the previous offset instead of adding to it", async () => {
    await saveResult(71);
    await saveResult(71);

    expect(app.getOverview().humidor.offset).toBe(4);
  });

  it("keeps the earlier calibrations", async () => {
    await saveResult(71);
    await saveResult(70);

    expect((await app.loadData()).calibrations).toMatchObject([{ offset: 4 }, { offset: 5 }]);
  });

  it("leaves the stored readings unchanged", async () => {
    await saveResult(71);

    expect((await app.loadData()).readings).toEqual(readings);
  });
});

it("resetCalibration sets offset 0 without a time of test", async () => {
  await saveResult(71);

  await app.dispatchThunk(resetCalibration(HUMIDOR_ID));

  expect(app.getOverview().humidor).toMatchObject({
    offset: 0,
    offsetCalibratedAt: null,
    calibrationSkipped: true,
  });
});

describe("a running salt test", () => {
  beforeEach(() => app.dispatchThunk(startSaltTest(HUMIDOR_ID)));

  it("has a notification after 24 hours", () => {
    expect(app.notifications.getScheduled()).toMatchObject([
      { fireAt: getTimestamp({ hours: 24 }), target: { type: "saltTest", humidorId: HUMIDOR_ID } },
    ]);
  });

  it("keeps its start time across a restart", async () => {
    app.clock.advanceTime({ hours: 5 });

    await app.restartApp();

    expect(app.getOverview().humidor.saltTestStartedAt).toBe(getTimestamp());
  });

  it.each([
    ["cancelSaltTest", () => app.dispatchThunk(cancelSaltTest(HUMIDOR_ID))],
    ["resetCalibration", () => app.dispatchThunk(resetCalibration(HUMIDOR_ID))],
    ["saveCalibration", () => saveResult(71)],
  ])("ends at %s", async (_name, endSaltTest) => {
    await endSaltTest();

    expect(app.getOverview().humidor.saltTestStartedAt).toBeNull();
    expect(app.notifications.getScheduled()).toEqual([]);
  });
});
