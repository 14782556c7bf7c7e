import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import type { DisplayService } from "../types";

// The library requires module scope for this call, because the first render hides the splash screen.
SplashScreen.preventAutoHideAsync().catch(console.warn);

let keepAwakeRequestCount = 0;

export const displayService: DisplayService = {
  hideSplashScreen() {
    SplashScreen.hideAsync().catch(console.warn);
  },

  applyTheme(mode, backgroundColor) {
    Appearance.setColorScheme(mode === "system" ? "unspecified" : mode);
    setBackgroundColorAsync(backgroundColor).catch(console.warn);
  },

  keepAwake() {
    // Each request has its own tag, so that releasing one leaves the others active.
    keepAwakeRequestCount += 1;
    const tag = `request-${keepAwakeRequestCount}`;
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },
};
