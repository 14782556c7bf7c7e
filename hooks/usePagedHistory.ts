import { useMemo, useState } from "react";

import type { HistoryTableName } from "@/services/database/repository";

import { useHistory } from "./useQuery";

const FIRST_PAGE_SIZE = 30;

/** Lists a humidor's records newest first. `loadMore` doubles the number that is loaded. */
export function usePagedHistory<Table extends HistoryTableName>(table: Table, humidorId: string) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useHistory(table, { humidorId, limit });
  const records = useMemo(() => [...(query.data ?? [])].reverse(), [query.data]);

  function loadMore() {
    if (records.length === limit) setLimit(2 * limit);
  }

  return { query, records, loadMore };
}
