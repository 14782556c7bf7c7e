import { describeCompletion } from "@/content/careTexts";
import { saveCalibration } from "@/store/calibration/thunks";
import { selectHumidorIdNeedingSoak } from "@/store/guidance/selectors";
import { addCare, deleteHistoryRecord, moveCompletion } from "@/store/history/thunks";
import { updateHumidor } from "@/store/humidors/thunks";
import { addReading, updateReading } from "@/store/readings/thunks";
import { discardSoak, startSoak } from "@/store/soak/thunks";
import { completeTask, undoTaskAction } from "@/store/tasks/thunks";
import { buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";
import { buildHumidorInput, buildReadingInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

import { enterForeground, runSoak } from "./reminderHelpers";

// Today is 10 March. The reading was due on 1 March and the refill on 8 March.
const createdAt = getTimestamp({ days: -16 });
const readingTask = buildTask({ kind: "reading", intervalDays: 7, createdAt });
const refillTask = buildTask({ kind: "humidifier", intervalDays: 14, createdAt });
let app;

const loadCompletions = async () => (await app.loadData()).taskCompletions;

async function saveReading(days = 0) {
  const input = buildReadingInput({ takenAt: new Date(getTimestamp({ days })) });
  return (await app.dispatchThunk(addReading(HUMIDOR_ID, input))).reading;
}

function completeAfterOneHour(kind) {
  app.clock.advanceTime({ hours: 1 });
  return app.dispatchThunk(completeTask(app.getTask(kind)));
}

beforeEach(async () => {
  app = await startStore({
    humidors: [buildHumidor({ createdAt })],
    reminderTasks: [readingTask, refillTask],
  });
});

describe("an overdue reading task", () => {
  it("is due one interval after a reading's takenAt", async () => {
    await saveReading(-2);

    expect(app.getTask("reading").nextDueDate).toBe("2027-03-15");
  });

  it("is overdue again when that reading is deleted", async () => {
    await app.dispatchThunk(deleteHistoryRecord("readings", await saveReading()));

    expect(app.getTask("reading").nextDueDate).toBe("2027-03-01");
  });

  it("counts from a reading that is moved back by 10 days", async () => {
    await app.dispatchThunk(
      updateReading(await saveReading(), { takenAt: getTimestamp({ days: -10 }) }),
    );

    expect(app.getTask("reading").nextDueDate).toBe("2027-03-07");
  });

  it("counts from the latest reading when an older one is added", async () => {
    await saveReading();

    await saveReading(-2);

    expect(app.getTask("reading").nextDueDate).toBe("2027-03-17");
  });

  it("stays done after Done when an older reading is deleted", async () => {
    const reading = await saveReading(-9);
    await completeAfterOneHour("reading");

    await app.dispatchThunk(deleteHistoryRecord("readings", reading));

    expect(app.getTask("reading").nextDueDate).toBe("2027-03-17");
  });

  it("ignores a reading from next year once the clock is corrected", async () => {
    app.clock.advanceTime({ days: 365 });
    await saveReading(365);
    app.clock.setNow(DEFAULT_NOW);

    await enterForeground(app);

    expect(app.getTask("reading").nextDueDate).toBe("2027-03-01");
  });
});

describe("a soak", () => {
  it.each([
    [599, null],
    [600, getTimestamp()],
  ])("of %i seconds sets the refill's lastDoneAt to %s", async (seconds, expected) => {
    await runSoak(app, { seconds });

    expect(app.getTask("humidifier").lastDoneAt).toBe(expected);
  });

  it("is a refill on its first day when it is stopped 5 days later", async () => {
    await runSoak(app, { days: 5 });

    expect(await loadCompletions()).toMatchObject([{ completedAt: getTimestamp() }]);
  });

  it("leaves no record when it is discarded", async () => {
    await app.dispatchThunk(startSoak(HUMIDOR_ID));
    app.clock.advanceTime({ days: 5 });

    await app.dispatchThunk(discardSoak(HUMIDOR_ID));

    expect(await app.loadData()).toMatchObject({ soakSessions: [], taskCompletions: [] });
  });

  it("is deleted together with its refill", async () => {
    await app.dispatchThunk(
      deleteHistoryRecord("soakSessions", await runSoak(app, { minutes: 12 })),
    );

    expect(await loadCompletions()).toEqual([]);
  });

  it("becomes the refill's source when a later soak of that day is deleted", async () => {
    const first = await runSoak(app, { minutes: 12 });
    const second = await runSoak(app, { minutes: 12 });

    await app.dispatchThunk(deleteHistoryRecord("soakSessions", second));

    expect(await loadCompletions()).toMatchObject([{ sourceId: first.id }]);
  });
});

describe("a calibration", () => {
  beforeEach(() =>
    app.dispatchThunk(saveCalibration(HUMIDOR_ID, { referenceRh: 75, displayedRh: 72 })),
  );

  it("completes the disabled hygrometer check", () => {
    expect(app.getTask("hygrometerCheck").lastDoneAt).toBe(getTimestamp());
  });

  it("is deleted together with its hygrometer check", async () => {
    const [calibration] = (await app.loadData()).calibrations;

    await app.dispatchThunk(deleteHistoryRecord("calibrations", calibration));

    expect(app.getTask("hygrometerCheck").lastDoneAt).toBeNull();
  });
});

describe("repeated care on one day", () => {
  it("is one entry after Done three times", async () => {
    for (let count = 0; count < 3; count += 1) await completeAfterOneHour("humidifier");

    expect(await loadCompletions()).toMatchObject([{ completedAt: getTimestamp({ hours: 3 }) }]);
  });

  it("is one entry after a soak and Done", async () => {
    const soak = await runSoak(app, { minutes: 12 });

    await completeAfterOneHour("humidifier");

    expect(await loadCompletions()).toMatchObject([{ sourceId: soak.id }]);
  });

  it("has its previous time again after Undo", async () => {
    await runSoak(app, { minutes: 12 });

    await app.dispatchThunk(undoTaskAction(await completeAfterOneHour("humidifier")));

    expect(await loadCompletions()).toMatchObject([{ completedAt: getTimestamp() }]);
  });
});

describe("a refill in the care history", () => {
  let refill;

  beforeEach(async () => {
    await app.dispatchThunk(completeTask(refillTask));
    [refill] = await loadCompletions();
  });

  it("resets its task when it is deleted", async () => {
    await app.dispatchThunk(deleteHistoryRecord("taskCompletions", refill));

    expect(app.getTask("humidifier")).toMatchObject({
      lastDoneAt: null,
      nextDueDate: "2027-03-08",
    });
  });

  it("no longer suppresses the advice to soak when it is deleted", async () => {
    for (const [days, rawRh] of [
      [-7, 70],
      [-4, 68],
      [-1, 66],
    ]) {
      const takenAt = new Date(getTimestamp({ days }));
      await app.dispatchThunk(addReading(HUMIDOR_ID, buildReadingInput({ rawRh, takenAt })));
    }

    await app.dispatchThunk(deleteHistoryRecord("taskCompletions", refill));

    expect(selectHumidorIdNeedingSoak(app.getState(), DEFAULT_NOW)).toBe(HUMIDOR_ID);
  });

  it("moves its task when it is moved to 5 March", async () => {
    await app.dispatchThunk(moveCompletion(refill, "2027-03-05"));

    expect(app.getTask("humidifier").nextDueDate).toBe("2027-03-19");
  });

  it("replaces the refill of the day that it is moved to", async () => {
    await app.dispatchThunk(addCare(HUMIDOR_ID, refillTask.id, "2027-03-05"));

    await app.dispatchThunk(moveCompletion(refill, "2027-03-05"));

    expect(await loadCompletions()).toMatchObject([{ id: refill.id }]);
  });

  it("cannot be moved to tomorrow", async () => {
    await expect(app.dispatchThunk(moveCompletion(refill, "2027-03-11"))).rejects.toThrow(
      "date=2027-03-11",
    );
  });

  it("keeps its humidifierType when the equipment changes", async () => {
    await app.dispatchThunk(
      updateHumidor(HUMIDOR_ID, buildHumidorInput({ humidifierType: "packs" })),
    );
    app.clock.advanceTime({ days: 1 });

    await completeAfterOneHour("humidifier");

    expect((await loadCompletions()).map(describeCompletion)).toEqual([
      "Humidifier refilled",
      "Packs checked",
    ]);
  });
});
