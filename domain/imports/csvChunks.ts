import { parse } from "papaparse";

export const DELIMITERS = [",", ";", "\t", "|"] as const;
export type Delimiter = (typeof DELIMITERS)[number];

/** In characters. Bounds both the rows in memory and the time between two progress reports. */
const CHUNK_LENGTH = 32 * 1024;
/** A quote that is not closed within this many characters counts as unclosed. */
const MAX_QUOTED_LENGTH = 2000;

interface Chunk {
  rows: string[][];
  /** The number of characters consumed, including the last line break. */
  length: number;
}

function parseCsv(text: string, delimiter: Delimiter): { rows: string[][]; hasErrors: boolean } {
  const rows: string[][] = [];
  let hasErrors = false;
  parse<string[]>(text.includes("\r") ? text.replace(/\r\n?/g, "\n") : text, {
    delimiter,
    newline: "\n",
    // The fast mode uses `String.split`, which measures slower than the regular parser.
    fastMode: false,
    step({ data, errors }) {
      rows.push(data);
      hasErrors ||= errors.length > 0;
    },
  });
  // papaparse's closures can outlive the call until a major garbage collection. `splice` empties
  // the array that they reference, so that the rows are collected sooner.
  return { rows: rows.splice(0), hasErrors };
}

/** Parses each record separately, so that an unclosed quote cannot consume the lines after it. */
function parseRecords(text: string, delimiter: Delimiter): Chunk {
  const quotedCell = `(?:^|[${delimiter}])"(?:[^"]|""){0,${MAX_QUOTED_LENGTH}}"(?=[${delimiter}]|$)`;
  const recordPattern = new RegExp(`((?:${quotedCell}|[^\\r\\n])*)(?:\\r\\n?|\\n)?`, "gm");
  const chunk: Chunk = { rows: [], length: 0 };
  for (const [match, record = ""] of text.matchAll(recordPattern)) {
    chunk.rows.push(parseCsv(record, delimiter).rows[0] ?? []);
    chunk.length += match.length;
    if (chunk.length >= CHUNK_LENGTH) break;
  }
  return chunk;
}

/** Parses `text` up to the first line break after `CHUNK_LENGTH`. */
function parseFirstChunk(text: string, delimiter: Delimiter): Chunk {
  const lineBreak = /\r\n?|\n/.exec(text.slice(CHUNK_LENGTH));
  const length = lineBreak ? CHUNK_LENGTH + lineBreak.index + lineBreak[0].length : text.length;
  const { rows, hasErrors } = parseCsv(text.slice(0, length), delimiter);
  if (hasErrors) return parseRecords(text, delimiter);
  // papaparse returns an empty row after the final line break.
  if (lineBreak) rows.pop();
  return { rows, length };
}

/** Yields every row of `text`, empty ones too, with the `fraction` of `text` parsed so far. */
export function* parseChunks(text: string, delimiter: Delimiter) {
  let offset = 0;
  while (offset < text.length) {
    const chunk = parseFirstChunk(text.slice(offset, offset + 2 * CHUNK_LENGTH), delimiter);
    offset += chunk.length;
    yield { rows: chunk.rows, fraction: offset / text.length };
  }
}
