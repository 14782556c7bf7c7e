import { detectFallingTrend, getSlowDeclineWindowStart } from "@/domain/readings/trends";
import {
  DEFAULT_SETTINGS,
  type Humidor,
  type HumidorOverview,
  type Reading,
  type ReminderTask,
  type Seasoning,
  type Settings,
  type TableName,
  type TableRecords,
} from "@/domain/records";
import { isSeasoningInProgress } from "@/domain/seasoning/transitions";
import type { Reader } from "@/services/database/repository";
import type { LocalePreferences } from "@/services/types";

/** Covers the window of every rule at up to one reading a day. */
const RECENT_READING_COUNT = 50;
/** Loaded when a seasoning step, the slow-decline window or a falling trend may reach further. */
const EXTENDED_READING_COUNT = 500;

/** The part of the database that the store mirrors. */
export interface Snapshot {
  settings: Settings;
  overviews: HumidorOverview[];
  tasks: ReminderTask[];
}

export async function getRecord<Table extends TableName>(
  reader: Reader,
  table: Table,
  key: string,
): Promise<TableRecords[Table]> {
  const record = await reader.findRecord(table, key);
  if (!record) throw new Error(`Record not found: table=${table}, key=${key}`);
  return record;
}

async function loadRecentReadings(reader: Reader, seasoning: Seasoning): Promise<Reading[]> {
  const { humidorId } = seasoning;
  const readings = await reader.listHistory("readings", { humidorId, limit: RECENT_READING_COUNT });
  const oldest = readings[0];
  const latest = readings.at(-1);
  if (!oldest || !latest || readings.length < RECENT_READING_COUNT) return readings;

  const needsOlderReadings =
    isSeasoningInProgress(seasoning) ||
    oldest.takenAt >= getSlowDeclineWindowStart(latest) ||
    detectFallingTrend(readings)?.readingCount === readings.length;
  return needsOlderReadings
    ? reader.listHistory("readings", { humidorId, limit: EXTENDED_READING_COUNT })
    : readings;
}

export async function loadOverview(reader: Reader, humidor: Humidor): Promise<HumidorOverview> {
  const [seasoning, openSoak] = await Promise.all([
    getRecord(reader, "seasonings", humidor.id),
    reader.findOpenSoak(humidor.id),
  ]);
  return {
    humidor,
    seasoning,
    openSoak,
    recentReadings: await loadRecentReadings(reader, seasoning),
  };
}

export async function loadSettings(reader: Reader, locale: LocalePreferences): Promise<Settings> {
  const settings = await reader.findSettings();
  return settings ?? { ...DEFAULT_SETTINGS, tempUnit: locale.temperatureUnit };
}

export async function loadSnapshot(reader: Reader, locale: LocalePreferences): Promise<Snapshot> {
  const [humidors, settings, tasks] = await Promise.all([
    reader.listRecords("humidors"),
    loadSettings(reader, locale),
    reader.listRecords("reminderTasks"),
  ]);
  const overviews = await Promise.all(humidors.map((humidor) => loadOverview(reader, humidor)));
  return { settings, overviews, tasks };
}
