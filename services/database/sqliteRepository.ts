import pLimit from "p-limit";

import {
  prepareConnection,
  runInTransaction,
  type SqlConnection,
  TRUNCATE_LOG,
} from "./connection";
import type { Repository } from "./repository";
import { createReader, createTransaction } from "./statements";

/**
 * Uses one connection and one queue. In expo-sqlite a second connection has foreign keys off, and
 * overlapping transactions on one connection roll each other back.
 */
export function createSqliteRepository(openConnection: () => Promise<SqlConnection>): Repository {
  const runExclusively = pLimit(1);
  let preparedConnection: SqlConnection | null = null;

  async function openPreparedConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    try {
      await prepareConnection(connection);
      return connection;
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  }

  async function closeConnection(): Promise<void> {
    const connection = preparedConnection;
    preparedConnection = null;
    await connection?.closeAsync();
  }

  function enqueueOperation<Result>(operation: (connection: SqlConnection) => Promise<Result>) {
    return runExclusively(async () => {
      preparedConnection ??= await openPreparedConnection();
      const connection = preparedConnection;
      try {
        return await operation(connection);
      } catch (error) {
        // A failed ROLLBACK leaves the transaction open. Closing the connection discards it.
        if (await connection.isInTransactionAsync()) await closeConnection();
        throw error;
      }
    });
  }

  return {
    runQuery: (query) => enqueueOperation((connection) => query(createReader(connection))),

    runTransaction: (operation) =>
      enqueueOperation((connection) =>
        runInTransaction(connection, () => operation(createTransaction(connection))),
      ),

    runWhileClosed: (operation) =>
      runExclusively(async () => {
        await closeConnection();
        await operation();
      }),

    purgeDeletedContent: () =>
      enqueueOperation((connection) => connection.execAsync(`VACUUM; ${TRUNCATE_LOG}`)),
  };
}
