import { selectRefillsBeforeLeaving } from "@/store/guidance/selectors";
import { addReading } from "@/store/readings/thunks";
import { updateSeasoning } from "@/store/seasoning/thunks";
import {
  buildDailyReadings,
  buildHumidor,
  buildReading,
  buildTask,
  HUMIDOR_ID,
} from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";
import { buildReadingInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

it.each([
  ["due today after it was unneeded", 76, "2027-03-10"],
  ["still overdue otherwise", 66, "2027-03-04"],
])("leaves the refill %s", async (_description, previousRh, expectedDate) => {
  const app = await startStore({
    humidors: [buildHumidor()],
    readings: [buildReading({ correctedRh: previousRh, takenAt: getTimestamp({ days: -9 }) })],
    reminderTasks: [buildTask({ kind: "humidifier", createdAt: getTimestamp({ days: -20 }) })],
  });

  await app.dispatchThunk(addReading(HUMIDOR_ID, buildReadingInput({ rawRh: 66 })));

  expect(app.getTask("humidifier").nextDueDate).toBe(expectedDate);
});

it("lists a dry humidor before leaving, although its refill is not due", async () => {
  const app = await startStore({
    humidors: [buildHumidor()],
    readings: buildDailyReadings([69, 66, 62]),
  });

  expect(selectRefillsBeforeLeaving(app.getState(), "2027-03-17", DEFAULT_NOW)).toEqual([
    app.getTask("humidifier"),
  ]);
});

it("postpones the reading task until a seasoning with packs has ended", async () => {
  const app = await startStore({ humidors: [buildHumidor()], reminderTasks: [buildTask()] });

  await app.dispatchThunk(updateSeasoning(HUMIDOR_ID, "startWithPacks"));

  expect(app.getTask("reading").nextDueDate).toBe("2027-03-25");
});
