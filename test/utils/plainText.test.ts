import { TEST_LOCALE } from "@/test/support/createTestServices";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";
import { createFormatters } from "@/utils/localeFormatters";
import { formatCount, formatDuration, splitElapsedTime } from "@/utils/plainText";

const formatters = createFormatters(TEST_LOCALE, "C");

it.each([
  [0, "0 readings"],
  [1, "1 reading"],
])("formats the count %i as %j", (count, expected) => {
  expect(formatCount(count, "reading")).toBe(expected);
});

it.each([
  [0, "0:00"],
  [3599, "59:59"],
  [90_065, "25:01:05"],
])("formats %i seconds as %s", (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  [3599, { value: 59, unit: "min" }],
  [3600, { value: 1, unit: "hour" }],
  [172_800, { value: 2, unit: "days" }],
])("splits %i seconds into %j", (seconds, expected) => {
  expect(splitElapsedTime(seconds)).toEqual(expected);
});

it.each([
  [{ hours: -12 }, "Today, 0:00"],
  [{ hours: -13 }, "Yesterday"],
  [{ days: -3 }, "3 days ago"],
])("formats the age of a reading at %j as %j", (offset, expected) => {
  expect(formatters.formatAge(getTimestamp(offset), DEFAULT_NOW)).toBe(expected);
});

it("adds the year to a date in another year", () => {
  expect(formatters.formatDate(getTimestamp({ years: -1 }), DEFAULT_NOW)).toBe("Mar 10, 2026");
});

it.each([
  [-4.5, "−4.5 °C"],
  [-0.04, "0.0 °C"],
])("formats the temperature %d as %j", (tempC, expected) => {
  expect(formatters.formatTemperature(tempC)).toBe(expected);
});
