import type { AppData } from "@/domain/records";
import type { Repository } from "@/services/database/repository";
import { replaceAppData } from "@/store/data/operations";

import { buildAppData, type PartialAppData } from "./builders";

/** Replaces the content of `repository` with `buildAppData(partial)`, and resolves to that data. */
export async function seedRepository(
  repository: Repository,
  partial: PartialAppData,
): Promise<AppData> {
  const data = buildAppData(partial);
  await repository.runTransaction((transaction) => replaceAppData(transaction, data));
  return data;
}
