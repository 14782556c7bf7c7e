import { selectNextHumidorIdToSoak } from "@/store/soak/selectors";
import { startSoak, stopSoak } from "@/store/soak/thunks";
import {
  buildDailyReadings,
  buildHumidor,
  buildSoakSession,
  buildTask,
  HUMIDOR_ID,
} from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";
import { startStore } from "@/test/support/startStore";

describe("a running soak", () => {
  let app;

  beforeEach(async () => {
    app = await startStore({ humidors: [buildHumidor()] });
    await app.dispatchThunk(startSoak(HUMIDOR_ID));
  });

  it("has notifications at 10 and 15 minutes", () => {
    expect(app.notifications.getScheduled()).toMatchObject([
      { title: "You can remove it", fireAt: getTimestamp({ minutes: 10 }) },
      { title: "Remove now", fireAt: getTimestamp({ minutes: 15 }) },
    ]);
  });

  it("keeps its start time across a restart", async () => {
    app.clock.advanceTime({ minutes: 5 });

    await app.restartApp();

    expect(app.getOverview().openSoak.startedAt).toBe(getTimestamp());
  });

  it("keeps its start time when it is started again", async () => {
    app.clock.advanceTime({ minutes: 5 });

    await app.dispatchThunk(startSoak(HUMIDOR_ID));

    expect(app.getOverview().openSoak.startedAt).toBe(getTimestamp());
  });

  it.each([
    [{ minutes: 16 }, 960],
    [{ hours: 48 }, 172_800],
    [{ hours: -1 }, 0],
  ])("stops after %j with durationSec %i", async (duration, durationSec) => {
    app.clock.advanceTime(duration);

    await app.dispatchThunk(stopSoak(HUMIDOR_ID));

    expect((await app.loadData()).soakSessions).toMatchObject([
      { stoppedAt: getTimestamp(duration), durationSec },
    ]);
  });

  it("cancels its notifications when it stops", async () => {
    await app.dispatchThunk(stopSoak(HUMIDOR_ID));

    expect(app.notifications.getScheduled()).toEqual([]);
  });
});

describe("selectNextHumidorIdToSoak", () => {
  const humidors = [
    buildHumidor({ humidifierType: "packs" }),
    buildHumidor({ id: "second" }),
    buildHumidor({ id: "third" }),
  ];
  const buildRefill = (humidorId, nextDueDate) =>
    buildTask({ kind: "humidifier", humidorId, nextDueDate });
  const reminderTasks = [buildRefill(HUMIDOR_ID, "2027-03-11"), buildRefill("third", "2027-03-12")];
  const readings = buildDailyReadings([70, 68, 66], { humidorId: "second" });
  const soakSessions = [buildSoakSession({ humidorId: "third", stoppedAt: null })];

  it.each([
    ["the first soaked humidifier", {}, "second"],
    ["the soaked humidifier that is due first", { reminderTasks }, "third"],
    ["a falling trend before a due date", { reminderTasks, readings }, "second"],
    ["a running soak before a falling trend", { readings, soakSessions }, "third"],
  ])("selects %s", async (_description, data, expectedId) => {
    const app = await startStore({ humidors, ...data });

    expect(selectNextHumidorIdToSoak(app.getState(), DEFAULT_NOW)).toBe(expectedId);
  });
});
