import { ADVICE_ENTRIES } from "@/content/adviceEntries";
import { searchAdvice } from "@/domain/advice/search";

const WORD_COUNT_LIMITS = { qa: { min: 50, max: 110 }, article: { min: 600, max: 780 } };
const TEMPERATURE_PAIR = /(\d+)\s°C \((\d+)\s°F\)/g;

function countWords(markdown: string): number {
  return markdown
    .replace(/^(##|-|\d+\.) /gm, "")
    .trim()
    .split(/\s+/).length;
}

describe("ADVICE_ENTRIES", () => {
  it.each([
    [8, "qa"],
    [4, "article"],
  ])("has %i entries of kind %s", (expectedCount, kind) => {
    expect(ADVICE_ENTRIES.filter((entry) => entry.kind === kind)).toHaveLength(expectedCount);
  });

  it.each(["id", "title", "body"] as const)("has no duplicate %s", (field) => {
    expect(new Set(ADVICE_ENTRIES.map((entry) => entry[field])).size).toBe(ADVICE_ENTRIES.length);
  });

  it("converts every °C value to the nearest °F", () => {
    const pairs = ADVICE_ENTRIES.flatMap(({ body }) => [...body.matchAll(TEMPERATURE_PAIR)]);
    const expected = pairs.map(([, celsius]) => Math.round(Number(celsius) * 1.8 + 32));

    expect(pairs.map(([, , fahrenheit]) => Number(fahrenheit))).toEqual(expected);
  });
});

describe.each(ADVICE_ENTRIES)("advice entry $id", ({ id, kind, title, body }) => {
  const { min, max } = WORD_COUNT_LIMITS[kind];

  it(`has ${min} to ${max} words`, () => {
    expect(countWords(body)).toBeGreaterThanOrEqual(min);
    expect(countWords(body)).toBeLessThanOrEqual(max);
  });

  it("has no link or image", () => {
    expect(body).not.toMatch(/[[\]]|https?:|www\./);
  });

  it("has no table, code, block quote or HTML", () => {
    expect(body).not.toMatch(/[|`<>]/);
  });

  it("has only level-2 headings", () => {
    expect(body).not.toMatch(/^(#|#{3,}) /m);
  });

  it("has no nested list", () => {
    expect(body).not.toMatch(/^ +(-|\d+\.) /m);
  });

  it("gives every temperature in both °C and °F", () => {
    expect(body.replace(TEMPERATURE_PAIR, "")).not.toContain("°");
  });

  it("ranks first in a search for its title", () => {
    expect(searchAdvice(ADVICE_ENTRIES, title)[0]?.entry.id).toBe(id);
  });
});
