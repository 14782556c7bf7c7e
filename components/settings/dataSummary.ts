import type { Formatters } from "@/utils/localeFormatters";
import { formatCount } from "@/utils/plainText";

export function describeContents(
  { formatLargeCount }: Formatters,
  humidorCount: number,
  readingCount?: number,
): string {
  const humidors = formatCount(humidorCount, "humidor");
  return readingCount === undefined
    ? humidors
    : `${humidors}, ${formatLargeCount(readingCount, "reading")}`;
}
