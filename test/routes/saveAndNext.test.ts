import { screen } from "@testing-library/react-native";

import { buildDailyReadings, buildHumidor, buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { fillField, pressButton, queryButton } from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

const humidors = ["Study", "Cabinet", "Cellar", "Travel"].map((name) =>
  buildHumidor({ id: name, name }),
);

it("preselects the humidor that was read longest ago", async () => {
  const readings = [-1, -9, -3, -2].map((days, index) =>
    buildReading({ humidorId: humidors[index].id, takenAt: getTimestamp({ days }) }),
  );

  await renderApp({ route: "/readings/new", humidors, readings });

  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("Cabinet");
});

it("clears the typed humidity when another humidor is chosen", async () => {
  await renderApp({ route: "/readings/new", humidors });

  await fillField("Humidity", "66");
  await pressButton("Cellar");

  expect(screen.getByLabelText("Humidity")).toHaveDisplayValue("");
});

it("reads four humidors in five taps and their digits", async () => {
  const app = await renderApp({ humidors });

  await pressButton("New reading");
  for (const humidity of ["65", "66", "67"]) {
    await fillField("Humidity", humidity);
    await pressButton("Save and next");
  }
  await fillField("Humidity", "68");
  await pressButton("Save");

  expect((await app.loadData()).readings).toMatchObject([
    { humidorId: "Study", rawRh: 65 },
    { humidorId: "Cabinet", rawRh: 66 },
    { humidorId: "Cellar", rawRh: 67 },
    { humidorId: "Travel", rawRh: 68 },
  ]);
});

describe("the form for the next humidor", () => {
  beforeEach(async () => {
    await renderApp({ route: "/readings/new", humidors });
    await fillField("Humidity", "66");
    await fillField("Temperature", "20");
    await pressButton("Save and next");
  });

  it.each(["Humidity", "Temperature"])("starts with an empty %s", (label) => {
    expect(screen.getByLabelText(label)).toHaveDisplayValue("");
  });

  it("shows no error while a number is still being typed", async () => {
    await fillField("Temperature", "200");

    expect(screen.queryByRole("alert", { name: /^Enter/ })).toBeNull();
  });
});

it("advances to the next humidor after a hint is dismissed", async () => {
  const readings = buildDailyReadings([70, 68], { humidorId: "Study" });
  await renderApp({ route: "/readings/new?humidorId=Study", humidors, readings });

  await fillField("Humidity", "66");
  await pressButton("Save and next");
  await pressButton("OK");

  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("Cabinet");
});

it("is not offered when every other humidor was read today", async () => {
  const readings = humidors.slice(1).map(({ id }) => buildReading({ humidorId: id }));

  await renderApp({ route: "/readings/new", humidors, readings });

  expect(queryButton("Save and next")).toBeNull();
});
