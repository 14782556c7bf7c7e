import { useFormatters } from "@/context/FormattersContext";
import { useQuery } from "@/hooks/useQuery";
import { useAppSelector } from "@/hooks/useStore";
import { countReadings } from "@/store/data/thunks";
import { selectOverviews } from "@/store/humidors/selectors";

import { describeContents } from "./dataSummary";

/** Describes what is stored on this phone. Returns null when there is no humidor. */
export function useStoredContents(): string | null {
  const formatters = useFormatters();
  const humidorCount = useAppSelector(selectOverviews).length;
  const readingCount = useQuery({}, countReadings).data;
  return humidorCount === 0 ? null : describeContents(formatters, humidorCount, readingCount);
}
