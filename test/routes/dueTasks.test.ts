import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildDailyReadings, buildHumidor, buildTask } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { advanceTimers, getButton, pressButton, saveReading } from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];

function buildDueTask(kind, overdueDays = 0) {
  return buildTask({ kind, intervalDays: 7, lastDoneAt: getTimestamp({ days: -7 - overdueDays }) });
}

it("shows each upcoming task once on a Home with one humidor", async () => {
  await renderApp({ humidors, reminderTasks: [buildTask(), buildTask({ kind: "cleaning" })] });

  expect(screen.getAllByRole("button", { name: / · Desktop · / })).toHaveLength(2);
});

it("includes a task in the due count from midnight on", async () => {
  await renderApp({ humidors, reminderTasks: [buildTask({ intervalDays: 1 })] });
  expect(getButton("Due tasks")).toBeOnTheScreen();

  await advanceTimers({ hours: 12 });

  expect(getButton("Due tasks, 1")).toBeOnTheScreen();
});

it("lists due and upcoming tasks in the due panel", async () => {
  await renderApp({ humidors, reminderTasks: [buildDueTask("humidifier", 2), buildTask()] });

  await pressButton("Due tasks, 1");

  expect(screen.getByLabelText("Due now")).toHaveTextContent(
    /Refill the humidifier.*2 days overdue.*Coming up.*Take a reading/,
  );
});

it("closes the due panel when a task's sheet opens another screen", async () => {
  await renderApp({ humidors, reminderTasks: [buildDueTask("humidifier")] });
  await pressButton("Due tasks, 1");
  await pressButton(/^Refill the humidifier/);

  await pressButton("Soak timer");
  await pressButton("Back");

  expect(screen.queryByLabelText("Due now")).toBeNull();
});

it("starts the reading sequence from the row of the reading group", async () => {
  const twoHumidors = [...humidors, buildHumidor({ id: "cabinet", name: "Cabinet" })];
  const reminderTasks = twoHumidors.map(({ id }) => ({
    ...buildDueTask("reading"),
    humidorId: id,
    isGrouped: true,
  }));
  await renderApp({ humidors: twoHumidors, reminderTasks });

  await pressButton("Start");

  expect(screen.getByText("1 of 2")).toBeOnTheScreen();
});

describe("an overdue refill after the readings 74, 75, 76", () => {
  const data = {
    humidors,
    reminderTasks: [buildDueTask("humidifier", 2)],
    readings: buildDailyReadings([74, 75, 76]),
  };

  it("is shown as not needed, and not as overdue", async () => {
    await renderApp(data);

    expect(getButton("No refill needed yet · Desktop · Can wait")).toBeOnTheScreen();
  });

  it("is postponed by 3 days with its button", async () => {
    await renderApp(data);

    await pressButton("Later");

    expect(getButton("No refill needed yet · Desktop · Sat, Mar 13")).toBeOnTheScreen();
  });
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

  it("names the humidor in its toast when there are several", async () => {
    await renderApp({
      humidors: [...humidors, buildHumidor({ id: "cabinet", name: "Cabinet" })],
      reminderTasks,
    });

    await pressButton("Done");

    expect(screen.getByText("Marked as done: Clean the humidor · Desktop")).toBeOnTheScreen();
  });

  it("can be undone", async () => {
    await renderApp({ humidors, reminderTasks });

    await pressButton("Done");
    await pressButton("Undo");

    expect(getButton("Clean the humidor · Desktop · 2 days overdue")).toBeOnTheScreen();
  });

  it("does not complete the row that moves up under a double tap", async () => {
    await renderApp({ humidors, reminderTasks: [...reminderTasks, buildDueTask("humidifier")] });
    const tap = { nativeEvent: { pageX: 340, pageY: 200 } };

    await fireEventAsync.press(screen.getAllByRole("button", { name: "Done" })[0], tap);
    await fireEventAsync.press(getButton("Done"), tap);

    expect(getButton("Due tasks, 1")).toBeOnTheScreen();
  });

  it("completes a task early from Reminders", async () => {
    await renderApp({
      route: "/reminders",
      humidors,
      reminderTasks: [buildDueTask("cleaning", -3)],
    });

    await pressButton(/^Clean the humidor/);
    await pressButton("Done");

    expect(getButton(/^Clean the humidor.*Wed, Mar 17$/)).toBeOnTheScreen();
  });
});
