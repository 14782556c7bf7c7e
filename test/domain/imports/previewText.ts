import {
  getChosenInterpretation,
  getScanOptions,
  type ImportChoices,
  listQuestions,
  proposeChoices,
} from "@/domain/imports/choices";
import { inspectFile } from "@/domain/imports/inspectFile";
import { scanTable } from "@/domain/imports/scanTable";
import { DEFAULT_NOW } from "@/test/support/fakeClock";

function runToCompletion<Result>(generator: Generator<unknown, Result>): Result {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

/** Returns what the preview shows for `text`, after the user has given `answers`. */
export function previewText(text: string, answers: Partial<ImportChoices> = {}, now = DEFAULT_NOW) {
  const inspection = inspectFile("readings.csv", text);
  if ("error" in inspection) return inspection;
  const { table } = inspection;
  const choices = { ...proposeChoices(table), ...answers };
  const options = getScanOptions(choices);
  const scan = options ? runToCompletion(scanTable(table, options, now)) : undefined;
  return {
    table,
    choices,
    questions: listQuestions(table, choices, scan, { offset: 0 }),
    ...scan,
    ...(scan && getChosenInterpretation(scan, choices)),
  };
}

/** Returns `text` as the app receives it from a file saved in Windows-1252. */
export function decodeWindowsFile(text: string): string {
  return Buffer.from(text, "latin1").toString("utf8");
}
