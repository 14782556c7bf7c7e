import { useFormatters } from "@/context/FormattersContext";
import { useQuery } from "@/hooks/useQuery";
import { useAppSelector } from "@/hooks/useStore";
import { countReadings } from "@/store/data/thunks";
import { selectOverviews } from "@/store/humidors/selectors";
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

/** Describes what is stored on this phone. Returns null when there is no humidor. */
export function useStoredContents(): string | null {
  const formatters = useFormatters();
  const humidorCount = useAppSelector(selectOverviews).length;
  const readingCount = useQuery({}, countReadings).data;
  return humidorCount === 0 ? null : describeContents(formatters, humidorCount, readingCount);
}
