import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildHumidor, buildTask } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  advanceTimers,
  getButton,
  pressButton,
  queryButton,
  saveReading,
} from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];

function buildDueTask(kind, overdueDays = 0) {
  return buildTask({ kind, intervalDays: 7, lastDoneAt: getTimestamp({ days: -7 - overdueDays }) });
}

it("shows only the next task on Home while none is due", async () => {
  await renderApp({ humidors, reminderTasks: [buildTask(), buildTask({ kind: "cleaning" })] });

  expect(getButton("Take a reading · Desktop · Wed, Mar 17")).toBeOnTheScreen();
  expect(queryButton(/^Clean the humidor/)).toBeNull();
});

it("counts a task on the bell from midnight on", async () => {
  await renderApp({ humidors, reminderTasks: [buildTask({ intervalDays: 1 })] });
  expect(getButton("Due tasks")).toBeOnTheScreen();

  await advanceTimers({ hours: 12 });

  expect(getButton("Due tasks, 1")).toBeOnTheScreen();
});

it("lists due and upcoming tasks in the bell's panel", async () => {
  await renderApp({ humidors, reminderTasks: [buildDueTask("humidifier", 2), buildTask()] });

  await pressButton("Due tasks, 1");

  expect(screen.getByLabelText("Due now")).toHaveTextContent(
    /Refill the humidifier.*2 days overdue.*Coming up.*Take a reading/,
  );
});

it.each([
  ["reading", "/readings/new"],
  ["humidifier", "/soak"],
  ["hygrometerCheck", `${DETAIL_ROUTE}/calibration`],
  ["cleaning", `${DETAIL_ROUTE}/reminders`],
])("leads from a due %s task to %s", async (kind, expectedPathname) => {
  const app = await renderApp({ humidors, reminderTasks: [buildDueTask(kind)] });

  await pressButton(/Desktop · Today, 18:00$/);

  expect(app.getPathname()).toBe(expectedPathname);
});

it("completes the reading task with a reading", async () => {
  await renderApp({ humidors, reminderTasks: [buildDueTask("reading")] });

  await saveReading("68");

  expect(getButton("Take a reading · Desktop · Wed, Mar 17")).toBeOnTheScreen();
});

describe("Done", () => {
  const reminderTasks = [buildDueTask("cleaning", 2)];

  it("moves the task to its next date", async () => {
    await renderApp({ humidors, reminderTasks });

    await pressButton("Done");

    expect(getButton("Clean the humidor · Desktop · Wed, Mar 17")).toBeOnTheScreen();
  });

  it("can be undone", async () => {
    await renderApp({ humidors, reminderTasks });

    await pressButton("Done");
    await pressButton("Undo");

    expect(getButton("Clean the humidor · Desktop · 2 days overdue")).toBeOnTheScreen();
  });

  it("does not complete the row that moves up under a double tap", async () => {
    await renderApp({ humidors, reminderTasks: [...reminderTasks, buildDueTask("humidifier")] });

    await fireEventAsync.press(screen.getAllByRole("button", { name: "Done" })[0]);
    await pressButton("Done");

    expect(getButton("Due tasks, 1")).toBeOnTheScreen();
  });

  it("completes a task early from Reminders", async () => {
    await renderApp({
      route: "/reminders",
      humidors,
      reminderTasks: [buildDueTask("cleaning", -3)],
    });

    await pressButton("Done");

    expect(getButton(/^Clean the humidor.*Wed, Mar 17$/)).toBeOnTheScreen();
  });
});
