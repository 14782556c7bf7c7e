import { TABLE_NAMES } from "@/domain/records";
import { exportAllData, pickExportFile, restoreData } from "@/store/data/thunks";
import { deleteHumidor } from "@/store/humidors/thunks";
import { startStore } from "@/test/support/startStore";

import { VERSION_1_DATABASE, VERSION_1_EXPORT } from "./fixtures";
import { expectInvariants } from "./invariants";

const { formatVersion, exportedAt, ...expectedData } = JSON.parse(VERSION_1_EXPORT);

const openDatabase = () => startStore(undefined, { fileBytes: VERSION_1_DATABASE });

it.each(TABLE_NAMES)("has two or more values for each field of %s in the fixtures", (table) => {
  const records = expectedData[table];
  const countValues = (field) => new Set(records.map((record) => String(record[field]))).size;

  expect(Object.keys(records[0]).filter((field) => countValues(field) < 2)).toEqual([]);
});

it("restores every record of the version 1 export", async () => {
  const app = await startStore();
  app.files.setPickedFile(VERSION_1_EXPORT);

  await app.dispatchThunk(restoreData(await app.dispatchThunk(pickExportFile())));

  expect(await app.loadData()).toEqual(expectedData);
});

describe("the version 1 database", () => {
  it("opens with every record", async () => {
    const app = await openDatabase();

    expect(await app.loadData()).toEqual(expectedData);
  });

  it("migrates to the schema of a fresh install", async () => {
    const getSchema = ({ database }) =>
      database.executeSql("SELECT name, sql FROM sqlite_schema ORDER BY name");

    expect(getSchema(await openDatabase())).toEqual(getSchema(await startStore()));
  });

  it("exports the content of the version 1 export", async () => {
    const app = await openDatabase();
    app.clock.setNow(new Date(exportedAt));

    await app.dispatchThunk(exportAllData());

    const file = JSON.parse(app.files.sharedFiles[0].content);
    expect(file).toEqual({ formatVersion, exportedAt, ...expectedData });
  });

  it("stays consistent when a humidor is deleted", async () => {
    const app = await openDatabase();

    await app.dispatchThunk(deleteHumidor(expectedData.humidors[0].id));

    await expectInvariants(app);
  });
});
