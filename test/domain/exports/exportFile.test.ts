import {
  assertRestorable,
  InvalidExportError,
  MAX_EXPORT_BYTES,
  parseExport,
  serializeExport,
} from "@/domain/exports/exportFile";
import { CHILD_TABLE_NAMES, TABLE_NAMES } from "@/domain/records";
import {
  buildAppData,
  buildCalibration,
  buildCompletion,
  buildHumidor,
  buildReading,
  buildSeasoning,
  buildSoakSession,
  buildTask,
} from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

const DATA = buildAppData({
  humidors: [buildHumidor({ name: 'Büro "2"', note: "First line\nSecond line" })],
  readings: [buildReading({ rawRh: 98, offsetApplied: 5, tempC: 15.555555555555555 })],
  calibrations: [buildCalibration({ referenceRh: 75, displayedRh: 70 })],
  seasonings: [buildSeasoning({ state: "active", currentStep: 3 })],
  soakSessions: [buildSoakSession()],
  taskCompletions: [buildCompletion()],
});
const FILE = { formatVersion: 2, exportedAt: getTimestamp(), ...DATA };
const TEXT = JSON.stringify(FILE);

/** Returns the message for the user, or null when `text` is accepted. */
function getErrorMessage(text) {
  try {
    parseExport(text);
    return null;
  } catch (error) {
    if (error instanceof InvalidExportError) return error.userMessage;
    throw error;
  }
}

function serializeWith(changes) {
  return JSON.stringify({ ...FILE, ...changes });
}

function serializeWithFirstRecord(table, changes) {
  const [first, ...rest] = FILE[table];
  return serializeWith({ [table]: [{ ...first, ...changes }, ...rest] });
}

it("writes the version, the time, the settings and an array for each table", () => {
  expect(JSON.parse(serializeExport(DATA, DEFAULT_NOW))).toEqual(FILE);
});

it("measures the size of a new export in bytes", () => {
  const text = "€".repeat(MAX_EXPORT_BYTES / 3 + 1);

  expect(() => assertRestorable(text)).toThrow("larger than 50 MB");
});

describe("a valid file", () => {
  it.each([
    ["as exported", TEXT],
    ["indented with tabs", JSON.stringify(FILE, null, "\t")],
    ["with CRLF line ends", `${JSON.stringify(FILE, null, 4)}\n`.replaceAll("\n", "\r\n")],
    ["with reordered keys", JSON.stringify(Object.fromEntries(Object.entries(FILE).reverse()))],
    ["with an unknown top-level field", serializeWith({ comment: "Old phone" })],
    ["with an unknown record field", serializeWithFirstRecord("readings", { comment: "Dry" })],
  ])("is parsed %s", (_description, text) => {
    expect(parseExport(text)).toEqual(FILE);
  });

  it("may have brackets, quotes and backslashes in its text", () => {
    const note = `\\"${"[{".repeat(100)}\\`;

    expect(parseExport(serializeWithFirstRecord("humidors", { note })).humidors[0].note).toBe(note);
  });

  it("may have no humidors", () => {
    expect(parseExport(serializeExport(buildAppData(), DEFAULT_NOW)).humidors).toEqual([]);
  });
});

describe("an unreadable file", () => {
  it.each(["", " \r\n"])("is reported as empty: %j", (text) => {
    expect(getErrorMessage(text)).toBe("This file is empty.");
  });

  it.each(["Humidor,Local time\r\n", "%PDF-1.7", "[]", "null", '{"name":"other-app"}'])(
    "is reported as another format: %j",
    (text) => {
      expect(getErrorMessage(text)).toContain("This is not a Humidor Care export.");
    },
  );

  it.each([1, 200, TEXT.length - 1])("is reported as incomplete when cut at %d", (length) => {
    expect(getErrorMessage(TEXT.slice(0, length))).toContain("It is incomplete");
  });

  it.each([
    ["nested too deeply", "[".repeat(20_000_000)],
    ["nested too deeply", '{"a":'.repeat(17)],
    ["too many entries", `[${"{},".repeat(2_000_000)}{}]`],
  ])("is rejected with the cause: %s", (expected, text) => {
    expect(getErrorMessage(text)).toContain(expected);
  });

  it("is reported as newer, whatever its shape", () => {
    expect(getErrorMessage('{"formatVersion":3}')).toContain("a newer version of Humidor Care");
  });

  it.each([
    ["exportedAt", "export date"],
    ["settings", "list of settings"],
    ["humidors", "list of humidors"],
    ["readings", "list of readings"],
    ["calibrations", "list of calibrations"],
    ["seasonings", "list of seasonings"],
    ["soakSessions", "list of soaks"],
    ["reminderTasks", "list of reminders"],
    ["taskCompletions", "care history"],
  ])("names the missing %s", (key, expectedLabel) => {
    expect(getErrorMessage(serializeWith({ [key]: undefined }))).toContain(expectedLabel);
  });
});

describe("an invalid record", () => {
  it("is named by its position, counted from 1", () => {
    const text = serializeWith({ readings: [...FILE.readings, null] });

    expect(getErrorMessage(text)).toBe("This export is damaged. Reading 2 cannot be read.");
  });

  it.each([
    ["humidors", "id", "a/b", "reference number"],
    ["humidors", "name", " ", "name"],
    ["humidors", "name", "a".repeat(41), "name"],
    ["humidors", "name", "a\0b", "name"],
    ["humidors", "targetMin", 49, "minimum humidity"],
    ["humidors", "offset", 11, "offset"],
    ["humidors", "cardColor", "pink", "card colour"],
    ["readings", "rawRh", 101, "displayed humidity"],
    ["readings", "rawRh", 66.5, "displayed humidity"],
    ["readings", "rawRh", "66", "displayed humidity"],
    ["readings", "tempC", 50.1, "temperature"],
    ["readings", "tempC", undefined, "temperature"],
    ["readings", "takenAt", "2027-02-30T12:00:00.000Z", "date"],
    ["readings", "takenAt", "2027-03-10T12:00:00.000+01:00", "date"],
    ["readings", "takenAt", "2027-03-10T12:00:00.000:00.000Z", "date"],
    ["readings", "takenAt", "9999-03-10T12:00:00.000Z", "date"],
    ["seasonings", "currentStep", 6, "current step"],
    ["seasonings", "completedSteps", [9], "list of completed steps"],
    ["soakSessions", "durationSec", -1, "duration"],
    ["reminderTasks", "intervalDays", 0, "interval"],
    ["reminderTasks", "timeOfDay", "24:00", "time of day"],
    ["reminderTasks", "nextDueDate", "10/03/2027", "due date"],
    ["taskCompletions", "kind", "reading", "task type"],
  ])("has its field named: %s.%s = %j", (table, field, value, expectedLabel) => {
    const text = serializeWithFirstRecord(table, { [field]: value });

    expect(getErrorMessage(text)).toContain(`1 has a missing or invalid ${expectedLabel}.`);
  });

  it.each([
    ["humidors", { targetMin: 70, targetMax: 70 }, "Humidor 1 has a minimum humidity that is not"],
    ["readings", { correctedRh: 99 }, "Reading 1 has a corrected humidity that does not match"],
    ["calibrations", { offset: -5 }, "Calibration 1 has an offset that does not match"],
    ["soakSessions", { durationSec: null }, "Soak 1 has only one of an end time and a duration"],
    ["seasonings", { earlierStepStarts: [] }, "Seasoning 1 has earlier steps that do not match"],
    ["seasonings", { completedSteps: [1, 1] }, "Seasoning 1 has earlier steps that do not match"],
    ["seasonings", { completedSteps: [3] }, "Seasoning 1 has earlier steps that do not match"],
  ])("has its contradiction named: %s with %j", (table, changes, expected) => {
    expect(getErrorMessage(serializeWithFirstRecord(table, changes))).toContain(expected);
  });
});

describe("records that contradict each other", () => {
  it.each(TABLE_NAMES)("reports a duplicate key in %s", (table) => {
    const text = serializeWith({ [table]: [FILE[table][0], ...FILE[table]] });

    expect(getErrorMessage(text)).toContain("2 is a duplicate of an earlier one.");
  });

  it.each(CHILD_TABLE_NAMES)("reports an unknown humidor in %s", (table) => {
    const text = serializeWithFirstRecord(table, { humidorId: "unknown" });

    expect(getErrorMessage(text)).toContain("1 belongs to a humidor that is not in the file.");
  });

  const buildOpenSoak = () => buildSoakSession({ stoppedAt: null });

  it.each([
    ["no seasoning", { seasonings: [] }, "is missing its seasoning"],
    ["no reading task", { reminderTasks: FILE.reminderTasks.slice(1) }, "does not have each"],
    [
      "two reading tasks",
      { reminderTasks: [...FILE.reminderTasks, buildTask()] },
      "does not have each",
    ],
    ["two open soaks", { soakSessions: [buildOpenSoak(), buildOpenSoak()] }, "has more than one"],
  ])("reports a humidor with %s", (_description, changes, expected) => {
    expect(getErrorMessage(serializeWith(changes))).toContain(`Humidor 1 ${expected}`);
  });
});
