import { useCallback, useEffect, useState } from "react";

import type { HistoryQuery, HistoryTableName } from "@/services/database/repository";
import type { AppThunk } from "@/store/createStore";
import { loadHistory } from "@/store/history/thunks";
import { selectOverviews } from "@/store/humidors/selectors";

import { useAppDispatch, useAppSelector } from "./useStore";

export interface QueryResult<Data> {
  /** Undefined until the first result. An earlier result stays while the next one loads. */
  data?: Data;
  hasFailed: boolean;
  retryQuery: () => void;
}

/** Runs a read-only thunk, and again after each humidor write. Memoize `createQuery`. */
export function useQuery<Data>(createQuery: () => AppThunk<Data>): QueryResult<Data> {
  const dispatch = useAppDispatch();
  // Every humidor write replaces this array, so its identity serves as a revision.
  const revision = useAppSelector(selectOverviews);
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    dispatch(createQuery()).then(
      (data) => {
        if (isCurrent) setResult({ data, hasFailed: false });
      },
      (error) => {
        console.warn("Query failed", error);
        if (isCurrent) setResult({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createQuery, revision, attemptCount]);

  return { ...result, retryQuery: () => setAttemptCount(attemptCount + 1) };
}

export function useHistory<Table extends HistoryTableName>(
  table: Table,
  { humidorId, since, limit }: HistoryQuery,
) {
  return useQuery(
    useCallback(
      () => loadHistory(table, { humidorId, since, limit }),
      [table, humidorId, since, limit],
    ),
  );
}
