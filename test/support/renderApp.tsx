import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState, BackHandler } from "react-native";

import { AppProviders } from "@/components/shell/AppProviders";
import { systemClock } from "@/services/clock";
import type { Services } from "@/services/types";
import { createStore } from "@/store/createStore";
import { loadAppData } from "@/store/data/operations";
import { startApp } from "@/store/startup/thunks";

import { HUMIDOR_ID, type PartialAppData } from "./builders";
import { createTestServices, TEST_LOCALE } from "./createTestServices";
import { DEFAULT_NOW } from "./fakeClock";
import { advanceTimers, registerAppStateListener, registerBackHandler } from "./interactions";
import { seedRepository } from "./seedRepository";

export const DETAIL_ROUTE = `/humidors/${HUMIDOR_ID}`;

interface AppOptions extends PartialAppData {
  route?: string;
  services?: Partial<Services>;
  /** Configures the fakes after seeding, before the first render. */
  beforeLaunch?: (services: ReturnType<typeof createTestServices>) => void;
}

/** Renders the real routes and store over fakes. The clock follows Jest's fake timers. */
export async function renderApp({
  route = "/",
  services: overrides,
  beforeLaunch,
  ...data
}: AppOptions = {}) {
  jest.useFakeTimers({ now: DEFAULT_NOW });
  jest.mocked(AppState.addEventListener).mockImplementation(registerAppStateListener);
  jest.spyOn(BackHandler, "addEventListener").mockImplementation(registerBackHandler);
  const services = createTestServices({ clock: systemClock, ...overrides });
  if (Object.keys(data).length > 0) await seedRepository(services.repository, data);
  beforeLaunch?.(services);

  let view: ReturnType<typeof renderRouter>;
  async function launchApp(initialUrl: string) {
    const store = createStore(services);
    void store.dispatch(startApp());
    view = renderRouter("./app", {
      initialUrl,
      wrapper: ({ children }) => (
        <AppProviders services={services} store={store}>
          {children}
        </AppProviders>
      ),
    });
    await advanceTimers({ seconds: 0 });
  }
  await launchApp(route);

  return {
    ...services,
    getPathname: () => view.getPathname(),
    getUrl: () => view.getPathnameWithParams(),
    loadData: () => services.repository.runQuery((reader) => loadAppData(reader, TEST_LOCALE)),
    /** Launches a new store over the same database, as after the app was killed. */
    async restartApp(initialUrl = "/") {
      screen.unmount();
      await launchApp(initialUrl);
    },
  };
}

export function grantPermission({ notifications }: ReturnType<typeof createTestServices>) {
  notifications.setPermission({ granted: true, canAskAgain: true });
}

export function denyPermission({ notifications }: ReturnType<typeof createTestServices>) {
  notifications.setPromptResult(false);
}
