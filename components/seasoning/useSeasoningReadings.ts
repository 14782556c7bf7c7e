import type { Reading, Seasoning } from "@/domain/records";
import { type QueryResult, useQuery } from "@/hooks/useQuery";
import { loadSeasoningReadings } from "@/store/history/thunks";

export function useSeasoningReadings({ humidorId, startedAt }: Seasoning): QueryResult<Reading[]> {
  return useQuery({ humidorId, startedAt }, () => loadSeasoningReadings(humidorId, startedAt));
}
