const DECIMAL_PATTERN = /^\s*-?(\d+(\.\d*)?|\.\d+)\s*(%\s*)?$/;

/** The code point of each script's zero. Its other nine digits follow it. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  fullWidth: 0xff10,
});

const ASCII_SYMBOLS: Record<string, string> = {
  ",": ".",
  "\u066B": ".", // Arabic decimal separator
  "\u060C": ".", // Arabic comma
  "，": ".",
  "．": ".",
  "−": "-",
  "－": "-",
  "\u066A": "%", // Arabic percent sign
  "％": "%",
  "\u061C": "", // Arabic letter mark
  "\u200E": "", // Left-to-right mark
  "\u200F": "", // Right-to-left mark
};

function convertToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? (ASCII_SYMBOLS[character] ?? character) : String(codePoint - zero);
}

function parseAsciiDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? normalizeZero(Number.parseFloat(text)) : null;
}

/** Parses a number as any region's keypad types it. Returns null for an empty or malformed `text`. */
export function parseDecimal(text: string): number | null {
  return parseAsciiDecimal(text) ?? parseAsciiDecimal(text.replace(/\W/g, convertToAscii));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return normalizeZero(Math.round(value * factor) / factor);
}

/** Formats `value` with a typographic minus sign. Without `decimalCount` nothing is rounded. */
export function formatNumber(value: number, decimalCount?: number): string {
  const text =
    decimalCount === undefined
      ? String(value)
      : roundToDecimals(value, decimalCount).toFixed(decimalCount);
  return text.replace("-", "−");
}

/** Adds a leading minus sign to a typed number, or removes the one it has. */
export function toggleSign(text: string): string {
  const trimmed = text.trim();
  return /^[-−]/.test(trimmed) ? trimmed.slice(1) : `−${trimmed}`;
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Replaces −0 with 0. */
function normalizeZero(value: number): number {
  return value === 0 ? 0 : value;
}
