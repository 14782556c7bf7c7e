import { HISTORY_TIME_FIELDS } from "@/services/database/repository";
import {
  buildCalibration,
  buildCompletion,
  buildHumidor,
  buildReading,
  buildSoakSession,
  buildTask,
  HUMIDOR_ID,
} from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

import { REPOSITORIES, saveRecords } from "../repositories";

describe.each(REPOSITORIES)("history in the $name repository", ({ createRepository }) => {
  let repository;

  beforeEach(async () => {
    repository = await createRepository();
    await saveRecords(repository, "humidors", [buildHumidor(), buildHumidor({ id: "other" })]);
  });

  describe.each([
    ["readings", buildReading],
    ["calibrations", buildCalibration],
    ["soakSessions", buildSoakSession],
    ["taskCompletions", buildCompletion],
  ])("listHistory of %s", (table, buildRecord) => {
    function saveHistory(daysById) {
      const records = Object.entries(daysById).map(([id, days]) =>
        buildRecord({ id, [HISTORY_TIME_FIELDS[table]]: getTimestamp({ days }) }),
      );
      return saveRecords(repository, table, records);
    }

    async function listIds(query = {}) {
      const records = await repository.runQuery((reader) =>
        reader.listHistory(table, { humidorId: HUMIDOR_ID, ...query }),
      );
      return records.map(({ id }) => id);
    }

    it("lists oldest first", async () => {
      await saveHistory({ a: 3, b: 1, c: 2 });

      expect(await listIds()).toEqual(["b", "c", "a"]);
    });

    it("lists equal times in insertion order", async () => {
      await saveHistory({ c: 1, a: 1, b: 1 });

      expect(await listIds()).toEqual(["c", "a", "b"]);
    });

    it("starts at a record whose time equals since", async () => {
      await saveHistory({ a: 1, b: 2, c: 3 });

      expect(await listIds({ since: getTimestamp({ days: 2 }) })).toEqual(["b", "c"]);
    });

    it("ends at a record whose time equals until", async () => {
      await saveHistory({ a: 1, b: 2, c: 3 });

      expect(await listIds({ until: getTimestamp({ days: 2 }) })).toEqual(["a", "b"]);
    });

    it("keeps the newest records under a limit", async () => {
      await saveHistory({ a: 3, b: 1, c: 2 });

      expect(await listIds({ limit: 2 })).toEqual(["c", "a"]);
    });

    it("omits the records of other humidors", async () => {
      await saveHistory({ a: 1 });

      expect(await listIds({ humidorId: "other" })).toEqual([]);
    });
  });

  describe("listSeasoningReadings", () => {
    const savedSince = getTimestamp();
    const earlier = getTimestamp({ days: -2 });
    const listSeasoningReadings = () =>
      repository.runQuery((reader) => reader.listSeasoningReadings(HUMIDOR_ID, savedSince));

    it("includes a back-dated reading, in history order", async () => {
      const current = buildReading({ duringSeasoning: true });
      const backDated = { ...current, id: "back-dated", takenAt: earlier };
      await saveRecords(repository, "readings", [current, backDated]);

      expect(await listSeasoningReadings()).toEqual([backDated, current]);
    });

    it.each([
      ["saved before savedSince", { createdAt: earlier }],
      ["saved outside a seasoning", { duringSeasoning: false }],
      ["of another humidor", { humidorId: "other" }],
    ])("omits a reading %s", async (_description, overrides) => {
      const reading = buildReading({ duringSeasoning: true, ...overrides });
      await saveRecords(repository, "readings", [reading]);

      expect(await listSeasoningReadings()).toEqual([]);
    });
  });

  describe("findLatestRecordTimes", () => {
    const findTimes = () =>
      repository.runQuery((reader) => reader.findLatestRecordTimes(getTimestamp()));

    beforeEach(() =>
      saveRecords(
        repository,
        "reminderTasks",
        ["reading", "humidifier", "custom"].map((kind) => buildTask({ id: kind, kind })),
      ),
    );

    it.each([
      ["reading", "readings", (takenAt) => buildReading({ takenAt })],
      ["humidifier", "taskCompletions", (completedAt) => buildCompletion({ completedAt })],
      [
        "custom",
        "taskCompletions",
        (completedAt) => buildCompletion({ kind: "custom", taskId: "custom", completedAt }),
      ],
    ])(
      "finds the latest record up to until for the %s task",
      async (taskId, table, buildRecord) => {
        await saveRecords(
          repository,
          table,
          [-1, 0, 1].map((days) => buildRecord(getTimestamp({ days }))),
        );

        expect(await findTimes()).toEqual(new Map([[taskId, getTimestamp()]]));
      },
    );

    it.each([
      { humidorId: "other" },
      { kind: "cleaning" },
      { kind: "custom", taskId: "deleted" },
      { kind: "custom", taskId: null },
    ])("ignores an entry with %j", async (overrides) => {
      await saveRecords(repository, "taskCompletions", [buildCompletion(overrides)]);

      expect(await findTimes()).toEqual(new Map());
    });
  });

  describe("findOpenSoak", () => {
    const findOpenSoak = () => repository.runQuery((reader) => reader.findOpenSoak(HUMIDOR_ID));

    it("finds the running session among stopped ones", async () => {
      const openSoak = buildSoakSession({ stoppedAt: null });
      await saveRecords(repository, "soakSessions", [buildSoakSession(), openSoak]);

      expect(await findOpenSoak()).toEqual(openSoak);
    });

    it("ignores the running session of another humidor", async () => {
      const openSoak = buildSoakSession({ humidorId: "other", stoppedAt: null });
      await saveRecords(repository, "soakSessions", [openSoak]);

      expect(await findOpenSoak()).toBeNull();
    });
  });
});
