import { CARD_GRADIENTS, darkPalette, lightPalette, TONES } from "@/styles/palettes";

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function calculateLuminance(color) {
  if (!/^#[\dA-F]{6}$/i.test(color)) throw new Error(`Expected #RRGGBB: color=${color}`);
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ["text", "background"],
  ["text", "surface"],
  ["onFilled", "text"],
  ["onDark", "drawer"],
  ["onLight", "onDark"],
  ...Object.values(TONES).flatMap(({ color, container }) => [
    [color, container],
    [color, "surface"],
    [color, "background"],
    ["text", container],
    ["primary", container],
    ["onFilled", color],
  ]),
];

it.each([
  ["#000000", 21],
  ["#767676", 4.54],
])("calculates the contrast of %s on white as %d", (color, expected) => {
  expect(calculateContrast(color, "#FFFFFF")).toBeCloseTo(expected);
});

it.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])("has no text pair below 4.5:1 in the %s theme", (_name, palette) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) =>
      calculateContrast(palette[text], palette[background]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

it.each(Object.values(CARD_GRADIENTS).flat())("keeps card text readable on %s", (woodColor) => {
  expect(calculateContrast(lightPalette.onDark, woodColor)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});
