// Installs the gesture and animation mocks before any component loads.
import "expo-router/testing-library";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEventAsync, render, screen } from "@testing-library/react-native";
import { set } from "date-fns/set";
import { createElement } from "react";
import { Platform } from "react-native";

import { AppProviders } from "@/components/shell/AppProviders";
import { SystemDateTimeInput } from "@/components/ui/SystemDateTimeInput";
import { createStore } from "@/store/createStore";
import { startApp } from "@/store/startup/thunks";
import { createTestServices } from "@/test/support/createTestServices";
import { advanceTimers, pressButton } from "@/test/support/interactions";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 2, 10, 12);
const DAY = { date: 8 };
const TIME = { hours: 7, minutes: 45 };
/** Like the real pickers, each mode changes only its own part of `value`. */
const CHOICES = { date: DAY, time: TIME, datetime: { ...DAY, ...TIME } };

const PICKER_ACTIONS = {
  async ios({ isConfirmed }) {
    await pressButton("When");
    const wheel = screen.UNSAFE_getByType(DateTimePicker);
    const { value, mode } = wheel.props;
    await fireEventAsync(wheel, "valueChange", {}, set(value, CHOICES[mode]));
    if (isConfirmed) await pressButton("OK");
    else await fireEventAsync(wheel, "dismiss");
  },

  /** Without `isConfirmed`, the time dialog is canceled. */
  async android({ isConfirmed }) {
    jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ mode, value, onValueChange }) => {
      if (isConfirmed || mode === "date") onValueChange({}, set(value, CHOICES[mode]));
    });
    await pressButton("When");
  },
};

/** Resolves to the mock of `onChange`. */
async function renderInput(mode) {
  jest.useFakeTimers();
  const onChange = jest.fn();
  const input = createElement(SystemDateTimeInput, {
    mode,
    label: "When",
    value: INITIAL_VALUE,
    onChange,
  });
  const services = createTestServices();
  const store = createStore(services);
  void store.dispatch(startApp());
  render(createElement(AppProviders, { services, store }, input));
  await advanceTimers({ seconds: 0 });
  return onChange;
}

it.each([
  ["datetime", new Date(2027, 2, 8, 7, 45)],
  ["date", new Date(2027, 2, 8, 12)],
  ["time", new Date(2027, 2, 10, 7, 45)],
])("reports a confirmed choice once in the mode %s", async (mode, expectedValue) => {
  const onChange = await renderInput(mode);

  await PICKER_ACTIONS[Platform.OS]({ isConfirmed: true });

  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});

it("discards a choice that is not confirmed", async () => {
  const onChange = await renderInput("datetime");

  await PICKER_ACTIONS[Platform.OS]({ isConfirmed: false });

  expect(onChange).not.toHaveBeenCalled();
});
