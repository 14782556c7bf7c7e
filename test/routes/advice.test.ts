import { screen } from "@testing-library/react-native";

import { fillField, getButton, pressButton } from "@/test/support/interactions";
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

it("says when nothing matches", async () => {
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
