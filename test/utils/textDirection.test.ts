import { isolateRightToLeftRuns } from "@/utils/textDirection";

it.each([
  ["مكتب · 4 days overdue", "\u200Eمكتب\u200E · 4 days overdue"],
  ["Saved for ארון 2", "Saved for \u200Eארון 2\u200E"],
  ["Büro · 4 days overdue", "Büro · 4 days overdue"],
])("marks each right-to-left run of %j", (text, expected) => {
  expect(isolateRightToLeftRuns(text)).toBe(expected);
});
