import { screen } from "@testing-library/react-native";

import { buildHumidor, buildTask } from "@/test/support/builders";
import { DEFAULT_NOW } from "@/test/support/fakeClock";
import {
  getButton,
  pickDate,
  pressButton,
  pressRadio,
  pressSwitch,
} from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];
const route = "/reminders";

describe("Read all together", () => {
  const twoHumidors = [...humidors, buildHumidor({ id: "cabinet", name: "Cabinet" })];
  const getGroupSwitch = () => screen.getByRole("switch", { name: "Read all together" });

  it("is offered when a second reading reminder is enabled", async () => {
    await renderApp({
      route: "/humidors/cabinet/reminders",
      humidors: twoHumidors,
      reminderTasks: [buildTask()],
    });

    await pressSwitch("Take a reading");
    await pressButton("Read all together");

    expect(getGroupSwitch()).toBeChecked();
  });

  it("is offered when the schedule is overloaded", async () => {
    const reminderTasks = twoHumidors.map(({ id }) =>
      buildTask({ humidorId: id, intervalDays: 1 }),
    );
    await renderApp({ route, humidors: twoHumidors, reminderTasks });

    await pressButton(/Read them together$/);

    expect(getGroupSwitch()).toBeChecked();
  });

  it("replaces the reading rows of the humidors", async () => {
    await renderApp({ route, humidors: twoHumidors });

    await pressSwitch("Read all together");

    expect(screen.queryByText("Take a reading")).toBeNull();
  });
});

describe("Going away", () => {
  const reminderTasks = [buildTask({ kind: "humidifier", intervalDays: 14 })];

  async function chooseThreeWeeks() {
    await renderApp({ route, humidors, reminderTasks });
    await pressButton("Going away");
    await pressRadio("3 weeks");
  }

  it("lists a refill that would be due during the absence", async () => {
    await chooseThreeWeeks();

    expect(getButton("Refill the humidifier, Desktop · not done yet")).toBeOnTheScreen();
  });

  it("moves that refill to the day of return", async () => {
    await chooseThreeWeeks();

    await pressButton("Pause reminders");

    expect(getButton(/^Refill the humidifier.*Wed, Mar 31$/)).toBeOnTheScreen();
  });

  it("rejects today as the day of return", async () => {
    await renderApp({ route: "/away", humidors });

    await pickDate("Back on", DEFAULT_NOW);
    await pressButton("Pause reminders");

    expect(screen.getByRole("alert", { name: /^Choose a day after today/ })).toBeOnTheScreen();
  });

  it("ends with one tap on Home", async () => {
    await renderApp({ humidors, settings: { awayUntil: "2027-03-28" } });

    await pressButton("I’m back");

    expect(screen.queryByText("Reminders are paused")).toBeNull();
  });
});
