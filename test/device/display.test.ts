import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import { displayService } from "@/services/device/display";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hideAsync: jest.fn(async () => {}),
}));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

describe("splash screen", () => {
  it("is held from the import of the module", () => {
    expect(preventAutoHideAsync).toHaveBeenCalled();
  });

  it("is hidden on request", () => {
    displayService.hideSplashScreen();

    expect(hideAsync).toHaveBeenCalled();
  });
});

describe("applyTheme", () => {
  it.each([
    ["system", "unspecified"],
    ["light", "light"],
    ["dark", "dark"],
  ] as const)("maps the mode %s to the color scheme %s", (mode, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

    displayService.applyTheme(mode, "#14191E");

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  it("sets the background color of the root view", () => {
    displayService.applyTheme("light", "#CFE6F0");

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith("#CFE6F0");
  });
});

describe("keepAwake", () => {
  const activeTags = new Set<string | undefined>();

  beforeEach(() => {
    activeTags.clear();
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
      activeTags.add(tag);
    });
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
      activeTags.delete(tag);
    });
  });

  it("lets the display sleep once the request is released", () => {
    const releaseRequest = displayService.keepAwake();

    releaseRequest();

    expect(activeTags.size).toBe(0);
  });

  it("keeps the display awake while another request is active", () => {
    const releaseFirstRequest = displayService.keepAwake();
    displayService.keepAwake();

    releaseFirstRequest();

    expect(activeTags.size).toBe(1);
  });
});
