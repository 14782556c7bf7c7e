import { RECORD_SCHEMAS, TABLE_NAMES } from "@/domain/records";
import { HISTORY_TIME_FIELDS } from "@/services/database/repository";
import { buildReading, buildSoakSession, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildPopulatedData } from "@/test/support/populatedData";
import { seedRepository } from "@/test/support/seedRepository";

import { listRecords, openSqliteRepository, saveRecords } from "./repositories";

const data = buildPopulatedData();
let database;
let repository;

beforeEach(async () => {
  ({ database, repository } = await openSqliteRepository());
  await seedRepository(repository, data);
});

it.each(TABLE_NAMES)("has one column for each record field in %s", (table) => {
  const columns = database.executeSql(`PRAGMA table_info(${table})`).map(({ name }) => name);

  expect(columns.sort()).toEqual(Object.keys(RECORD_SCHEMAS[table].shape).sort());
});

describe("constraints", () => {
  it.each([
    ["humidors", { name: "" }],
    ["humidors", { name: "x".repeat(41) }],
    ["humidors", { targetMin: 49 }],
    ["humidors", { targetMax: 81 }],
    ["humidors", { targetMin: 70, targetMax: 70 }],
    ["humidors", { offset: 11 }],
    ["humidors", { hygrometerType: "hair" }],
    ["humidors", { cardColor: "purple" }],
    ["humidors", { boxType: "glass" }],
    ["humidors", { humidifierType: "sponge" }],
    ["humidors", { maxTempC: 35.1 }],
    ["readings", { rawRh: 101, correctedRh: 100 }],
    ["readings", { rawRh: 60, offsetApplied: 2, correctedRh: 63 }],
    ["readings", { rawRh: 71, offsetApplied: -11, correctedRh: 60 }],
    ["readings", { tempC: 50.1 }],
    ["calibrations", { referenceRh: 75, displayedRh: 70, offset: 4 }],
    ["calibrations", { referenceRh: 75, displayedRh: 64, offset: 11 }],
    ["seasonings", { currentStep: 6 }],
    ["seasonings", { state: "stalled" }],
    ["seasonings", { method: "steam" }],
    ["soakSessions", { durationSec: -1 }],
    ["soakSessions", { durationSec: null }],
    ["reminderTasks", { intervalDays: 0 }],
    ["reminderTasks", { intervalDays: 366 }],
    ["reminderTasks", { title: "" }],
    ["taskCompletions", { kind: "reading" }],
    ["taskCompletions", { humidifierType: "sponge" }],
  ])("reject a record in %s with %j", async (table, changes) => {
    const record = { ...data[table][0], ...changes };

    await expect(saveRecords(repository, table, [record])).rejects.toThrow("CHECK constraint");
  });

  it("reject a fraction in an integer column", async () => {
    const reading = buildReading({ rawRh: 68.6 });

    await expect(saveRecords(repository, "readings", [reading])).rejects.toThrow("INTEGER column");
  });

  it.each([
    ["running soak", "soakSessions", buildSoakSession({ stoppedAt: null })],
    ["cleaning task", "reminderTasks", buildTask({ kind: "cleaning" })],
  ])("reject a humidor's second %s", async (_description, table, record) => {
    await expect(saveRecords(repository, table, [record])).rejects.toThrow("UNIQUE constraint");
  });

  it("allow a humidor's second custom task", async () => {
    const task = buildTask({ kind: "custom" });

    await saveRecords(repository, "reminderTasks", [task]);

    expect(await listRecords(repository, "reminderTasks")).toContainEqual(task);
  });
});

/** A plan of one SEARCH step neither scans the table nor sorts the result. */
describe("query plans", () => {
  const since = getTimestamp();

  async function explainQuery(query) {
    await repository.runQuery(query);
    const { sql, parameters } = database.statements.at(-1);
    return database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters).map(({ detail }) => detail);
  }

  it.each(Object.entries(HISTORY_TIME_FIELDS))(
    "read the history of %s from its index",
    async (table, timeField) => {
      const query = { humidorId: HUMIDOR_ID, since, limit: 10 };

      expect(await explainQuery((reader) => reader.listHistory(table, query))).toEqual([
        `SEARCH ${table} USING INDEX ${table}ByTime (humidorId=? AND ${timeField}>? AND ${timeField}<?)`,
      ]);
    },
  );

  it("read the seasoning readings from their partial index", async () => {
    const plan = await explainQuery((reader) => reader.listSeasoningReadings(HUMIDOR_ID, since));

    expect(plan).toEqual(["SEARCH readings USING INDEX seasoningReadingsByTime (humidorId=?)"]);
  });

  it("read each task's latest record from an index", async () => {
    const plan = await explainQuery((reader) => reader.findLatestRecordTimes(since));

    expect(new Set(plan.filter((step) => /readings|taskCompletions/.test(step)))).toEqual(
      new Set([
        "SEARCH readings USING COVERING INDEX readingsByTime (humidorId=? AND takenAt<?)",
        "SEARCH taskCompletions USING COVERING INDEX taskCompletionsByTask (humidorId=? AND kind=? AND taskId=? AND completedAt<?)",
      ]),
    );
  });

  it("read the running soak from its partial index", async () => {
    const plan = await explainQuery((reader) => reader.findOpenSoak(HUMIDOR_ID));

    expect(plan).toEqual(["SEARCH soakSessions USING INDEX openSoakByHumidor (humidorId=?)"]);
  });
});
