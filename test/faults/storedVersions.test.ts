import { parseExport, serializeExport } from "@/domain/exports/exportFile";
import { TABLE_NAMES } from "@/domain/records";
import { restoreData } from "@/store/data/thunks";
import { deleteHistoryRecord, loadCareEntries } from "@/store/history/thunks";
import { deleteHumidor, dismissSetup } from "@/store/humidors/thunks";
import { createSqlJsDatabase } from "@/test/support/sqlJsConnection";
import { startStore } from "@/test/support/startStore";
import { resetTimeZone, setTimeZone } from "@/test/support/timeZone";

import {
  VERSION_1_DATABASE,
  VERSION_1_EXPORT,
  VERSION_2_DATABASE,
  VERSION_2_EXPORT,
} from "./fixtures";
import { expectInvariants } from "./invariants";

function openDatabase(fileBytes) {
  return startStore(undefined, { fileBytes });
}

async function restoreExport(text) {
  const app = await startStore();
  await app.dispatchThunk(restoreData(parseExport(text)));
  return app;
}

// The fixtures were written in this time zone.
beforeAll(() => setTimeZone("UTC"));
afterAll(resetTimeZone);

describe.each([
  [1, VERSION_1_DATABASE, VERSION_1_EXPORT],
  [2, VERSION_2_DATABASE, VERSION_2_EXPORT],
])("version %i", (_version, fileBytes, exportText) => {
  const { formatVersion, exportedAt, ...expectedData } = JSON.parse(exportText);

  it.each(TABLE_NAMES)("has two or more values for each field of %s in its fixtures", (table) => {
    const records = expectedData[table];
    const countValues = (field) => new Set(records.map((record) => String(record[field]))).size;

    expect(Object.keys(records[0]).filter((field) => countValues(field) < 2)).toEqual([]);
  });

  it("opens its database with every record", async () => {
    const app = await openDatabase(fileBytes);

    expect(await app.loadData()).toMatchObject(expectedData);
  });

  it("restores from its export the same data as its database has", async () => {
    const restored = await restoreExport(exportText);
    const opened = await openDatabase(fileBytes);

    expect(await restored.loadData()).toEqual(await opened.loadData());
  });

  it("migrates to the schema of a fresh install", async () => {
    const getSchema = ({ database }) =>
      database.executeSql("SELECT name, sql FROM sqlite_schema ORDER BY name");

    expect(getSchema(await openDatabase(fileBytes))).toEqual(getSchema(await startStore()));
  });

  it("exports every record of its database", async () => {
    const app = await openDatabase(fileBytes);

    const file = JSON.parse(serializeExport(await app.loadData(), new Date(exportedAt)));

    expect(file).toMatchObject({ exportedAt, ...expectedData });
  });

  it("stays consistent when a humidor is deleted", async () => {
    const app = await openDatabase(fileBytes);

    await app.dispatchThunk(deleteHumidor(expectedData.humidors[0].id));

    await expectInvariants(app);
  });
});

describe("the care history of version 1", () => {
  const version1 = JSON.parse(VERSION_1_EXPORT);
  const humidorId = version1.humidors[0].id;

  it("is linked to its soaks", async () => {
    const app = await openDatabase(VERSION_1_DATABASE);

    const entries = await app.dispatchThunk(loadCareEntries(humidorId));

    expect(entries.flatMap(({ soak }) => soak?.durationSec ?? [])).toEqual([961, 721]);
  });

  it.each(["cleaning", "custom"])(
    "resets the %s task when its only entry is deleted",
    async (kind) => {
      const app = await openDatabase(VERSION_1_DATABASE);
      const entry = version1.taskCompletions.find((completion) => completion.kind === kind);

      await app.dispatchThunk(deleteHistoryRecord("taskCompletions", entry));

      expect(app.getState().tasks.find((task) => task.kind === kind).lastDoneAt).toBeNull();
    },
  );

  async function openDatabaseWithoutEntries() {
    const database = await createSqlJsDatabase(VERSION_1_DATABASE);
    await database.openConnection();
    database.executeSql("DELETE FROM taskCompletions");
    return openDatabase(database.exportFile());
  }

  it.each([
    ["database", openDatabaseWithoutEntries],
    ["export", () => restoreExport(JSON.stringify({ ...version1, taskCompletions: [] }))],
  ])("keeps a lastDoneAt that has no entry in the %s", async (_source, startApp) => {
    const app = await startApp();

    await app.dispatchThunk(dismissSetup(humidorId));

    expect(app.getTask("cleaning", humidorId).lastDoneAt).toBe("2027-03-05T10:05:19.270Z");
  });
});
