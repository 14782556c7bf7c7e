import { TEST_LOCALE } from "@/test/support/createTestServices";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";
import { createFormatters } from "@/utils/localeFormatters";

const germanFormatters = createFormatters(
  { ...TEST_LOCALE, decimalSeparator: ",", digitGroupingSeparator: "." },
  "C",
);

it("writes a temperature with the region's decimal separator", () => {
  expect(germanFormatters.formatTemperature(20.5)).toBe("20,5 °C");
});

it("groups a count with the region's separator", () => {
  expect(germanFormatters.formatLargeCount(1200, "reading")).toBe("1.200 readings");
});

it.each([
  [0, "since earlier today"],
  [1, "since yesterday"],
  [6, "since Thursday"],
  [7, "since Mar 3"],
])("describes a start %i days ago as %j", (days, expected) => {
  expect(germanFormatters.formatSince(getTimestamp({ days: -days }), DEFAULT_NOW)).toBe(expected);
});
