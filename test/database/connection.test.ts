import { MIGRATIONS } from "@/services/database/migrations";
import { NewerDatabaseError } from "@/services/database/repository";
import { createSqliteRepository } from "@/services/database/sqliteRepository";
import { VERSION_1_DATABASE } from "@/test/faults/fixtures";
import { buildHumidor, buildReading, HUMIDOR_ID } from "@/test/support/builders";
import { createSqlJsDatabase, STATEMENT_FAILURE_MESSAGE } from "@/test/support/sqlJsConnection";

import { deleteRecord, listRecords, openSqliteRepository, saveRecords } from "./repositories";

const humidor = buildHumidor({ note: "Key is under the tray" });

async function createDatabaseFile(version = MIGRATIONS.length) {
  const { database, repository } = await openSqliteRepository();
  await saveRecords(repository, "humidors", [humidor]);
  database.executeSql(`PRAGMA user_version = ${version}`);
  return database.exportFile();
}

describe("opening", () => {
  it("migrates an empty file to the current version", async () => {
    const { database, repository } = await openSqliteRepository();

    await listRecords(repository, "humidors");

    expect(database.executeSql("PRAGMA user_version")[0].user_version).toBe(MIGRATIONS.length);
  });

  it.each([
    ["foreign_keys", 1],
    ["journal_mode", "wal"],
    ["secure_delete", 1],
  ])("sets %s to %p on a version 1 file", async (pragma, expected) => {
    const { database, repository } = await openSqliteRepository(VERSION_1_DATABASE);

    await listRecords(repository, "humidors");

    expect(database.executeSql(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expected }]);
  });

  it("uses one connection for overlapping first operations", async () => {
    const openConnection = jest.fn((await createSqlJsDatabase()).openConnection);
    const repository = createSqliteRepository(openConnection);

    await Promise.all([listRecords(repository, "humidors"), listRecords(repository, "readings")]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  it.each([1, 2, 3, 4, 5])("migrates on retry after statement %i failed", async (number) => {
    const { database, repository } = await openSqliteRepository();
    database.failStatement(number);
    await expect(listRecords(repository, "humidors")).rejects.toThrow(STATEMENT_FAILURE_MESSAGE);

    expect(await listRecords(repository, "humidors")).toEqual([]);
  });

  it("leaves no table of a migration that fails midway", async () => {
    const { database, repository } = await openSqliteRepository();
    await database.openConnection();
    database.executeSql("CREATE TABLE soakSessions (conflicting)");

    await expect(listRecords(repository, "humidors")).rejects.toThrow("already exists");

    await database.openConnection();
    const tables = database.executeSql("SELECT name FROM sqlite_schema");
    expect(tables).toEqual([{ name: "soakSessions" }]);
  });

  it("finds the stored records on retry after a failed open", async () => {
    const database = await createSqlJsDatabase(await createDatabaseFile());
    const error = new Error("unable to open database file");
    const repository = createSqliteRepository(
      jest.fn(database.openConnection).mockRejectedValueOnce(error),
    );
    await expect(listRecords(repository, "humidors")).rejects.toBe(error);

    expect(await listRecords(repository, "humidors")).toEqual([humidor]);
  });

  it("only reads from a corrupt file", async () => {
    const fileBytes = (await createDatabaseFile()).fill(7, 0, 16);
    const { database, repository } = await openSqliteRepository(fileBytes);

    await expect(listRecords(repository, "humidors")).rejects.toThrow("not a database");

    expect(database.statements.map(({ sql }) => sql)).toEqual(["PRAGMA user_version"]);
  });
});

describe("a database of a newer version", () => {
  it("is rejected with both versions named", async () => {
    const { repository } = await openSqliteRepository(await createDatabaseFile(99));

    await expect(listRecords(repository, "humidors")).rejects.toThrow(
      `storedVersion=99, supportedVersion=${MIGRATIONS.length}`,
    );
  });

  it("is left unchanged by a write", async () => {
    const fileBytes = await createDatabaseFile(MIGRATIONS.length + 1);
    const { database, repository } = await openSqliteRepository(fileBytes);

    const deletion = deleteRecord(repository, "humidors", HUMIDOR_ID);

    await expect(deletion).rejects.toBeInstanceOf(NewerDatabaseError);
    expect(Buffer.compare(database.exportFile(), fileBytes)).toBe(0);
  });
});

describe("a failed transaction", () => {
  it("reports a full disk, after which SQLite may have rolled back by itself", async () => {
    const { database, repository } = await openSqliteRepository();
    await saveRecords(repository, "humidors", [humidor]);
    database.executeSql("PRAGMA max_page_count = 1");
    const readings = Array.from({ length: 200 }, () => buildReading());

    await expect(saveRecords(repository, "readings", readings)).rejects.toThrow("disk is full");
  });

  describe("whose ROLLBACK fails too", () => {
    const error = new Error("Operation failed");
    let repository;
    let rejection;

    beforeEach(async () => {
      const opened = await openSqliteRepository(await createDatabaseFile());
      repository = opened.repository;
      [rejection] = await Promise.allSettled([
        repository.runTransaction(async (transaction) => {
          await transaction.deleteAllRecords();
          opened.database.failStatement(1);
          throw error;
        }),
      ]);
    });

    it("rejects with the original error", () => {
      expect(rejection.reason).toBe(error);
    });

    it("shows later queries none of its changes", async () => {
      expect(await listRecords(repository, "humidors")).toEqual([humidor]);
    });

    it("does not block the next write", async () => {
      await saveRecords(repository, "readings", [buildReading()]);

      expect(await listRecords(repository, "readings")).toHaveLength(1);
    });
  });
});

describe("deleted text", () => {
  const containsNote = (fileBytes) => Buffer.from(fileBytes).includes(humidor.note);

  it.each([
    ["deleteRecord", (transaction) => transaction.deleteRecord("humidors", HUMIDOR_ID)],
    ["deleteAllRecords", (transaction) => transaction.deleteAllRecords()],
  ])("is overwritten by %s without a purge", async (_name, operation) => {
    const { database, repository } = await openSqliteRepository(await createDatabaseFile());

    await repository.runTransaction(operation);

    expect(containsNote(database.exportFile())).toBe(false);
  });

  it("is removed by purgeDeletedContent after a deletion without secure_delete", async () => {
    const original = await createSqlJsDatabase(await createDatabaseFile());
    await original.openConnection();
    original.executeSql("DELETE FROM humidors");
    const fileBytes = original.exportFile();
    const { database, repository } = await openSqliteRepository(fileBytes);

    await repository.purgeDeletedContent();

    expect(containsNote(fileBytes)).toBe(true);
    expect(containsNote(database.exportFile())).toBe(false);
  });
});

it("opens a new connection after runWhileClosed", async () => {
  const openConnection = jest.fn((await createSqlJsDatabase()).openConnection);
  const repository = createSqliteRepository(openConnection);
  await listRecords(repository, "humidors");

  await repository.runWhileClosed(async () => {});
  await listRecords(repository, "humidors");

  expect(openConnection).toHaveBeenCalledTimes(2);
});
