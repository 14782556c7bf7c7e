import { screen } from "@testing-library/react-native";

import { buildHumidor, buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { pressButton, queryButton } from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

function renderHumidors(latestValues, humidorFields = {}) {
  const humidors = latestValues.map((_, index) =>
    buildHumidor({
      id: `box-${index + 1}`,
      name: `Box ${index + 1}`,
      calibrationSkipped: true,
      setupDismissed: true,
      ...humidorFields,
    }),
  );
  const readings = humidors.map(({ id }, index) =>
    buildReading({ humidorId: id, correctedRh: latestValues[index] }),
  );
  return renderApp({ humidors, readings });
}

it("lists the dry one of four humidors first", async () => {
  await renderHumidors([68, 68, 68, 61]);

  expect(screen.getAllByRole("button", { name: /^Box/ })[0]).toHaveAccessibleName(/^Box 4/);
});

it("keeps three humidors as cards", async () => {
  await renderHumidors([68, 68, 68]);

  expect(screen.getAllByRole("button", { name: "In range. Nothing to adjust." })).toHaveLength(3);
});

it("shows the steps of a single humidor", async () => {
  await renderHumidors([80]);

  expect(screen.getByText("Leave the lid ajar for an hour.")).toBeOnTheScreen();
});

it("opens the steps for packs from a card's line", async () => {
  await renderHumidors([68, 61], { humidifierType: "packs" });

  await pressButton("Too dry. Check the packs.");

  expect(screen.getByText("Feel each pack, and replace the stiff ones.")).toBeOnTheScreen();
});

it("has no soak button without a soaked humidifier", async () => {
  await renderHumidors([68], { humidifierType: "packs" });

  expect(queryButton("Soak timer")).toBeNull();
});

it("preselects the dry humidor for the soak timer", async () => {
  await renderHumidors([68, 61]);

  await pressButton("Soak timer");

  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("Box 2");
});

it("shows a ready salt test as a card's second line", async () => {
  await renderHumidors([61, 61], { saltTestStartedAt: getTimestamp({ days: -2 }) });

  expect(
    screen.getAllByRole("button", { name: "Salt test ready. Enter the result." }),
  ).toHaveLength(2);
});
