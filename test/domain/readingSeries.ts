import { buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

/**
 * Returns one reading a day, ending at `DEFAULT_NOW`. An entry is a corrected humidity, or the
 * fields of a reading.
 */
export function buildDailyReadings(entries) {
  return entries.map((entry, index) =>
    buildReading({
      takenAt: getTimestamp({ days: index + 1 - entries.length }),
      ...(typeof entry === "number" ? { correctedRh: entry } : entry),
    }),
  );
}

/** Parses `"62@0, 63@72"`: each corrected humidity, and its hours after `DEFAULT_NOW`. */
export function parseSeasoningReadings(notation, overrides = {}) {
  return notation.split(", ").map((entry) => {
    const [correctedRh, hours] = entry.split("@").map(Number);
    const takenAt = getTimestamp({ hours });
    return buildReading({ correctedRh, takenAt, duringSeasoning: true, ...overrides });
  });
}
