import { getShiftDays } from "@/domain/reminders/staggering";
import { startSaltTest } from "@/store/calibration/thunks";
import { dismissSetup } from "@/store/humidors/thunks";
import { setAbsence } from "@/store/tasks/scheduleThunks";
import { selectScheduledTasks } from "@/store/tasks/selectors";
import { completeTask, updateTask } from "@/store/tasks/thunks";
import { buildHumidor, buildSeasoning, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { startStore } from "@/test/support/startStore";
import { resetTimeZone, setTimeZone } from "@/test/support/timeZone";

import { collectDeliveries, enterForeground } from "./reminderHelpers";

let app;

const listDueDates = () => selectScheduledTasks(app.getState()).map((task) => task.nextDueDate);

describe("an absence from 10 March, at noon, until 28 March", () => {
  const UNTIL_RETURN = { days: 17, hours: 12 };

  beforeEach(async () => {
    app = await startStore({
      humidors: [buildHumidor()],
      seasonings: [buildSeasoning({ state: "active", currentStep: 2, reminderTime: "09:00" })],
      reminderTasks: [
        buildTask({ kind: "reading", nextDueDate: "2027-03-08" }),
        buildTask({ kind: "humidifier", nextDueDate: "2027-03-20" }),
        buildTask({ kind: "cleaning", nextDueDate: "2027-04-15" }),
      ],
    });
    await app.dispatchThunk(setAbsence("2027-03-28"));
  });

  it("makes no task due before the day of return", () => {
    expect(listDueDates()).toEqual(["2027-03-28", "2027-03-29", "2027-04-15"]);
  });

  it("has no notification", () => {
    expect(collectDeliveries(app, UNTIL_RETURN)).toEqual([]);
  });

  it("keeps the alerts of a timer", async () => {
    await app.dispatchThunk(startSaltTest(HUMIDOR_ID));

    expect(collectDeliveries(app, UNTIL_RETURN)).toMatchObject([
      { title: "Your salt test is ready" },
    ]);
  });

  it("applies to a task that is enabled during it", async () => {
    await app.dispatchThunk(
      updateTask(app.getTask("hygrometerCheck"), { enabled: true, intervalDays: 1 }),
    );

    expect(app.getTask("hygrometerCheck").nextDueDate).toBe("2027-03-30");
  });

  it("restores the dates, with none overdue, when it ends on 15 March", async () => {
    app.clock.advanceTime({ days: 5 });

    await app.dispatchThunk(setAbsence("2027-03-15"));

    expect(listDueDates()).toEqual(["2027-03-15", "2027-03-20", "2027-04-15"]);
  });
});

describe.each(["America/Los_Angeles", "Asia/Tokyo"])("travel from Berlin to %s", (timeZone) => {
  // The first completion falls on the day before in Los Angeles, the second on the day after in Tokyo.
  beforeEach(async () => {
    setTimeZone("Europe/Berlin");
    app = await startStore({ humidors: [buildHumidor()] });
    for (const [kind, time] of [
      ["reading", "2027-04-01T08:00"],
      ["humidifier", "2027-04-01T20:00"],
    ]) {
      app.clock.setNow(new Date(time));
      await app.dispatchThunk(updateTask(app.getTask(kind), { enabled: true }));
      await app.dispatchThunk(completeTask(app.getTask(kind)));
    }
  });

  afterEach(resetTimeZone);

  async function writeAfterTravel() {
    setTimeZone(timeZone);
    await app.dispatchThunk(dismissSetup(HUMIDOR_ID));
  }

  it("keeps every due date", async () => {
    await writeAfterTravel();

    expect(listDueDates()).toEqual(["2027-04-08", "2027-04-15"]);
  });

  it("reports no task as moved", async () => {
    await writeAfterTravel();

    expect(selectScheduledTasks(app.getState()).map((task) => getShiftDays(task, null))).toEqual([
      0, 0,
    ]);
  });

  it("reminds at 18:00 local time", async () => {
    await writeAfterTravel();

    const [{ fireAt }] = app.notifications.getScheduled();
    expect(new Date(fireAt).toLocaleString("sv", { timeZone })).toBe("2027-04-08 18:00:00");
  });

  it.each([12, 19])("at %i:00 on a due date delivers its reminder once", async (hours) => {
    app.clock.setNow(new Date("2027-04-08T00:00"));
    const beforeTravel = collectDeliveries(app, { hours });
    setTimeZone(timeZone);

    await enterForeground(app);

    expect([...beforeTravel, ...collectDeliveries(app, { days: 1 })]).toMatchObject([
      { title: "Take a reading" },
    ]);
  });
});
