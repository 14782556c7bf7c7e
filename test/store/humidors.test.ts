import { TABLE_NAMES } from "@/domain/records";
import { selectHumidors } from "@/store/humidors/selectors";
import { addHumidor, deleteHumidor, dismissSetup, updateHumidor } from "@/store/humidors/thunks";
import { buildHumidor, buildOverview, HUMIDOR_ID } from "@/test/support/builders";
import { buildHumidorInput } from "@/test/support/formInputs";
import { buildPopulatedData } from "@/test/support/populatedData";
import { startStore } from "@/test/support/startStore";

describe("addHumidor", () => {
  it("stores an untested, unseasoned humidor", async () => {
    const app = await startStore();
    const input = buildHumidorInput({ name: "Cabinet", targetMin: 62, note: "Hall" });

    const id = await app.dispatchThunk(addHumidor(input));

    expect(app.getOverview(id)).toEqual(buildOverview({ humidor: buildHumidor({ ...input, id }) }));
  });

  it("creates the four built-in tasks, disabled, at 18:00", async () => {
    const app = await startStore();

    await app.dispatchThunk(addHumidor(buildHumidorInput()));

    expect(app.getState().tasks).toMatchObject([
      { kind: "reading", intervalDays: 7, enabled: false, timeOfDay: "18:00" },
      { kind: "humidifier", intervalDays: 14, enabled: false, timeOfDay: "18:00" },
      { kind: "cleaning", intervalDays: 90, enabled: false, timeOfDay: "18:00" },
      { kind: "hygrometerCheck", intervalDays: 180, enabled: false, timeOfDay: "18:00" },
    ]);
  });

  it("lists the new humidor last", async () => {
    const app = await startStore({ humidors: [buildHumidor({ name: "Desktop" })] });

    await app.dispatchThunk(addHumidor(buildHumidorInput({ name: "Cabinet" })));

    expect(selectHumidors(app.getState()).map(({ name }) => name)).toEqual(["Desktop", "Cabinet"]);
  });
});

describe("updateHumidor", () => {
  it("keeps the fields that the form does not have", async () => {
    const data = buildPopulatedData();
    const app = await startStore(data);
    const input = buildHumidorInput({ name: "Cabinet" });

    await app.dispatchThunk(updateHumidor(HUMIDOR_ID, input));

    expect(app.getOverview().humidor).toEqual({ ...data.humidors[0], ...input });
  });

  it("keeps the object identity of unchanged humidors and tasks", async () => {
    const app = await startStore({ humidors: [buildHumidor(), buildHumidor({ id: "other" })] });
    const otherOverview = app.getOverview("other");
    const task = app.getTask("reading");

    await app.dispatchThunk(updateHumidor(HUMIDOR_ID, buildHumidorInput({ name: "Cabinet" })));

    expect(app.getOverview("other")).toBe(otherOverview);
    expect(app.getTask("reading")).toBe(task);
  });
});

it("keeps the setup checklist dismissed after a restart", async () => {
  const app = await startStore({ humidors: [buildHumidor()] });

  await app.dispatchThunk(dismissSetup(HUMIDOR_ID));
  await app.restartApp();

  expect(app.getOverview().humidor.setupDismissed).toBe(true);
});

describe("deleteHumidor while its timers run", () => {
  let app;

  beforeEach(async () => {
    app = await startStore(buildPopulatedData());
  });

  it("removes the humidor and its tasks from the store", async () => {
    await app.dispatchThunk(deleteHumidor(HUMIDOR_ID));

    expect(app.getState()).toMatchObject({ humidors: [], tasks: [] });
  });

  it("leaves no row in any table", async () => {
    await app.dispatchThunk(deleteHumidor(HUMIDOR_ID));

    const rows = TABLE_NAMES.flatMap((table) => app.database.executeSql(`SELECT * FROM ${table}`));
    expect(rows).toEqual([]);
  });

  it("cancels its notifications", async () => {
    expect(app.notifications.getScheduled()).not.toEqual([]);

    await app.dispatchThunk(deleteHumidor(HUMIDOR_ID));

    expect(app.notifications.getScheduled()).toEqual([]);
  });
});
