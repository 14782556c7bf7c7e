import type { Repository } from "@/services/database/repository";

function rejectOperation(fault: string): Promise<never> {
  return Promise.reject(new Error(`Simulated failure: fault=${fault}`));
}

/** "write" fails every transaction. "database" fails the first query, so "Try again" succeeds. */
export function injectFault(repository: Repository, fault: string | null): Repository {
  if (fault === "write") return { ...repository, runTransaction: () => rejectOperation(fault) };
  if (fault !== "database") return repository;

  let queryCount = 0;
  return {
    ...repository,
    runQuery(query) {
      queryCount += 1;
      return queryCount === 1 ? rejectOperation(fault) : repository.runQuery(query);
    },
  };
}
