import { proposeMapping } from "./columnMapping";
import { detectTable, type Table } from "./table";

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|f?ods|numbers)$/i;

export type FileError = "tooLarge" | "empty" | "workbook" | "binary" | "noDates" | "noHumidity";

export type Inspection = { fileName: string; table: Table } | { error: FileError };

function diagnoseMissingTable(name: string, text: string): FileError {
  if (!/\S/.test(text)) return "empty";
  if (WORKBOOK_NAME_PATTERN.test(name)) return "workbook";
  return text.includes("\0") ? "binary" : "noDates";
}

/** Returns the table in a file, or the reason why no choice of columns could import it. */
export function inspectFile(name: string, text: string): Inspection {
  const table = detectTable(text);
  if (!table) return { error: diagnoseMissingTable(name, text) };
  return proposeMapping(table).humidity === null
    ? { error: "noHumidity" }
    : { fileName: name, table };
}
