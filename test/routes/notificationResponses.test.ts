import { act, screen } from "@testing-library/react-native";

import { buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  fillField,
  getButton,
  pressBackButton,
  pressButton,
  returnFromBackground,
} from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];
const task = buildTask({ kind: "humidifier", lastDoneAt: getTimestamp({ days: -14 }) });
const target = { type: "task", taskId: task.id, cycleStartedAt: task.lastDoneAt };

function launchWithResponse(response, humidifierType = "soaked") {
  return renderApp({
    humidors: [buildHumidor({ humidifierType })],
    reminderTasks: [task],
    beforeLaunch: ({ notifications }) => notifications.setLaunchResponse(response),
  });
}

it("opens the task's screen from a cold start", async () => {
  const app = await launchWithResponse({ action: "open", target });

  expect(app.getUrl()).toBe(`/soak?humidorId=${HUMIDOR_ID}`);
});

it("pushes one route when a response is delivered twice", async () => {
  const app = await launchWithResponse({ action: "open", target });
  await act(async () => app.notifications.emitResponse({ action: "open", target }));

  await pressBackButton();

  expect(app.getPathname()).toBe("/");
});

it("completes the task once when its Done action is delivered twice", async () => {
  const app = await launchWithResponse({ action: "done", target });
  await returnFromBackground({ days: 1 });

  await act(async () => app.notifications.emitResponse({ action: "done", target }));

  expect((await app.loadData()).taskCompletions).toHaveLength(1);
});

it("postpones the task until tomorrow with its Later action", async () => {
  await launchWithResponse({ action: "later", target });

  expect(getButton("Refill the humidifier · Desktop · Tomorrow")).toBeOnTheScreen();
});

it("opens the task's sheet instead of the soak timer for beads", async () => {
  await launchWithResponse({ action: "open", target }, "beads");

  await pressButton("Done");

  expect(getButton(/^Top up the beads or gel.*Wed, Mar 24$/)).toBeOnTheScreen();
});

it("opens the seasoning guide from its notification", async () => {
  const app = await launchWithResponse({
    action: "open",
    target: { type: "seasoning", humidorId: HUMIDOR_ID },
  });

  expect(app.getPathname()).toBe(`${DETAIL_ROUTE}/seasoning`);
});

it("stays on Home for a deleted task", async () => {
  const app = await launchWithResponse({
    action: "open",
    target: { ...target, taskId: "deleted" },
  });

  expect(app.getPathname()).toBe("/");
});

it("does not reuse the input of another humidor's form", async () => {
  const { notifications } = await renderApp({
    route: "/readings/new?humidorId=cabinet",
    humidors: [...humidors, buildHumidor({ id: "cabinet" })],
    reminderTasks: [{ ...task, kind: "reading" }],
  });
  await fillField("Humidity", "61");

  await act(async () => notifications.emitResponse({ action: "open", target }));

  expect(screen.getByLabelText("Humidity")).toHaveDisplayValue("");
});

it("returns to the previous form's input after the reading is saved", async () => {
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

it("opens the task's screen in front of the due panel", async () => {
  const { notifications } = await renderApp({ humidors, reminderTasks: [task] });
  await pressButton("Due tasks, 1");

  await act(async () => notifications.emitResponse({ action: "open", target }));

  expect(getButton("Start")).toBeOnTheScreen();
});
