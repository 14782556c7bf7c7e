import { completeTask } from "@/store/tasks/thunks";
import { buildHumidor, buildTask } from "@/test/support/builders";
import { startStore } from "@/test/support/startStore";

import { collectDeliveries, enterForeground } from "./reminderHelpers";

// The refill is due today, Wednesday 10 March, and is never done.
const refillTask = buildTask({ kind: "humidifier", nextDueDate: "2027-03-10" });

const startWithTasks = (...reminderTasks) =>
  startStore({ humidors: [buildHumidor()], reminderTasks });
const countSummaries = (deliveries) =>
  deliveries.filter(({ target }) => target.type === "overdueSummary").length;

it("delivers 9 summaries in 60 days when the app is opened every 2 days", async () => {
  const app = await startWithTasks(refillTask);

  const deliveries = [];
  for (let dayCount = 0; dayCount < 60; dayCount += 2) {
    deliveries.push(...collectDeliveries(app, { days: 2 }));
    await enterForeground(app);
  }

  expect(countSummaries(deliveries)).toBe(9);
});

it("delivers 6 summaries when the app is not opened for 45 days", async () => {
  const app = await startWithTasks(refillTask);

  expect(countSummaries(collectDeliveries(app, { days: 45 }))).toBe(6);
});

it("delivers each summary that a weekly task displaces, although that task is done", async () => {
  const app = await startWithTasks(
    refillTask,
    buildTask({ intervalDays: 7, nextDueDate: "2027-03-13" }),
  );
  app.clock.setNow(new Date(2027, 2, 13, 19));

  const deliveries = [];
  for (let weekCount = 0; weekCount < 4; weekCount += 1) {
    await app.dispatchThunk(completeTask(app.getTask("reading")));
    deliveries.push(...collectDeliveries(app, { days: 7 }));
  }

  expect(countSummaries(deliveries)).toBe(4);
});
