import { useState } from "react";

import type { HistoryTableName } from "@/services/database/repository";

import { useHistory } from "./useQuery";

/** The lists start outside the viewport, so only their first rows load with the screen. */
const FIRST_PAGE_SIZE = 3;
const MIN_PAGE_SIZE = 25;

/** Lists a humidor's records newest first. `loadMore` at least doubles the number that is loaded. */
export function usePagedHistory<Table extends HistoryTableName>(table: Table, humidorId: string) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useHistory(table, { humidorId, limit });
  const records = [...(query.data ?? [])].reverse();

  function loadMore() {
    if (records.length === limit) setLimit(limit + Math.max(limit, MIN_PAGE_SIZE));
  }

  return { query, records, loadMore };
}
