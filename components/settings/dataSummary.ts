import { useQuery } from "@/hooks/useQuery";
import { useAppSelector } from "@/hooks/useStore";
import { countReadings } from "@/store/data/thunks";
import { selectOverviews } from "@/store/humidors/selectors";
import { formatCount } from "@/utils/plainText";

export function describeContents(humidorCount: number, readingCount?: number): string {
  const humidors = formatCount(humidorCount, "humidor");
  return readingCount === undefined
    ? humidors
    : `${humidors}, ${formatCount(readingCount, "reading")}`;
}

/** Describes what is stored on this phone. Returns null when there is no humidor. */
export function useStoredContents(): string | null {
  const humidorCount = useAppSelector(selectOverviews).length;
  const readingCount = useQuery({}, countReadings).data;
  return humidorCount === 0 ? null : describeContents(humidorCount, readingCount);
}
