import {
  COLLECTION_SEED,
  buildHumidorSeed,
  buildSeasoningSeed,
  FAHRENHEIT_SEED,
  LONG_NAMES,
  LONG_NAMES_SEED,
  NEW_HUMIDOR_SEED,
  SAMPLE_SEED,
  TEN_HUMIDORS_SEED,
} from "@/e2e/support/seeds";

import type { ScreenState } from "./screenState";

const HUMIDOR_FORM_STATES: ScreenState[] = [
  { name: "humidor-add", url: "/humidors/new", expectedText: "What kind of box?" },
  {
    name: "humidor-invalid",
    url: "/humidors/new",
    runSteps: (app) => app.submitForm({ "Minimum humidity": "40", "Maximum humidity": "90" }),
    expectedText: "Enter a name.",
  },
  {
    name: "humidor-discard",
    url: "/humidors/new",
    runSteps: async (app) => {
      await app.fillFields({ Name: "Study" });
      await app.pressButton("Back");
    },
    expectedText: "Discard your changes?",
  },
  {
    name: "humidor-edit",
    url: "/humidors/study/edit",
    data: SAMPLE_SEED,
    runSteps: (app) => app.pressButton("More options"),
    expectedText: "Delete humidor",
  },
  {
    name: "humidor-hygrometer-change",
    url: "/humidors/study/edit",
    data: SAMPLE_SEED,
    runSteps: (app) => app.selectOption("Digital"),
    expectedText: "It is the same one",
  },
  {
    name: "humidor-delete",
    url: "/humidors/cabinet/edit",
    data: LONG_NAMES_SEED,
    runSteps: (app) => app.pressButton("Delete humidor"),
    expectedText: "This cannot be undone.",
  },
];

const EDIT_READING = { url: "/readings/reading-1", data: buildHumidorSeed([68, 69, 68]) };

const READING_FORM_STATES: ScreenState[] = [
  {
    name: "reading-empty",
    url: "/readings/new",
    data: NEW_HUMIDOR_SEED,
    expectedText: "Your target is",
  },
  {
    name: "reading-preview",
    url: "/readings/new?humidorId=study",
    data: SAMPLE_SEED,
    runSteps: (app) => app.fillFields({ Temperature: "22.0", Humidity: "66" }),
    expectedText: "saved 71",
  },
  {
    name: "reading-fahrenheit",
    url: "/readings/new",
    data: FAHRENHEIT_SEED,
    runSteps: (app) => app.fillFields({ Humidity: "68.6", Temperature: "71.6" }),
    expectedText: "Displayed 69",
  },
  {
    name: "reading-long-names",
    url: "/readings/new",
    data: LONG_NAMES_SEED,
    expectedText: LONG_NAMES[1],
  },
  {
    name: "reading-ten-humidors",
    url: "/readings/new?humidorId=humidor-7",
    data: TEN_HUMIDORS_SEED,
    expectedText: "Save and next",
  },
  {
    name: "reading-invalid",
    url: "/readings/new",
    data: NEW_HUMIDOR_SEED,
    runSteps: async (app) => {
      await app.page.getByLabel("When").fill("2027-03-11T12:00");
      await app.submitForm({ Humidity: "101", Temperature: "60" });
    },
    expectedText: "not in the future",
  },
  {
    name: "reading-failed-write",
    url: "/readings/new?fault=write",
    data: NEW_HUMIDOR_SEED,
    runSteps: (app) => app.submitForm({ Humidity: "66" }),
    expectedText: "Could not save",
  },
  {
    name: "reading-saved",
    url: "/readings/new",
    data: NEW_HUMIDOR_SEED,
    runSteps: (app) => app.submitForm({ Humidity: "66" }),
    expectedText: "Saved 66%",
  },
  {
    name: "reading-temperature-hint",
    url: "/readings/new",
    data: buildHumidorSeed([70]),
    runSteps: (app) => app.submitForm({ Humidity: "66", Temperature: "22" }),
    expectedText: "4 °C warmer",
  },
  {
    name: "reading-falling-hint",
    url: "/readings/new",
    data: buildHumidorSeed([70, 68]),
    runSteps: (app) => app.submitForm({ Humidity: "66" }),
    expectedText: "Down 4 points",
  },
  {
    name: "reading-two-hints",
    url: "/readings/new",
    data: buildHumidorSeed([70, 68]),
    runSteps: (app) => app.submitForm({ Humidity: "66", Temperature: "22" }),
    expectedText: "4 °C warmer",
  },
  {
    name: "reading-sequence",
    url: "/readings/all",
    data: COLLECTION_SEED,
    runSteps: async (app) => {
      await app.pressButton("Skip");
      await app.fillFields({ Humidity: "64" });
    },
    expectedText: "2 of 6",
  },
  {
    name: "reading-far-value",
    url: "/readings/new",
    data: buildHumidorSeed([68]),
    runSteps: (app) => app.fillFields({ Humidity: "86" }),
    expectedText: "Far from",
  },
  {
    name: "reading-stall-hint",
    url: "/readings/new",
    data: buildSeasoningSeed(2, [62, 62, 62, 62]),
    runSteps: (app) => app.submitForm({ Humidity: "63" }),
    expectedText: "Flat for 3 days",
  },
  { ...EDIT_READING, name: "reading-edit", expectedText: "saved 68" },
  {
    ...EDIT_READING,
    name: "reading-delete",
    runSteps: (app) => app.pressButton("Delete reading"),
    expectedText: "Delete this reading?",
  },
];

export const FORM_STATES = [...HUMIDOR_FORM_STATES, ...READING_FORM_STATES];
