import { detectFallingTrend, detectSlowDecline } from "@/domain/readings/trends";
import { exportAllData } from "@/store/data/thunks";
import { syncNotifications } from "@/store/notifications/thunks";
import { addReading } from "@/store/readings/thunks";
import { selectTemperatureUnit, selectThemeMode } from "@/store/settings/slice";
import { updateSettings } from "@/store/settings/thunks";
import { selectStartupStatus } from "@/store/startup/slice";
import { startApp } from "@/store/startup/thunks";
import { buildHumidor, buildReading, buildSeasoning, HUMIDOR_ID } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildReadingInput } from "@/test/support/formInputs";
import { buildPopulatedData } from "@/test/support/populatedData";
import { startStore } from "@/test/support/startStore";

const humidor = buildHumidor();

it("is ready without humidors on a fresh install", async () => {
  const app = await startStore();

  expect(app.getState()).toMatchObject({ startup: { status: "ready" }, humidors: [], tasks: [] });
});

it("deletes the exports that were cached before the launch", async () => {
  const app = await startStore();
  await app.dispatchThunk(exportAllData());

  await app.restartApp();

  expect(app.files.cachedFiles).toEqual([]);
});

it("is ready although the cache cleanup fails", async () => {
  const app = await startStore();
  jest.spyOn(app.files, "deleteCachedFiles").mockRejectedValue(new Error("Access denied"));

  expect(await captureWarnings(app.restartApp)).toEqual(["Cache cleanup failed"]);
  expect(selectStartupStatus(app.getState())).toBe("ready");
});

it("reports a database of a newer version", async () => {
  const app = await startStore();
  app.database.executeSql("PRAGMA user_version = 99");

  await captureWarnings(app.restartApp);

  expect(selectStartupStatus(app.getState())).toBe("newerDatabase");
});

describe("a launch that cannot read the database", () => {
  let app;
  let snapshotBefore;
  let scheduledBefore;

  beforeEach(async () => {
    app = await startStore(buildPopulatedData());
    snapshotBefore = app.getSnapshot();
    scheduledBefore = app.notifications.getScheduled();
    app.database.failStatement(1);
    await captureWarnings(app.restartApp);
  });

  it("reports a database error", () => {
    expect(selectStartupStatus(app.getState())).toBe("databaseError");
  });

  it("loads the stored data on retry", async () => {
    await app.dispatchThunk(startApp());

    expect(app.getSnapshot()).toEqual(snapshotBefore);
  });

  it("keeps the pending notifications through a sync", async () => {
    await app.dispatchThunk(syncNotifications({ rescheduleAll: true }));

    expect(app.notifications.getScheduled()).toEqual(scheduledBefore);
  });
});

describe("settings", () => {
  it("start with the temperature unit of the phone", async () => {
    const app = await startStore(undefined, { locale: { temperatureUnit: "F" } });

    expect(selectTemperatureUnit(app.getState())).toBe("F");
  });

  it("keep each change across a restart", async () => {
    const app = await startStore();
    await app.dispatchThunk(updateSettings({ tempUnit: "F" }));
    await app.dispatchThunk(updateSettings({ themeMode: "dark" }));

    await app.restartApp();

    expect(selectTemperatureUnit(app.getState())).toBe("F");
    expect(selectThemeMode(app.getState())).toBe("dark");
  });
});

describe("a long history", () => {
  /** Returns one reading for each of `values`, `intervalHours` apart and ending now. */
  function buildSeries(values, intervalHours, overrides = {}) {
    return values.map((rawRh, index) => {
      const takenAt = getTimestamp({ hours: (index + 1 - values.length) * intervalHours });
      return buildReading({ rawRh, takenAt, ...overrides });
    });
  }

  function startWithDailyReadings(readingCount) {
    const readings = buildSeries(Array(readingCount).fill(68), 24);
    return startStore({ humidors: [humidor], readings });
  }

  it("adds nothing to the rows read at launch", async () => {
    const short = await startWithDailyReadings(200);
    const long = await startWithDailyReadings(3000);

    expect(long.database.readRowCount).toBe(short.database.readRowCount);
  });

  it("adds nothing to the rows read to save a reading", async () => {
    async function countRowsRead(readingCount) {
      const app = await startWithDailyReadings(readingCount);
      app.database.resetStatistics();
      await app.dispatchThunk(addReading(HUMIDOR_ID, buildReadingInput()));
      return app.database.readRowCount;
    }

    expect(await countRowsRead(3000)).toBe(await countRowsRead(200));
  });

  it("is loaded far enough for a slow decline over 300 frequent readings", async () => {
    const values = [70, 68, ...Array(298).fill(66)];
    const app = await startStore({ humidors: [humidor], readings: buildSeries(values, 2) });

    const decline = detectSlowDecline(app.getOverview().recentReadings, humidor);

    expect(decline).toMatchObject({ points: 4 });
  });

  it("is loaded far enough for a falling trend over 80 readings", async () => {
    const values = Array.from({ length: 80 }, (_, index) => 90 - index);
    const app = await startStore({ humidors: [humidor], readings: buildSeries(values, 24) });

    expect(detectFallingTrend(app.getOverview().recentReadings).readingCount).toBe(80);
  });

  it("is loaded back to the first of a seasoning step's 150 readings", async () => {
    const readings = buildSeries([55, ...Array(149).fill(60)], 24, { duringSeasoning: true });
    const stepStartedAt = readings[0].createdAt;
    const seasonings = [buildSeasoning({ state: "active", currentStep: 1, stepStartedAt })];

    const app = await startStore({ humidors: [humidor], readings, seasonings });

    expect(app.getOverview().recentReadings[0]).toEqual(readings[0]);
  });
});
