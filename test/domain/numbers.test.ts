import { formatNumber, parseDecimal, toggleSign } from "@/domain/numbers";

describe("parseDecimal", () => {
  it.each([
    ["66", 66],
    ["20.5", 20.5],
    ["20,5", 20.5],
    ["  66 ", 66],
    ["66%", 66],
    ["66\u00A0%", 66],
    ["-3", -3],
    ["−3,5", -3.5],
    ["66.", 66],
    [",5", 0.5],
    ["066", 66],
    ["−0", 0],
    ["٦٨", 68],
    ["۶۸", 68],
    ["६८", 68],
    ["৬৮", 68],
    ["６８", 68],
    ["68٫5", 68.5],
    ["٢٠٫٩٪", 20.9],
    ["－３．５", -3.5],
    ["\u200E−۳", -3],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each([
    "",
    " ",
    "6 6",
    "66a",
    "6²",
    "68½",
    "١٬٠٠٠",
    "1e2",
    "0x10",
    "Infinity",
    "1.2.3",
    "1,2.3",
    "--3",
    "−",
    ".",
    "%",
  ])("returns null for %j", (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe("formatNumber", () => {
  it.each([
    [-5, undefined, "−5"],
    [18, 1, "18.0"],
    [20.46, 1, "20.5"],
    [-0.04, 1, "0.0"],
  ])("formats %d with decimalCount=%s as %s", (value, decimalCount, expected) => {
    expect(formatNumber(value, decimalCount)).toBe(expected);
  });
});

describe("toggleSign", () => {
  it.each([
    ["3,5", "−3,5"],
    ["−3,5", "3,5"],
    [" -3", "3"],
    ["", "−"],
  ])("turns %j into %j", (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});
