import { startTransition, useEffect, useEffectEvent, useState } from "react";

import type { HistoryQuery, HistoryTableName } from "@/services/database/repository";
import type { AppThunk } from "@/store/createStore";
import { loadHistory } from "@/store/history/thunks";
import { selectOverview, selectOverviews } from "@/store/humidors/selectors";

import { useAppDispatch, useAppSelector } from "./useStore";

export interface QueryResult<Data> {
  /** Undefined until the first result. An earlier result stays while the next one loads. */
  data?: Data;
  hasFailed: boolean;
  retryQuery: () => void;
}

/** The parameters of a query. Without `humidorId`, it depends on every humidor. */
interface QueryKey {
  humidorId?: string;
  [parameter: string]: string | number | undefined;
}

/** Runs a read-only thunk, and again when `key` changes or its humidor is written. */
export function useQuery<Data>(
  key: QueryKey,
  createQuery: () => AppThunk<Data>,
): QueryResult<Data> {
  const dispatch = useAppDispatch();
  // A write replaces its humidor's overview, so that object's identity serves as a revision.
  const revision = useAppSelector((state) =>
    key.humidorId ? selectOverview(state, key.humidorId) : selectOverviews(state),
  );
  const serializedKey = JSON.stringify(key);
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const runQuery = useEffectEvent(() => dispatch(createQuery()));

  useEffect(() => {
    let isCurrent = true;
    runQuery().then(
      (data) => {
        if (isCurrent) startTransition(() => setResult({ data, hasFailed: false }));
      },
      (error) => {
        console.warn(`Query failed: key=${serializedKey}`, error);
        if (isCurrent) setResult({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [serializedKey, revision, attemptCount]);

  return { ...result, retryQuery: () => setAttemptCount(attemptCount + 1) };
}

export function useHistory<Table extends HistoryTableName>(table: Table, query: HistoryQuery) {
  return useQuery({ table, ...query }, () => loadHistory(table, query));
}
