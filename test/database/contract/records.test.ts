import { CHILD_TABLE_NAMES, DEFAULT_SETTINGS, getRecordKey, TABLE_NAMES } from "@/domain/records";
import { buildHumidor, buildReading, HUMIDOR_ID } from "@/test/support/builders";
import { buildPopulatedData } from "@/test/support/populatedData";
import { seedRepository } from "@/test/support/seedRepository";

import { deleteRecord, listRecords, REPOSITORIES, saveRecords } from "../repositories";

describe.each(REPOSITORIES)("records in the $name repository", ({ createRepository }) => {
  const data = buildPopulatedData();
  let repository;

  const findRecord = (table, key) => repository.runQuery((reader) => reader.findRecord(table, key));
  const findSettings = () => repository.runQuery((reader) => reader.findSettings());
  const deleteAllRecords = () =>
    repository.runTransaction((transaction) => transaction.deleteAllRecords());

  beforeEach(async () => {
    repository = await createRepository();
    await seedRepository(repository, data);
  });

  describe.each(TABLE_NAMES)("%s", (table) => {
    const [firstRecord, ...otherRecords] = data[table];

    it("lists the records as they were saved", async () => {
      expect(await listRecords(repository, table)).toEqual(data[table]);
    });

    it("finds a record by its key", async () => {
      expect(await findRecord(table, getRecordKey(firstRecord))).toEqual(firstRecord);
    });

    it("deletes only the record with the given key", async () => {
      await deleteRecord(repository, table, getRecordKey(firstRecord));

      expect(await listRecords(repository, table)).toEqual(otherRecords);
    });

    it("is empty after deleteAllRecords", async () => {
      await deleteAllRecords();

      expect(await listRecords(repository, table)).toEqual([]);
    });
  });

  describe.each(CHILD_TABLE_NAMES)("%s of a humidor", (table) => {
    it("are deleted with it", async () => {
      await deleteRecord(repository, "humidors", HUMIDOR_ID);

      expect(await listRecords(repository, table)).toEqual([]);
    });

    it("remain when it is updated", async () => {
      await saveRecords(repository, "humidors", [buildHumidor({ name: "Renamed" })]);

      expect(await listRecords(repository, table)).toEqual(data[table]);
    });

    it("remain when another humidor is deleted", async () => {
      await saveRecords(repository, "humidors", [buildHumidor({ id: "other" })]);

      await deleteRecord(repository, "humidors", "other");

      expect(await listRecords(repository, table)).toEqual(data[table]);
    });
  });

  it("finds null for an unknown key", async () => {
    expect(await findRecord("humidors", "unknown")).toBeNull();
  });

  it("counts the records of a table", async () => {
    expect(await repository.runQuery((reader) => reader.countRecords("readings"))).toBe(2);
  });

  it("keeps the insertion order of an updated record", async () => {
    await saveRecords(repository, "humidors", [buildHumidor({ id: "a", name: "Cabinet" })]);

    await saveRecords(repository, "humidors", [buildHumidor({ name: "Renamed" })]);

    const humidors = await listRecords(repository, "humidors");
    expect(humidors.map(({ name }) => name)).toEqual(["Renamed", "Cabinet"]);
  });

  it("rejects a record of an unknown humidor", async () => {
    const readings = [buildReading({ humidorId: "unknown" })];

    await expect(saveRecords(repository, "readings", readings)).rejects.toThrow();
  });

  it("rejects an undefined field instead of storing null", async () => {
    const readings = [buildReading({ tempC: undefined })];

    await expect(saveRecords(repository, "readings", readings)).rejects.toThrow();
  });

  it.each([0, -10, 50, 15.555555555555555, null])("stores tempC %p exactly", async (tempC) => {
    await saveRecords(repository, "readings", [buildReading({ id: "new", tempC })]);

    expect((await findRecord("readings", "new")).tempC).toBe(tempC);
  });

  it.each([
    "'); DROP TABLE humidors; --",
    '" OR 1 = 1 /*',
    "? :name $1 %_",
    "007",
    "1e2",
    "null",
    "Büro\n葉巻",
    "🪵".repeat(40),
  ])("stores the name %p as text", async (name) => {
    await saveRecords(repository, "humidors", [buildHumidor({ name })]);

    expect((await findRecord("humidors", HUMIDOR_ID)).name).toBe(name);
  });

  it("treats an SQL-like key as text", async () => {
    await deleteRecord(repository, "humidors", "' OR '1' = '1");

    expect(await listRecords(repository, "humidors")).toEqual(data.humidors);
  });

  it("saves more values than one statement can bind", async () => {
    const readings = Array.from({ length: 3700 }, () => buildReading());

    await saveRecords(repository, "readings", readings);

    expect(await listRecords(repository, "readings")).toEqual([...data.readings, ...readings]);
  });

  it("deletes only the records with the given keys, in more than one batch", async () => {
    const readings = Array.from({ length: 501 }, () => buildReading());
    await saveRecords(repository, "readings", readings);

    await repository.runTransaction((transaction) =>
      transaction.deleteRecords("readings", readings.map(getRecordKey)),
    );

    expect(await listRecords(repository, "readings")).toEqual(data.readings);
  });

  it("reports every saved record to onBatchSaved", async () => {
    const readings = Array.from({ length: 501 }, () => buildReading());
    let savedCount = 0;

    await repository.runTransaction((transaction) =>
      transaction.saveRecords("readings", readings, (recordCount) => (savedCount += recordCount)),
    );

    expect(savedCount).toBe(501);
  });

  it("replaces the settings", async () => {
    const settings = { ...DEFAULT_SETTINGS, exactAlarmsOffered: true, awayUntil: "2027-03-28" };

    await repository.runTransaction((transaction) => transaction.saveSettings(settings));

    expect(await findSettings()).toEqual(settings);
  });

  it("has no settings after deleteAllRecords", async () => {
    await deleteAllRecords();

    expect(await findSettings()).toBeNull();
  });
});
