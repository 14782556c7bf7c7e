import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildHumidor } from "@/test/support/builders";
import { advanceTimers, fillField, getButton, pressButton } from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

const DISCLAIMER = /Always follow your humidor maker’s instructions/;

it("expands a short answer", async () => {
  await renderApp({ route: "/advice" });
  expect(screen.queryByText(/paper/)).toBeNull();

  await pressButton("Does my lid seal?");

  expect(screen.root).toHaveTextContent(/paper/);
});

it("shows the matching passage of a search result", async () => {
  await renderApp({ route: "/advice" });

  await fillField("Search advice", "GLYCOL propylene");

  expect(getButton(/^Which water should I use\? · .*propylene glycol/)).toBeOnTheScreen();
});

it("opens a search result", async () => {
  const app = await renderApp({ route: "/advice" });
  await fillField("Search advice", "glycol");

  await pressButton(/^Which water/);

  expect(app.getPathname()).toBe("/advice/which-water");
});

it("shows the empty state when nothing matches", async () => {
  await renderApp({ route: "/advice" });

  await fillField("Search advice", "xylophone");

  expect(screen.getByText("No results")).toBeOnTheScreen();
});

it.each(["/advice", "/advice/lid-seal", "/advice/humidity-too-low"])(
  "shows the disclaimer on %s",
  async (route) => {
    await renderApp({ route });

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  },
);

it("opens a first-aid guide from the advice index", async () => {
  await renderApp({ route: "/advice" });

  await pressButton(/^Something wrong\?/);
  await pressButton(/^Pinholes or fine dust/);

  expect(screen.getByText("Freeze the bags for 3 days")).toBeOnTheScreen();
});

it("shows the not-found screen for an unknown first-aid topic", async () => {
  await renderApp({ route: "/first-aid/unknown" });

  expect(screen.getByText("Guide not found")).toBeOnTheScreen();
});

describe("a link", () => {
  const study = buildHumidor({ id: "study", name: "Study" });
  const travel = buildHumidor({ id: "travel", name: "Travel", humidifierType: "packs" });
  const humidors = [study, travel];

  async function pressLink(name: string) {
    await fireEventAsync.press(screen.getByRole("link", { name }));
    await advanceTimers({ seconds: 1 });
  }

  it("offers to add a humidor when there is none", async () => {
    const app = await renderApp({ route: "/advice/salt-test" });

    await pressLink("Calibration");
    await pressButton("Add humidor");

    expect(app.getPathname()).toBe("/humidors/new");
  });

  it("opens the screen of the only humidor", async () => {
    const app = await renderApp({ route: "/advice/humidity-too-low", humidors: [study] });

    await pressLink("soak timer");

    expect(app.getUrl()).toBe("/soak?humidorId=study");
  });

  it("opens the screen of the humidor selected from several", async () => {
    const app = await renderApp({ route: "/advice/salt-test", humidors });

    await pressLink("Calibration");
    await pressButton("Travel");

    expect(app.getPathname()).toBe("/humidors/travel/calibration");
  });

  it("keeps the origin humidor across entries", async () => {
    const app = await renderApp({ route: "/advice/analog-or-digital?humidorId=travel", humidors });

    await pressLink("salt test");
    await pressLink("Calibration");

    expect(app.getPathname()).toBe("/humidors/travel/calibration");
  });

  it("pushes the linked entry onto the stack", async () => {
    const app = await renderApp({ route: "/advice/analog-or-digital" });

    await pressLink("salt test");
    await pressButton("Back");

    expect(app.getPathname()).toBe("/advice/analog-or-digital");
  });

  it("opens the absence screen", async () => {
    const app = await renderApp({ route: "/advice/going-away", humidors });

    await pressLink("Going away");

    expect(app.getPathname()).toBe("/away");
  });

  it("renders as plain text if the origin humidor has no soak timer", async () => {
    await renderApp({ route: "/advice/humidity-too-low?humidorId=travel", humidors });

    expect(screen.getByText(/with the soak timer/)).toBeOnTheScreen();
    expect(screen.queryByRole("link", { name: "soak timer" })).toBeNull();
  });
});
