import { changeHygrometer } from "@/store/calibration/thunks";
import { updateHumidor } from "@/store/humidors/thunks";
import { addReading } from "@/store/readings/thunks";
import { buildHumidor, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildHumidorInput, buildReadingInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

const testedAt = getTimestamp({ days: -30 });
const humidors = [
  buildHumidor({ offset: 7, offsetCalibratedAt: getTimestamp({ days: -1 }) }),
  buildHumidor({ id: "cabinet", name: "Cabinet", offset: -2, offsetCalibratedAt: testedAt }),
];
let app;

beforeEach(async () => {
  app = await startStore({ humidors });
});

it.each([
  [{ type: "new" }, { offset: 0, offsetCalibratedAt: null }],
  [
    { type: "moved", sourceHumidorId: "cabinet" },
    { offset: -2, offsetCalibratedAt: testedAt },
  ],
  [{ type: "adjusted" }, { offset: 0, offsetCalibratedAt: getTimestamp() }],
])("replaces the offset for the change %j", async (change, expected) => {
  await app.dispatchThunk(changeHygrometer(HUMIDOR_ID, change, "digital"));

  expect(app.getOverview().humidor).toMatchObject(expected);
});

it("saves 68 as 68 after the form reports a new hygrometer", async () => {
  await app.dispatchThunk(
    updateHumidor(HUMIDOR_ID, buildHumidorInput({ hygrometerType: "digital" }), { type: "new" }),
  );

  const { reading } = await app.dispatchThunk(
    addReading(HUMIDOR_ID, buildReadingInput({ rawRh: 68 })),
  );

  expect(reading.correctedRh).toBe(68);
});

it("completes the hygrometer check with an adjustment", async () => {
  await app.dispatchThunk(changeHygrometer(HUMIDOR_ID, { type: "adjusted" }, "analog"));

  expect(app.getTask("hygrometerCheck").lastDoneAt).toBe(getTimestamp());
});
