import { ARTICLES } from "@/content/advice/articles";
import { ADVICE_ENTRIES } from "@/content/adviceEntries";
import { searchAdvice } from "@/content/adviceSearch";
import { FIRST_AID_GUIDES, READING_PROBLEMS } from "@/content/firstAid";
import { parseAdviceLink } from "@/domain/advice/links";
import { SALT_TEST_HOURS, SALT_TEST_REFERENCE_RH } from "@/domain/calibration";
import { DEFAULT_MAX_TEMP_C } from "@/domain/equipment";
import { REFILL_EFFECT_DAYS } from "@/domain/guidance/context";
import { MOULD_RISK_RH } from "@/domain/guidance/detectors/excess";
import { HUMIDIFIER_TYPES } from "@/domain/records";
import { PACK_SEASONING_DAYS } from "@/domain/seasoning/packs";
import { SOAK_ALARM_MINUTES, SOAK_WARNING_MINUTES } from "@/domain/soak";

const WORD_COUNT_LIMITS = { qa: { min: 50, max: 110 }, article: { min: 400, max: 600 } };
const TEMPERATURE_PAIR = /(−?\d+)\s°C \((\d+)\s°F\)/g;
const LINK_TARGET = /(?<=\]\().+?(?=\))/g;

const FIRST_AID_STEPS = FIRST_AID_GUIDES.flatMap(({ today, afterwards }) => [
  ...today,
  ...afterwards,
]);
const FULL_TEXT = [...ADVICE_ENTRIES, ...FIRST_AID_STEPS].map(({ body }) => body).join("\n");

function findEntry(entryId: string) {
  return ADVICE_ENTRIES.find(({ id }) => id === entryId);
}

function isBrokenLink(href: string): boolean {
  const link = parseAdviceLink(href);
  return !link || (link.kind === "entry" && !findEntry(link.entryId));
}

function countWords(markdown: string): number {
  return markdown
    .replace(/^(##|-|\d+\.) /gm, "")
    .trim()
    .split(/\s+/).length;
}

describe("ADVICE_ENTRIES", () => {
  it.each([
    [18, "qa"],
    [4, "article"],
  ])("has %i entries of kind %s", (expectedCount, kind) => {
    expect(ADVICE_ENTRIES.filter((entry) => entry.kind === kind)).toHaveLength(expectedCount);
  });

  it.each(["id", "title", "body"] as const)("has no duplicate %s", (field) => {
    expect(new Set(ADVICE_ENTRIES.map((entry) => entry[field])).size).toBe(ADVICE_ENTRIES.length);
  });

  it("converts every °C value to the nearest °F", () => {
    const pairs = [...FULL_TEXT.matchAll(TEMPERATURE_PAIR)];
    const expected = pairs.map(([, celsius]) =>
      Math.round(Number(celsius.replace("−", "-")) * 1.8 + 32),
    );

    expect(pairs.map(([, , fahrenheit]) => fahrenheit)).toEqual(expected.map(String));
  });

  it("gives every temperature in both °C and °F", () => {
    expect(FULL_TEXT.replace(TEMPERATURE_PAIR, "")).not.toContain("°");
  });

  it("links only to screens and entries of the app", () => {
    expect(FULL_TEXT.match(LINK_TARGET)?.filter(isBrokenLink)).toEqual([]);
  });

  it.each([
    ["refilling", `${SOAK_WARNING_MINUTES} to ${SOAK_ALARM_MINUTES} minutes`],
    ["salt-test", `${SALT_TEST_REFERENCE_RH}% humidity`],
    ["refilling", `Give a refill ${REFILL_EFFECT_DAYS} days`],
    ["too-humid", `Above about ${MOULD_RISK_RH}%`],
    ["seasoning", `closed for ${PACK_SEASONING_DAYS} days`],
    ["salt-test", `${SALT_TEST_HOURS} hours`],
    ["temperature", `From about ${DEFAULT_MAX_TEMP_C}`],
  ])("states the domain constant in %s as %j", (entryId, expectedText) => {
    expect(findEntry(entryId)?.body).toContain(expectedText);
  });

  it.each(["too-dry", "too-humid", "humidity-too-low", "humidity-too-high"])(
    "has an instruction for every humidifier type in %s",
    (entryId) => {
      const labels = findEntry(entryId)?.body.match(
        /soaked humidifier(?=[:,])|(two-way packs|beads or gel|electronic unit):/gi,
      );

      expect(labels).toHaveLength(HUMIDIFIER_TYPES.length);
    },
  );

  it.each(ARTICLES)("starts the article $id with today's steps", ({ body }) => {
    expect(body).toMatch(/^## What to do today\n/);
  });
});

describe("first aid", () => {
  it("links only to screens and entries of the app", () => {
    const hrefs = [...FIRST_AID_STEPS, ...READING_PROBLEMS].flatMap(({ href }) => href ?? []);

    expect(hrefs.filter(isBrokenLink)).toEqual([]);
  });
});

describe.each(ADVICE_ENTRIES)("advice entry $id", ({ id, kind, title, body }) => {
  const { min, max } = WORD_COUNT_LIMITS[kind];

  it(`has ${min} to ${max} words`, () => {
    expect(countWords(body)).toBeGreaterThanOrEqual(min);
    expect(countWords(body)).toBeLessThanOrEqual(max);
  });

  it("has no URL or image", () => {
    expect(body).not.toMatch(/!\[|https?:|www\./);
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

  it("ranks first in a search for its title", () => {
    expect(searchAdvice(title)[0]?.document.id).toBe(id);
  });
});
