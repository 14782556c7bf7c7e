import { screen } from "@testing-library/react-native";

import { NewerDatabaseError } from "@/services/database/repository";
import { buildHumidor } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { getButton, openMenuItem, pressBackButton, pressButton } from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];

describe("a database that fails to open", () => {
  async function launchWithError(error?: Error) {
    let app;
    await captureWarnings(async () => {
      app = await renderApp({
        humidors,
        beforeLaunch: ({ repository }) => repository.rejectNextQuery(error),
      });
    });
    return app;
  }

  it("hides the splash screen", async () => {
    const { display } = await launchWithError();

    expect(display.isSplashScreenHidden).toBe(true);
  });

  it("shows the stored humidors after Try again", async () => {
    await launchWithError();

    await pressButton("Try again");

    expect(getButton(/^Desktop/)).toBeOnTheScreen();
  });

  it("asks for an update when it comes from a newer version", async () => {
    await launchWithError(new NewerDatabaseError(2, 1));

    expect(screen.getByText("Please update Humidor Care")).toBeOnTheScreen();
  });
});

it("holds the splash screen while the data loads", async () => {
  const { display } = await renderApp({
    beforeLaunch: ({ repository }) =>
      jest.spyOn(repository, "runQuery").mockReturnValue(new Promise(() => {})),
  });

  expect(display.isSplashScreenHidden).toBe(false);
});

it("opens a humidor from the side menu", async () => {
  const app = await renderApp({ humidors });

  await openMenuItem("Desktop");

  expect(app.getPathname()).toBe(DETAIL_ROUTE);
});

it("returns from a menu screen to Home on Android's back button", async () => {
  const app = await renderApp({ humidors });
  await openMenuItem("Advice");

  await pressBackButton();

  expect(app.getPathname()).toBe("/");
});

it.each([
  ["/unknown", "Page"],
  ["/humidors/unknown", "Humidor"],
  ["/soak?humidorId=unknown", "Humidor"],
  ["/readings/unknown", "Reading"],
  ["/tasks/unknown", "Task"],
  ["/advice/unknown", "Article"],
])("shows a not-found state for %s", async (route, expectedSubject) => {
  await renderApp({ route, humidors });

  expect(screen.getByText(`${expectedSubject} not found`)).toBeOnTheScreen();
});

it("navigates from the not-found screen to Home", async () => {
  await renderApp({ route: "/unknown", humidors });

  await pressButton("Back to Home");

  expect(getButton(/^Desktop/)).toBeOnTheScreen();
});

it("navigates from a screen that fails to render to Home", async () => {
  function FailingInput(): never {
    throw new Error("Simulated rendering failure");
  }
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp({ humidors, services: { DateTimeInput: FailingInput } });
  await pressButton("New reading");

  await pressButton("Back to Home");

  expect(getButton(/^Desktop/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
