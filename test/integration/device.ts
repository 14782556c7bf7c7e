// Runs index.tsx and the Expo libraries' JavaScript on replacements of their native modules.
import { render, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { getMockContext } from "expo-router/testing-library";
import { randomUUID } from "node:crypto";
import { createElement } from "react";
import { AppRegistry, AppState, NativeModules } from "react-native";

import { createSqliteRepository } from "@/services/database/sqliteRepository";
import type { PartialAppData } from "@/test/support/builders";
import { DEFAULT_NOW } from "@/test/support/fakeClock";
import { advanceTimers, registerAppStateListener } from "@/test/support/interactions";
import { seedRepository } from "@/test/support/seedRepository";
import { createSqlJsDatabase } from "@/test/support/sqlJsConnection";

import { createNativeNotifications } from "./nativeNotifications";
import { createNativeSqlite } from "./nativeSqlite";

/** Evaluated once, for speed. Each launch evaluates index.tsx and its services again. */
const SHARED_MODULES = [
  "react",
  "react-native",
  "expo-file-system",
  "../../App",
  "@/components/ui/SystemDateTimeInput",
];
const ANDROID_PICKER_MODULES = [
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
];

export const databaseDirectory = new Directory(Paths.document, "SQLite");
const databaseFile = new File(databaseDirectory, "humidor-care.db");
/** Outside the app. Receives shared files, and is what the mock of the directory picker returns. */
const externalDirectory = new Directory("file:///mock/picked/directory");
export const notifications = createNativeNotifications();
const sqlite = createNativeSqlite();

export const nativeModules = {
  ...sqlite.modules,
  ...notifications.modules,
  ExpoCrypto: { randomUUID },
  ExpoLocalization: {
    getLocales: () => [{ temperatureUnit: "celsius", decimalSeparator: "." }],
    getCalendars: () => [{ uses24hourClock: true }],
  },
  ExpoNavigationBar: { setStyle: jest.fn(), setHidden: jest.fn() },
  ExpoSystemUI: { setBackgroundColorAsync: jest.fn() },
  ExpoSharing: { shareAsync: (uri) => new File(uri).copy(externalDirectory) },
  ExpoDocumentPicker: {
    /** Picks the first file of `externalDirectory`. */
    async getDocumentAsync() {
      const [file] = externalDirectory.list();
      const cachedCopy = new File(Paths.cache, file.name);
      await file.copy(cachedCopy);
      return { canceled: false, assets: [{ uri: cachedCopy.uri, name: file.name }] };
    },
  },
};

/** Every use of a network API since before the app's modules were evaluated. */
export const networkCalls: { api: string; url: unknown }[] = [];

function replaceNetworkApis() {
  for (const api of ["fetch", "XMLHttpRequest", "WebSocket"]) {
    globalThis[api] = function recordCall(url) {
      networkCalls.push({ api, url });
      throw new Error(`Unexpected network call: api=${api}, url=${url}`);
    };
  }
}

function replaceNativeModules() {
  for (const name of ANDROID_PICKER_MODULES) NativeModules[name] = {};
  const modulesCore = jest.requireMock("expo-modules-core");
  const requirePresetMock = modulesCore.requireNativeModule;
  modulesCore.requireNativeModule = (name) => nativeModules[name] ?? requirePresetMock(name);
  jest.doMock("expo-modules-core", () => modulesCore);

  // The preset has Expo Go's native module, with which expo-notifications skips its push setup.
  const expo = { ...jest.requireActual("expo"), isRunningInExpoGo: () => false };
  jest.doMock("expo", () => expo);
}

function loadSharedModules() {
  // Jest has no `require.context`, so the `require` of App.tsx inherits one while it is evaluated.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = getMockContext;
  for (const name of SHARED_MODULES) {
    const sharedModule = jest.requireActual(name);
    jest.doMock(name, () => sharedModule);
  }
  delete requirePrototype.context;
}

/** Evaluates index.tsx, and returns the component that it registers. */
function loadRootComponent() {
  let rootComponent;
  jest.isolateModules(() => {
    jest.spyOn(AppRegistry, "registerComponent").mockImplementation((_name, getComponent) => {
      rootComponent = getComponent();
    });
    jest.requireActual("@/index");
  });
  return rootComponent;
}

export async function launchApp() {
  render(createElement(loadRootComponent()));
  await advanceTimers({ seconds: 1 });
}

export async function terminateApp() {
  screen.unmount();
  await sqlite.closeDatabases();
}

export async function restartApp() {
  await terminateApp();
  await launchApp();
}

/** Removes the app's files, notifications and permission. The app must not be running. */
export function reinstallApp() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  notifications.resetState();
}

export function writeDatabaseFile(content: string | Uint8Array) {
  databaseDirectory.create({ idempotent: true });
  databaseFile.write(content);
}

/** Launches an installation that holds `data` and the notification permission. */
export async function launchWithData(data: PartialAppData) {
  const database = await createSqlJsDatabase();
  await seedRepository(createSqliteRepository(database.openConnection), data);
  writeDatabaseFile(database.exportFile());
  notifications.state.permission.granted = true;
  await launchApp();
}

beforeAll(async () => {
  replaceNetworkApis();
  replaceNativeModules();
  loadSharedModules();
  // Compiles SQLite now, because that takes real time, which the fake timers do not wait for.
  await createSqlJsDatabase();
  // In development, expo-sqlite opens a WebSocket to its inspector.
  globalThis.__DEV__ = false;
});

beforeEach(() => {
  jest.useFakeTimers({ now: DEFAULT_NOW });
  jest.clearAllMocks();
  jest.mocked(AppState.addEventListener).mockImplementation(registerAppStateListener);
  externalDirectory.create({ intermediates: true });
});

afterEach(async () => {
  await sqlite.closeDatabases();
  reinstallApp();
  externalDirectory.delete();
});
