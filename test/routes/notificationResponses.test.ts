import { act, screen } from "@testing-library/react-native";

import { buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  advanceTimers,
  fillField,
  getButton,
  pressBackButton,
  pressButton,
} from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];
const task = buildTask({ kind: "humidifier", lastDoneAt: getTimestamp({ days: -14 }) });
const target = { type: "task", taskId: task.id, cycleStartedAt: task.lastDoneAt };

function launchWithResponse(response) {
  return renderApp({
    humidors,
    reminderTasks: [task],
    beforeLaunch: ({ notifications }) => notifications.setLaunchResponse(response),
  });
}

it("opens the task's work from a cold start", async () => {
  const app = await launchWithResponse({ action: "open", target });

  expect(app.getUrl()).toBe(`/soak?humidorId=${HUMIDOR_ID}`);
});

it("leaves Home directly below the work, even when delivered twice", async () => {
  const app = await launchWithResponse({ action: "open", target });
  await act(async () => app.notifications.emitResponse({ action: "open", target }));

  await pressBackButton();

  expect(app.getPathname()).toBe("/");
});

it("completes the task once when its Done action is delivered twice", async () => {
  const app = await launchWithResponse({ action: "done", target });
  await advanceTimers({ seconds: 1 });

  await act(async () => app.notifications.emitResponse({ action: "done", target }));

  expect((await app.loadData()).taskCompletions).toHaveLength(1);
});

it("stays on Home for a deleted task", async () => {
  const app = await launchWithResponse({
    action: "open",
    target: { ...target, taskId: "deleted" },
  });

  expect(app.getPathname()).toBe("/");
});

it("does not carry over the digits typed for another humidor", async () => {
  const { notifications } = await renderApp({
    route: "/readings/new?humidorId=cabinet",
    humidors: [...humidors, buildHumidor({ id: "cabinet" })],
    reminderTasks: [{ ...task, kind: "reading" }],
  });
  await fillField("Humidity", "61");

  await act(async () => notifications.emitResponse({ action: "open", target }));

  expect(screen.getByLabelText("Humidity")).toHaveDisplayValue("");
});

it("returns to a changed form that it covered, once its work is saved", async () => {
  const { notifications } = await renderApp({
    route: "/humidors/new",
    humidors,
    reminderTasks: [{ ...task, kind: "reading" }],
  });
  await fillField("Name", "Cellar");
  await act(async () => notifications.emitResponse({ action: "open", target }));

  await fillField("Humidity", "66");
  await pressButton("Save");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Cellar");
});

it("opens the work in front of the bell's panel", async () => {
  const { notifications } = await renderApp({ humidors, reminderTasks: [task] });
  await pressButton("Due tasks, 1");

  await act(async () => notifications.emitResponse({ action: "open", target }));

  expect(getButton("Start")).toBeOnTheScreen();
});
