interface JsonLimits {
  maxDepth: number;
  maxValueCount: number;
}

/**
 * Returns the first of `limits` that `text` exceeds, in constant memory. `JSON.parse` has no limits,
 * and allocates about 50 bytes for each byte of a text that consists of brackets.
 */
export function findExceededJsonLimit(text: string, limits: JsonLimits): keyof JsonLimits | null {
  let depth = 0;
  let valueCount = 0;
  let isInString = false;

  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      if (character === "\\") index += 1;
    } else if (character === "]" || character === "}") {
      depth -= 1;
    } else if (character === "[" || character === "{" || character === ",") {
      if (character !== ",") depth += 1;
      valueCount += 1;
      if (depth > limits.maxDepth) return "maxDepth";
      if (valueCount > limits.maxValueCount) return "maxValueCount";
    }
  }
  return null;
}
