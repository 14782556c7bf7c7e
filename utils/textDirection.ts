const RIGHT_TO_LEFT_LETTER = "[\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC]";
const RIGHT_TO_LEFT_RUN = new RegExp(
  `${RIGHT_TO_LEFT_LETTER}(?: ?(?:${RIGHT_TO_LEFT_LETTER}|\\d))*`,
  "g",
);
const LEFT_TO_RIGHT_MARK = "\u200E";

/** Keeps an Arabic or Hebrew name from reordering the English text and numbers around it. */
export function isolateRightToLeftRuns(text: string): string {
  return text.replace(RIGHT_TO_LEFT_RUN, `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`);
}
