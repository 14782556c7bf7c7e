import { screen } from "@testing-library/react-native";

import { buildHumidor } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { advanceTimers, getButton, pressButton, saveReading } from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

let app;

beforeEach(async () => {
  app = await renderApp({ humidors: [buildHumidor()] });
});

async function failToSaveReading() {
  app.repository.rejectNextWrite();
  await captureWarnings(() => saveReading("66"));
}

it("deletes a saved reading on Undo", async () => {
  await saveReading("68");

  await pressButton("Undo");

  expect((await app.loadData()).readings).toEqual([]);
});

it("names the action that failed", async () => {
  await failToSaveReading();

  expect(screen.getByText(/^Could not save the reading/)).toBeOnTheScreen();
});

it("keeps Undo beside an error", async () => {
  await saveReading("68");

  await failToSaveReading();

  expect(getButton("Undo")).toBeOnTheScreen();
});

it.each([0, 1, 4])(
  "removes the error when a retry after %i more seconds succeeds",
  async (seconds) => {
    await failToSaveReading();
    await advanceTimers({ seconds });

    await pressButton("Save");

    expect(screen.queryByText(/^Could not/)).toBeNull();
  },
);
