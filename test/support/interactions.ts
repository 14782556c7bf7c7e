import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import type { Duration } from "date-fns";
import { add } from "date-fns/add";
import { milliseconds } from "date-fns/milliseconds";

import { DOUBLE_TAP_INTERVAL_MS } from "@/utils/tapGuard";

const TRANSITION_END_MS = 300;

type Matcher = string | RegExp;

const backHandlers = new Set<() => boolean>();
const appStateListeners = new Set<(state: string) => void>();

export function registerAppStateListener(_type: string, listener: (state: string) => void) {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}

export function registerBackHandler(_type: string, handler: () => boolean) {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
}

/** Presses Android's back button. The newest handler that returns true consumes the press. */
export function pressBackButton(): Promise<boolean> {
  return act(async () => [...backHandlers].reverse().some((handler) => handler()));
}

/** Lets `duration` pass with the app in the foreground. */
export function advanceTimers(duration: Duration): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds(duration)));
}

/** Lets `duration` pass with JavaScript timers stopped, then returns to the foreground. */
export async function returnFromBackground(duration: Duration = {}): Promise<void> {
  const returnTime = add(new Date(), duration);
  await waitForDoubleTapInterval();
  jest.setSystemTime(Math.max(Date.now(), returnTime.getTime()));
  await act(async () => appStateListeners.forEach((listener) => listener("active")));
}

let lastPressTime = 0;

async function waitForDoubleTapInterval(): Promise<void> {
  const elapsedMs = Date.now() - lastPressTime;
  if (elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS) {
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS - elapsedMs));
  }
}

async function pressElement(element, eventName = "press", ...eventData): Promise<void> {
  await waitForDoubleTapInterval();
  lastPressTime = Date.now();
  await fireEventAsync(element, eventName, ...eventData);
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_END_MS));
}

export function getButton(name: Matcher) {
  return screen.getByRole("button", { name });
}

export function queryButton(name: Matcher) {
  return screen.queryByRole("button", { name });
}

export function pressButton(name: Matcher): Promise<void> {
  return pressElement(getButton(name));
}

/** Presses twice before anything renders in between. */
export async function doubleTapButton(name: Matcher): Promise<void> {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function pressRadio(name: Matcher): Promise<void> {
  return pressElement(screen.getByRole("radio", { name }));
}

export function pressSwitch(name: Matcher): Promise<void> {
  const element = screen.getByRole("switch", { name });
  return pressElement(element, "valueChange", !element.props.accessibilityState.checked);
}

export async function holdButton(name: Matcher): Promise<void> {
  await pressElement(getButton(name), "pressIn");
  await advanceTimers({ seconds: 3 });
}

/** Presses the action behind the first row that has one named `label`. */
export function pressSwipeAction(label: "Edit" | "Delete"): Promise<void> {
  return pressElement(screen.getAllByText(label, { includeHiddenElements: true })[0]);
}

export function fillField(label: string, text: string): Promise<void> {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function pickDate(label: string, date: Date | string): Promise<void> {
  return fireEventAsync(screen.getByLabelText(label), "change", new Date(date));
}

export async function openMenuItem(name: string): Promise<void> {
  await pressButton("Open menu");
  await pressElement(screen.getByLabelText(name));
}

/** Saves a reading from any screen that has a "New reading" button. */
export async function saveReading(humidity: string, { temperature = "", takenAt = "" } = {}) {
  await pressButton("New reading");
  await fillField("Humidity", humidity);
  if (temperature) await fillField("Temperature", temperature);
  if (takenAt) await pickDate("When", takenAt);
  await pressButton("Save");
}
