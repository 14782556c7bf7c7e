/**
 * The days around each clock change of 2027 in the zones of `npm run test:timezones`. New York
 * changes by an hour and Lord Howe by 30 minutes. In any other zone they are ordinary days.
 */
export const DST_TRANSITIONS = [
  { zone: "New York", dayBefore: "2027-03-13", day: "2027-03-14", dayAfter: "2027-03-15" },
  { zone: "New York", dayBefore: "2027-11-06", day: "2027-11-07", dayAfter: "2027-11-08" },
  { zone: "Lord Howe", dayBefore: "2027-04-03", day: "2027-04-04", dayAfter: "2027-04-05" },
  { zone: "Lord Howe", dayBefore: "2027-10-02", day: "2027-10-03", dayAfter: "2027-10-04" },
];

export function getLocalTimestamp(date, timeOfDay = "12:00") {
  return new Date(`${date}T${timeOfDay}`).toISOString();
}
