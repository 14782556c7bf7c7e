import { readFileSync } from "node:fs";
import { join } from "node:path";

/**
 * The database and the export of a version hold the same records, as that version wrote them. They
 * represent the data of existing users, so they are never regenerated: a new format adds new files.
 */
const FIXTURE_DIRECTORY = join(__dirname, "../fixtures");

export const VERSION_1_DATABASE = readFileSync(join(FIXTURE_DIRECTORY, "database-v1.db"));
export const VERSION_1_EXPORT = readFileSync(join(FIXTURE_DIRECTORY, "export-v1.json"), "utf8");
export const VERSION_2_DATABASE = readFileSync(join(FIXTURE_DIRECTORY, "database-v2.db"));
export const VERSION_2_EXPORT = readFileSync(join(FIXTURE_DIRECTORY, "export-v2.json"), "utf8");
