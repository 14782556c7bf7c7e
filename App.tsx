import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/components/shell/AppProviders";
import type { Services } from "@/services/types";
import { createStore } from "@/store/createStore";
import { startApp } from "@/store/startup/thunks";
import { FONT_ASSETS } from "@/styles/typography";

const routeContext = require.context("./app");

/** Starts loading the data and the fonts first, so that both overlap the first render. */
export function registerApp(services: Services): void {
  const store = createStore(services);
  void store.dispatch(startApp());
  loadAsync(FONT_ASSETS).catch((error) => console.warn("Font loading failed", error));

  registerRootComponent(() => (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  ));
}
