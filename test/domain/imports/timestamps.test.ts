import { DST_TRANSITIONS, getLocalTimestamp } from "../localTime";

import { previewText } from "./previewText";

function previewDates(dateCells: string[], answers = {}, now?: Date) {
  const rows = dateCells.map((cell) => `${cell};68`);
  return previewText(["Date;Humidity", ...rows].join("\n"), answers, now);
}

function listOrders(dateCells: string[]) {
  return previewDates(dateCells).interpretations.map(({ dateOrder }) => dateOrder);
}

describe("date spellings", () => {
  it.each([
    "2026-11-13",
    "2026/11/13",
    "2026. 11. 13.",
    "20261113",
    "2026年11月13日",
    "13/11/2026",
    "13.11.26",
    "11/13/26",
    "Fri 13/11/2026",
    "13-Nov-26",
    "13th NOVEMBER 2026",
    "Friday, November 13, 2026",
    "13 de noviembre de 2026",
    "46339",
  ])("reads %p as noon on 13 November 2026", (cell) => {
    expect(previewDates([cell]).days[0].takenAt).toBe(getLocalTimestamp("2026-11-13"));
  });

  it.each([
    ["2026-11-13T18:30", "18:30"],
    ["2026-11-13 8:05:09", "08:05:09"],
    ["11/13/2026 6:30\u202FPM", "18:30"],
    ["11/13/2026, 12:30 a.m.", "00:30"],
    ["11/13/2026 12:30 pm", "12:30"],
    ["11/13/2026 6pm", "18:00"],
    ["Nov 13, 2026 at 6:30 PM", "18:30"],
    ["13.11.2026 18.30", "18:30"],
    ["2026-11-13 18:30 CET", "18:30"],
    ["46339.7708333333", "18:30"],
  ])("reads %p as the local time %s", (cell, time) => {
    expect(previewDates([cell]).days[0].takenAt).toBe(getLocalTimestamp("2026-11-13", time));
  });

  it.each([
    "2026-11-13T23:30:00.000Z",
    "2026-11-14T00:30:00+01:00",
    "2026-11-13 18:30:00 -0500",
    "13/11/2026 23:30 UTC",
    "1794612600",
    "1794612600000",
  ])("reads %p as an instant", (cell) => {
    expect(previewDates([cell]).days[0].takenAt).toBe("2026-11-13T23:30:00.000Z");
  });

  it("applies a time zone that the header names", () => {
    const { days } = previewText("Time (GMT-05:00),RH\n2026-11-13 18:30,68");

    expect(days[0].takenAt).toBe("2026-11-13T23:30:00.000Z");
  });

  it.each(["2026-11-13", "2026-11-13 00:00:00"])("combines %p with a time column", (cell) => {
    const { days } = previewText(`Date,Time,RH\n${cell},18:30,68`);

    expect(days[0].takenAt).toBe(getLocalTimestamp("2026-11-13", "18:30"));
  });

  it.each(DST_TRANSITIONS)("keeps the clock time on $day ($zone)", ({ day }) => {
    const { days } = previewDates([`${day} 00:10`, `${day} 23:50`], {}, new Date(2028, 0));

    expect(days.map(({ takenAt }) => takenAt)).toEqual([getLocalTimestamp(day, "23:50")]);
  });

  it("uses the current time for today's date before noon", () => {
    const now = new Date(2027, 2, 10, 8, 15);

    expect(previewDates(["2027-03-10"], {}, now).days[0].takenAt).toBe(now.toISOString());
  });
});

describe("date order", () => {
  it.each([
    [["01/02/2026", "02/02/2026", "13/02/2026"], ["dayFirst"]],
    [["02/01/26", "02/02/26", "02/13/26"], ["monthFirst"]],
    [["12/02/26", "13/02/26", "31/02/26"], ["dayFirst"]],
    [["03/04/2027", "03/05/2027"], ["monthFirst"]],
  ])("detects the order of %j as %j", (dateCells, expected) => {
    expect(listOrders(dateCells)).toEqual(expected);
  });

  it.each([
    ["1/5/2026 1/6/2026", "dayFirst monthFirst"],
    ["13/01/2026 01/14/2026 01/15/2026", "dayFirst monthFirst"],
    ["26-11-13 26-11-14", "dayFirst yearFirst"],
    ["26-11-13", "dayFirst yearFirst"],
  ])("reports %s as ambiguous between %s", (dateCells, expected) => {
    expect(listOrders(dateCells.split(" "))).toEqual(expected.split(" "));
  });

  it("has no days while the order is ambiguous", () => {
    const preview = previewDates(["1/5/2026"]);

    expect(preview.questions).toEqual(["dateOrder"]);
    expect(preview.days).toBeUndefined();
  });

  it.each([
    ["dayFirst", "2026-05-01"],
    ["monthFirst", "2026-01-05"],
  ])("reads 1/5/2026 in the chosen order %s", (dateOrder, date) => {
    expect(previewDates(["1/5/2026"], { dateOrder }).days[0].takenAt).toBe(getLocalTimestamp(date));
  });

  it("needs no choice when both orders give the same days", () => {
    expect(previewDates(["05/05/2026"]).questions).toEqual([]);
  });

  it("takes the order from the last row of a long file", () => {
    expect(listOrders([...Array(3000).fill("02/01/2026"), "02/13/2026"])).toEqual(["monthFirst"]);
  });
});
