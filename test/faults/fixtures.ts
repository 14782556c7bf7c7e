import { readFileSync } from "node:fs";
import { join } from "node:path";

/**
 * Both files hold the same records, as version 1 of the app wrote them. They stand for the data of
 * existing users, so they are never regenerated: a new format adds new files.
 */
const FIXTURE_DIRECTORY = join(__dirname, "../fixtures");

export const VERSION_1_DATABASE = readFileSync(join(FIXTURE_DIRECTORY, "database-v1.db"));
export const VERSION_1_EXPORT = readFileSync(join(FIXTURE_DIRECTORY, "export-v1.json"), "utf8");
