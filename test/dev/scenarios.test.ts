import { createBulkData } from "@/dev/scenarios/bulk";
import { createCollectionData } from "@/dev/scenarios/collection";
import { createSampleData } from "@/dev/scenarios/sample";
import { parseExport, serializeExport } from "@/domain/exports/exportFile";

const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;
const MIDNIGHT = new Date("2027-01-08T00:00");

describe.each([
  ["sample", createSampleData],
  ["collection", createCollectionData],
  ["bulk 1 × 30", (now) => createBulkData({ humidorCount: 1, readingsPerHumidor: 30, now })],
  ["bulk 4 × 1,250", (now) => createBulkData({ humidorCount: 4, readingsPerHumidor: 1250, now })],
])("the %s scenario", (_name, createData) => {
  const data = createData(MIDNIGHT);

  it("is restored unchanged from an export", () => {
    expect(parseExport(serializeExport(data, MIDNIGHT))).toMatchObject(data);
  });

  it("is deterministic", () => {
    expect(createData(MIDNIGHT)).toEqual(data);
  });

  it("has no timestamp in the future, even at midnight", () => {
    const latestTimestamp = JSON.stringify(data).match(TIMESTAMP_PATTERN).sort().at(-1);

    expect(Date.parse(latestTimestamp)).toBeLessThanOrEqual(MIDNIGHT.getTime());
  });

  it.each(data.humidors)("lists the readings of $name in order, after its creation", (humidor) => {
    const readings = data.readings.filter(({ humidorId }) => humidorId === humidor.id);
    const timestamps = [humidor.createdAt, ...readings.map(({ takenAt }) => takenAt)];

    expect(timestamps).toEqual([...new Set(timestamps)].sort());
  });
});
