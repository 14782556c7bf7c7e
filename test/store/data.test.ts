import { InvalidExportError, MAX_EXPORT_BYTES, serializeExport } from "@/domain/exports/exportFile";
import {
  countReadings,
  deleteAllData,
  exportAllData,
  exportReadingsCsv,
  pickExportFile,
  restoreData,
} from "@/store/data/thunks";
import { buildAppData, buildHumidor, buildReading, buildTask } from "@/test/support/builders";
import { DEFAULT_NOW } from "@/test/support/fakeClock";
import { buildPopulatedData } from "@/test/support/populatedData";
import { startStore } from "@/test/support/startStore";

let app;

beforeEach(async () => {
  app = await startStore(buildPopulatedData());
});

it("countReadings counts the stored readings", async () => {
  expect(await app.dispatchThunk(countReadings())).toBe(2);
});

describe.each([
  ["exportAllData", exportAllData, { name: "humidor-care-2027-03-10.json", format: "json" }],
  [
    "exportReadingsCsv",
    exportReadingsCsv,
    { name: "humidor-care-readings-2027-03-10.csv", format: "csv" },
  ],
])("%s", (_name, exportFile, expectedFile) => {
  it("shares one file named after the local date", async () => {
    await app.dispatchThunk(exportFile());

    expect(app.files.sharedFiles).toMatchObject([expectedFile]);
  });

  it("reports progress after each humidor", async () => {
    app = await startStore({ humidors: [buildHumidor(), buildHumidor({ id: "other" })] });
    const onProgress = jest.fn();

    await app.dispatchThunk(exportFile(onProgress));

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it("rejects when sharing fails", async () => {
    app.files.rejectNextShare();

    await expect(app.dispatchThunk(exportFile())).rejects.toThrow("Share rejected");
  });
});

it.each([
  ["C", ".", "Desktop,2027-03-10 12:00:00,66,2,68,20.5"],
  ["F", ",", "Desktop;2027-03-10 12:00:00;66;2;68;68,9"],
])("writes CSV in °%s with decimal separator %p", async (tempUnit, decimalSeparator, expected) => {
  const readings = [buildReading({ rawRh: 66, offsetApplied: 2, tempC: 20.5 })];
  const data = { settings: { tempUnit }, humidors: [buildHumidor({ name: "Desktop" })], readings };
  app = await startStore(data, { locale: { decimalSeparator } });

  await app.dispatchThunk(exportReadingsCsv());

  expect(app.files.sharedFiles[0].content.split("\r\n")[1]).toBe(expected);
});

describe("pickExportFile", () => {
  it("resolves to null when the picker is canceled", async () => {
    expect(await app.dispatchThunk(pickExportFile())).toBeNull();
  });

  it("reads an export that was saved again with a BOM, CRLF and indentation", async () => {
    await app.dispatchThunk(exportAllData());
    const file = JSON.parse(app.files.sharedFiles[0].content);
    app.files.setPickedFile(`\uFEFF${JSON.stringify(file, null, 4).replaceAll("\n", "\r\n")}`);

    expect(await app.dispatchThunk(pickExportFile())).toEqual(file);
  });

  it("rejects a file of another format with InvalidExportError", async () => {
    app.files.setPickedFile("name,humidity");

    await expect(app.dispatchThunk(pickExportFile())).rejects.toBeInstanceOf(InvalidExportError);
  });

  it.each(["latin1", "utf16le"])("names the encoding as the cause for %s", async (encoding) => {
    const data = buildAppData({ humidors: [buildHumidor({ name: "Büro" })] });
    app.files.setPickedFile(Buffer.from(serializeExport(data, DEFAULT_NOW), encoding));

    await expect(app.dispatchThunk(pickExportFile())).rejects.toThrow("text encoding (UTF-8)");
  });

  it("names the limit for a file over 50 MB", async () => {
    app.files.setPickedFile(new Uint8Array(MAX_EXPORT_BYTES + 1));

    await expect(app.dispatchThunk(pickExportFile())).rejects.toMatchObject({
      userMessage: expect.stringContaining("50 MB"),
    });
  });
});

describe("restoreData", () => {
  const humidors = [buildHumidor({ id: "restored" })];
  const settings = { tempUnit: "C", notificationsAsked: true, themeMode: "light" };

  it("replaces the stored records and the settings", async () => {
    const data = buildAppData({ humidors, settings });

    await app.dispatchThunk(restoreData(data));

    expect(await app.loadData()).toEqual(data);
    expect(app.getSnapshot()).toEqual(await app.loadSnapshot());
  });

  it("replaces the notifications of the earlier data", async () => {
    const task = buildTask({ humidorId: "restored" });

    await app.dispatchThunk(restoreData(buildAppData({ humidors, reminderTasks: [task] })));

    const targets = app.notifications.getScheduled().map(({ target }) => target);
    expect(targets.filter(({ type }) => type !== "overdueSummary")).toMatchObject([
      { taskId: task.id },
    ]);
  });

  it("clears a notificationId that has no request on this phone", async () => {
    const task = buildTask({ humidorId: "restored", enabled: false, notificationId: "stale" });

    await app.dispatchThunk(restoreData(buildAppData({ humidors, reminderTasks: [task] })));

    expect(app.getTask("reading", "restored").notificationId).toBeNull();
  });

  it("staggers tasks that share a due date in the file", async () => {
    const reminderTasks = ["cleaning", "reading"].map((kind) =>
      buildTask({ humidorId: "restored", kind, intervalDays: 7, nextDueDate: "2027-03-17" }),
    );

    await app.dispatchThunk(restoreData(buildAppData({ humidors, reminderTasks })));

    expect(app.getTask("cleaning", "restored").nextDueDate).toBe("2027-03-18");
  });

  it("reports the saved fraction of the records after each batch", async () => {
    const readings = Array.from({ length: 994 }, () => buildReading({ humidorId: "restored" }));
    const onProgress = jest.fn();

    await app.dispatchThunk(restoreData(buildAppData({ humidors, readings }), onProgress));

    expect(onProgress.mock.calls.flat()).toEqual([0.001, 0.501, 0.995, 0.996, 1]);
  });
});

describe("deleteAllData", () => {
  it("leaves the store and the database as on a fresh install", async () => {
    const freshApp = await startStore();

    await app.dispatchThunk(deleteAllData());

    expect(app.getState()).toEqual(freshApp.getState());
    expect(await app.loadData()).toEqual(await freshApp.loadData());
  });

  it("removes pending and delivered notifications", async () => {
    app.clock.advanceTime({ hours: 1 });

    await app.dispatchThunk(deleteAllData());

    expect(app.notifications.getScheduled()).toEqual([]);
    expect(app.notifications.getDelivered()).toEqual([]);
  });

  it("removes the deleted text from the database file", async () => {
    const { note } = app.getOverview().humidor;

    await app.dispatchThunk(deleteAllData());

    expect(Buffer.from(app.database.exportFile()).includes(note)).toBe(false);
  });

  it("deletes cached exports", async () => {
    await app.dispatchThunk(exportAllData());

    await app.dispatchThunk(deleteAllData());

    expect(app.files.cachedFiles).toEqual([]);
  });

  it("reports cached files that cannot be deleted", async () => {
    jest.spyOn(app.files, "deleteCachedFiles").mockRejectedValue(new Error("Access denied"));

    expect(await app.dispatchThunk(deleteAllData())).toEqual({ isPurged: false });
  });
});
