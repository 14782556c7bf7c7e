import { createSqliteRepository } from "@/services/database/sqliteRepository";
import { createInMemoryRepository } from "@/test/support/inMemoryRepository";
import { createSqlJsDatabase } from "@/test/support/sqlJsConnection";

export async function openSqliteRepository(fileBytes?: Uint8Array) {
  const database = await createSqlJsDatabase(fileBytes);
  return { database, repository: createSqliteRepository(database.openConnection) };
}

/** The implementations that every test under contract/ runs on. */
export const REPOSITORIES = [
  { name: "SQLite", createRepository: async () => (await openSqliteRepository()).repository },
  { name: "in-memory", createRepository: async () => createInMemoryRepository() },
];

export function saveRecords(repository, table, records) {
  return repository.runTransaction((transaction) => transaction.saveRecords(table, records));
}

export function deleteRecord(repository, table, key) {
  return repository.runTransaction((transaction) => transaction.deleteRecord(table, key));
}

export function listRecords(repository, table) {
  return repository.runQuery((reader) => reader.listRecords(table));
}
