// Installs the gesture and animation mocks before any component loads.
import "expo-router/testing-library";

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { set } from "date-fns/set";
import { Platform } from "react-native";

import { SystemDateTimeInput } from "@/components/ui/SystemDateTimeInput";
import { buildHumidor } from "@/test/support/builders";
import { getButton, pressButton } from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DAY = { year: 2027, month: 2, date: 8 };
const TIME = { hours: 7, minutes: 45 };

const PICKER_ACTIONS = {
  async ios(label) {
    await pressButton(label);
    const wheel = screen.UNSAFE_getByType(DateTimePicker);
    await fireEventAsync(wheel, "valueChange", {}, set(wheel.props.value, { ...DAY, ...TIME }));
    await pressButton("OK");
  },

  /** Like the real dialogs, each changes only its own part of `value`. */
  async android(label) {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementation(({ mode, value, onValueChange }) =>
        onValueChange({}, set(value, mode === "date" ? DAY : TIME)),
      );
    await pressButton(label);
  },
};

it.each([
  ["When", "/readings/new", "Mar 8, 7:45"],
  ["Time of day", "/tasks/new", "7:45"],
])("fills %j from the system picker", async (label, route, expectedText) => {
  await renderApp({
    route,
    humidors: [buildHumidor()],
    services: { DateTimeInput: SystemDateTimeInput },
  });

  await PICKER_ACTIONS[Platform.OS](label);

  expect(getButton(label)).toHaveAccessibilityValue({ text: expectedText });
});
