import { checkExportOffer } from "@/store/data/thunks";
import { buildCompletion, buildHumidor, buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { startStore } from "@/test/support/startStore";

const getPastTimestamp = (dayCount?: number) =>
  dayCount === undefined ? null : getTimestamp({ days: -dayCount });

/** Each age is in days. */
function startWithAges({ readingAges = [], careAges = [], exportAge, dismissalAge }) {
  return startStore({
    humidors: [buildHumidor({ id: "unused" }), buildHumidor()],
    readings: readingAges.map((age) => buildReading({ takenAt: getPastTimestamp(age) })),
    taskCompletions: careAges.map((age) => buildCompletion({ completedAt: getPastTimestamp(age) })),
    settings: {
      lastExportedAt: getPastTimestamp(exportAge),
      exportOfferDismissedAt: getPastTimestamp(dismissalAge),
    },
  });
}

it.each([
  [false, {}],
  [false, { readingAges: [89, 0] }],
  [true, { readingAges: [91, 0] }],
  [true, { careAges: [91] }],
  [false, { readingAges: [400, 0], exportAge: 30 }],
  [false, { readingAges: [400, 10], exportAge: 300 }],
  [true, { readingAges: [400, 100], exportAge: 300 }],
  [false, { readingAges: [400], dismissalAge: 89 }],
  [true, { readingAges: [400], dismissalAge: 91 }],
])("resolves to %p for %j", async (expected, ages) => {
  const app = await startWithAges(ages);

  expect(await app.dispatchThunk(checkExportOffer())).toBe(expected);
});

it("reads one row of a long history", async () => {
  const app = await startWithAges({ readingAges: Array.from({ length: 1000 }, (_, age) => age) });
  app.database.resetStatistics();

  await app.dispatchThunk(checkExportOffer());

  expect(app.database.readRowCount).toBe(1);
});
