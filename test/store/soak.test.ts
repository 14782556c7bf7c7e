import { deleteHistoryRecord } from "@/store/history/thunks";
import { startSoak, stopSoak } from "@/store/soak/thunks";
import { buildHumidor, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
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

  it("can be deleted once it is stopped", async () => {
    const soak = await app.dispatchThunk(stopSoak(HUMIDOR_ID));

    await app.dispatchThunk(deleteHistoryRecord("soakSessions", soak));

    expect((await app.loadData()).soakSessions).toEqual([]);
  });
});
