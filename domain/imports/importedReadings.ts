import { correctHumidity } from "@/domain/calibration";
import { toLocalDate } from "@/domain/dates";
import { clampToLimits, HUMIDITY_LIMITS } from "@/domain/limits";
import type { Humidor, Reading, Seasoning } from "@/domain/records";

import type { ImportedDay } from "./dayBuckets";

interface ImportTarget {
  humidor: Humidor;
  seasoning: Seasoning;
  /** False when the file's values are already correct. */
  addsOffset: boolean;
}

/**
 * An already correct value is stored as what the humidor's hygrometer would have displayed, so
 * that `offsetApplied` equals the current offset and no rule detects an offset change. Where that
 * would be outside `HUMIDITY_LIMITS`, `offsetApplied` shrinks and `correctedRh` stays exact.
 */
function getDisplayedValue({ humidity, offset }: ImportedDay, target: ImportTarget) {
  if (offset !== null) return { rawRh: humidity, offsetApplied: offset };
  if (target.addsOffset) return { rawRh: humidity, offsetApplied: target.humidor.offset };
  const rawRh = clampToLimits(humidity - target.humidor.offset, HUMIDITY_LIMITS);
  return { rawRh, offsetApplied: humidity - rawRh };
}

function isWithinSeasoning(takenAt: string, { state, startedAt, finishedAt }: Seasoning): boolean {
  if (state === "notStarted" || takenAt < startedAt) return false;
  return finishedAt === null || takenAt <= finishedAt;
}

export function createImportedReading(id: string, day: ImportedDay, target: ImportTarget): Reading {
  const { rawRh, offsetApplied } = getDisplayedValue(day, target);
  return {
    id,
    humidorId: target.humidor.id,
    rawRh,
    correctedRh: correctHumidity(rawRh, offsetApplied),
    offsetApplied,
    tempC: day.tempC,
    takenAt: day.takenAt,
    duringSeasoning: isWithinSeasoning(day.takenAt, target.seasoning),
    // A seasoning step selects its readings by this field, so it must not be the import time.
    createdAt: day.takenAt,
  };
}

/** Returns the `days` on whose local date none of `readings` was taken. */
export function filterNewDays(days: ImportedDay[], readings: Reading[]): ImportedDay[] {
  const getDate = ({ takenAt }: { takenAt: string }) => toLocalDate(new Date(takenAt));
  const existingDates = new Set(readings.map(getDate));
  return days.filter((day) => !existingDates.has(getDate(day)));
}
