import { assessHumidor, hasFinding } from "@/domain/guidance/assessment";
import { getScanOptions } from "@/domain/imports/choices";
import { exportReadingsCsv } from "@/store/data/thunks";
import { importDays, scanImportTable, undoImport } from "@/store/imports/thunks";
import { previewText } from "@/test/domain/imports/previewText";
import { buildHumidor, buildReading, buildSeasoning, HUMIDOR_ID } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";
import { startStore } from "@/test/support/startStore";

const humidors = [buildHumidor({ createdAt: getTimestamp({ days: -30 }) })];

function buildDay(daysAgo: number, humidity = 68) {
  return { takenAt: getTimestamp({ days: -daysAgo }), humidity, tempC: null, offset: null };
}

function runImport(app, days, addsOffset = false) {
  return app.dispatchThunk(importDays(HUMIDOR_ID, { days, addsOffset }));
}

describe("importDays", () => {
  it.each([
    [66, 2, true, { rawRh: 66, offsetApplied: 2, correctedRh: 68 }],
    [99, 5, true, { rawRh: 99, offsetApplied: 5, correctedRh: 100 }],
    [66, 2, false, { rawRh: 64, offsetApplied: 2, correctedRh: 66 }],
    [99, -5, false, { rawRh: 100, offsetApplied: -1, correctedRh: 99 }],
    [2, 5, false, { rawRh: 0, offsetApplied: 2, correctedRh: 2 }],
  ])(
    "stores %i at offset %i, addsOffset %p, as %j",
    async (value, offset, addsOffset, expected) => {
      const app = await startStore({ humidors: [buildHumidor({ offset })] });

      await runImport(app, [buildDay(1, value)], addsOffset);

      expect(app.getOverview().recentReadings).toMatchObject([expected]);
    },
  );

  it.each([
    [69, 2],
    [65, -10],
    [100, -10],
    [0, 10],
  ])("causes no offsetChanged finding for a correct %i at offset %i", async (value, offset) => {
    const app = await startStore({ humidors: [buildHumidor({ offset })] });

    await runImport(app, [buildDay(1, value)]);

    const assessment = assessHumidor(app.getOverview(), app.getState().tasks, DEFAULT_NOW);
    expect(hasFinding(assessment, "offsetChanged")).toBe(false);
  });

  it("skips a day that already has a reading", async () => {
    const reading = buildReading({ takenAt: getTimestamp({ days: -2, hours: -11 }) });
    const app = await startStore({ humidors, readings: [reading] });

    await runImport(app, [buildDay(2, 60), buildDay(1, 61)]);

    expect(app.getOverview().recentReadings).toMatchObject([reading, { correctedRh: 61 }]);
  });

  it("adds nothing the second time", async () => {
    const app = await startStore({ humidors });
    await runImport(app, [buildDay(2), buildDay(1)]);

    expect(await runImport(app, [buildDay(2), buildDay(1)])).toEqual([]);
  });

  it("sets duringSeasoning only for the days since the seasoning started", async () => {
    const stepStartedAt = getTimestamp({ days: -2 });
    const seasonings = [buildSeasoning({ state: "active", stepStartedAt })];
    const app = await startStore({ humidors, seasonings });

    await runImport(app, [buildDay(3), buildDay(1)]);

    const { readings } = await app.loadData();
    expect(readings.map((reading) => reading.duringSeasoning)).toEqual([false, true]);
  });

  it("sets the reading task's lastDoneAt to the latest day", async () => {
    const app = await startStore({ humidors });

    await runImport(app, [buildDay(2), buildDay(1)]);

    expect(app.getTask("reading").lastDoneAt).toBe(getTimestamp({ days: -1 }));
  });

  it("stores nothing when a day after the first batch violates a constraint", async () => {
    const app = await startStore({ humidors });
    const stateBefore = await app.captureState();
    const days = Array.from({ length: 600 }, (_, index) => buildDay(601 - index));

    await expect(runImport(app, [...days, { ...buildDay(1), tempC: 99 }])).rejects.toThrow();

    expect(await app.captureState()).toEqual(stateBefore);
  });

  it.each([".", ","])(
    "restores the app's own CSV with the separator %p",
    async (decimalSeparator) => {
      const values = [
        { rawRh: 63, offsetApplied: 5, tempC: 20.5, takenAt: getTimestamp({ days: -2 }) },
        { rawRh: 70, offsetApplied: -3, tempC: null, takenAt: getTimestamp({ days: -1 }) },
      ];
      const data = {
        humidors: [
          buildHumidor({ offset: 1 }),
          buildHumidor({ id: "source", name: '=Old, "big"' }),
          buildHumidor({ id: "other", name: "Travel" }),
        ],
        readings: [
          ...values.map((fields) => buildReading({ ...fields, humidorId: "source" })),
          buildReading({ humidorId: "other" }),
        ],
      };
      const app = await startStore(data, { locale: { decimalSeparator } });
      await app.dispatchThunk(exportReadingsCsv());
      const { days } = previewText(app.files.sharedFiles[0].content, { sourceName: '=Old, "big"' });

      await runImport(app, days);

      expect(app.getOverview().recentReadings).toMatchObject(values);
    },
  );
});

describe("undoImport", () => {
  it("restores the state before the import", async () => {
    const app = await startStore({ humidors });
    await runImport(app, [buildDay(5)]);
    const stateBefore = await app.captureState();
    const readingIds = await runImport(app, [buildDay(5), buildDay(2), buildDay(1)]);

    await app.dispatchThunk(undoImport(HUMIDOR_ID, readingIds));

    expect(await app.captureState()).toEqual(stateBefore);
  });
});

describe("scanImportTable", () => {
  it("stops at the chunk after which a timer aborts it", async () => {
    const app = await startStore();
    const { table, choices } = previewText(`Date,RH\n${"2026-11-13,68\n".repeat(8000)}`);
    const controller = new AbortController();
    const onProgress = jest.fn();
    setTimeout(() => controller.abort(), 0);

    const result = await app.dispatchThunk(
      scanImportTable(table, getScanOptions(choices), { signal: controller.signal, onProgress }),
    );

    expect(result).toBeNull();
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
