import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import packageJson from "@/package.json";
import { darkPalette, lightPalette } from "@/styles/palettes";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = ["package.json", "app.config.ts", "plugins", "assets"];
const MAIN_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const DEBUG_MANIFEST = "android/app/src/debug/AndroidManifest.xml";
const ANDROID_RESOURCES = "android/app/src/main/res";
const INFO_PLIST = "ios/HumidorCare/Info.plist";
const APP_DELEGATE = "ios/HumidorCare/AppDelegate.swift";
const XCODE_PROJECT = "ios/HumidorCare.xcodeproj/project.pbxproj";
const ENTITLEMENTS = "ios/HumidorCare/HumidorCare.entitlements";

type Variant = "default" | "development";

let outputDirectory: string;

/** Runs `expo prebuild` on a copy of the project, because it writes next to package.json. */
function generateNativeProject(variant: Variant): void {
  const projectDirectory = path.join(outputDirectory, variant);
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_ROOT, "node_modules");
  symlinkSync(modulesDirectory, path.join(projectDirectory, "node_modules"), "junction");

  const cliPath = path.join(modulesDirectory, "expo/bin/cli");
  execFileSync(process.execPath, [cliPath, "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "pipe",
    env: {
      ...process.env,
      APP_VARIANT: variant === "default" ? undefined : variant,
      IOS_DEVELOPMENT_BUNDLE_ID: undefined,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}

function readGeneratedFile(filePath: string, variant: Variant = "default"): string {
  return readFileSync(path.join(outputDirectory, variant, filePath), "utf8");
}

function formatRemovedPermission(permission: string): string {
  return `<uses-permission android:name="${permission}" tools:node="remove"/>`;
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "humidor-care-prebuild-"));
  generateNativeProject("default");
  generateNativeProject("development");
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe("Android project", () => {
  it.each([
    "android.permission.INTERNET",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ])("removes %s from the merged manifest", (permission) => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain(formatRemovedPermission(permission));
  });

  it("declares only the exact alarm and vibration permissions", () => {
    const elements = readGeneratedFile(MAIN_MANIFEST).match(/<uses-permission[^>]*>/g);

    expect(elements?.filter((element) => !element.includes('tools:node="remove"'))).toEqual([
      '<uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM"/>',
      '<uses-permission android:name="android.permission.VIBRATE"/>',
    ]);
  });

  it("does not grant INTERNET to debug builds", () => {
    expect(readGeneratedFile(DEBUG_MANIFEST)).not.toContain("android.permission.INTERNET");
  });

  it.each([
    ["allowBackup", "false"],
    ["dataExtractionRules", "@xml/data_extraction_rules"],
    ["enableOnBackInvokedCallback", "false"],
    ["screenOrientation", "portrait"],
    ["scheme", "humidorcare"],
  ])("sets android:%s to %s", (attribute, value) => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain(`android:${attribute}="${value}"`);
  });

  it.each([
    ["cloud-backup", '<exclude domain="file" path="."/>'],
    ["device-transfer", '<include domain="file" path="SQLite"/>'],
  ])("has for %s the rule %s", (sectionName, expectedRule) => {
    const rules = readGeneratedFile(`${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`);
    const section = rules.match(new RegExp(`<${sectionName}>.*</${sectionName}>`, "s"))?.[0];

    expect(section.match(/<\w+ domain="file".*>/g)).toEqual([expectedRule]);
  });

  it.each(["applicationId 'com.humidorcare.app'", `versionName "${packageJson.version}"`])(
    "builds with %s",
    (setting) => {
      expect(readGeneratedFile("android/app/build.gradle")).toContain(setting);
    },
  );

  it.each([
    ["values", "splashscreen_background", "#12222F"],
    ["values", "colorAccent", lightPalette.primary],
    ["values-night", "colorAccent", darkPalette.primary],
  ])("sets %s/%s to %s", (directory, name, color) => {
    expect(readGeneratedFile(`${ANDROID_RESOURCES}/${directory}/colors.xml`)).toContain(
      `<color name="${name}">${color}</color>`,
    );
  });

  it("has no separate splash colour for dark mode", () => {
    expect(readGeneratedFile(`${ANDROID_RESOURCES}/values-night/colors.xml`)).not.toContain(
      "splash",
    );
  });
});

describe("Android project with APP_VARIANT=development", () => {
  it("grants INTERNET to debug builds", () => {
    expect(readGeneratedFile(DEBUG_MANIFEST, "development")).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
    );
  });

  it("leaves the manifest of release builds unchanged", () => {
    expect(readGeneratedFile(MAIN_MANIFEST, "development")).toBe(readGeneratedFile(MAIN_MANIFEST));
  });
});

describe("iOS project", () => {
  it("has no entitlement other than time-sensitive notifications", () => {
    expect(readGeneratedFile(ENTITLEMENTS).match(/<key>.*<\/key>/g)).toEqual([
      "<key>com.apple.developer.usernotifications.time-sensitive</key>",
    ]);
  });

  it.each([
    [INFO_PLIST, "<string>EXExpoAppSceneDelegate</string>"],
    [APP_DELEGATE, "ExpoAppDelegate, ExpoReactNativeFactoryProvider"],
  ])("adopts the scene life cycle in %s", (filePath, expectedText) => {
    expect(readGeneratedFile(filePath)).toContain(expectedText);
  });

  it("excludes the database directory from backups before a scene connects", () => {
    expect(readGeneratedFile(APP_DELEGATE)).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*return super\.application\(application, didFinish/s,
    );
  });

  it.each(["UIBackgroundModes", "UIFileSharingEnabled", "UsageDescription"])(
    "has no %s key",
    (key) => {
      expect(readGeneratedFile(INFO_PLIST)).not.toContain(key);
    },
  );

  it.each([
    ["CFBundleDisplayName", "Humidor Care"],
    ["CFBundleShortVersionString", packageJson.version],
    ["UIUserInterfaceStyle", "Automatic"],
  ])("sets %s to %s", (key, value) => {
    expect(readGeneratedFile(INFO_PLIST)).toMatch(
      new RegExp(`<key>${key}</key>\\s*<string>${value}</string>`),
    );
  });

  it("builds with the bundle identifier com.humidorcare.app", () => {
    expect(readGeneratedFile(XCODE_PROJECT)).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.humidorcare\.app"?;/,
    );
  });

  it("disables over-the-air updates", () => {
    expect(readGeneratedFile("ios/HumidorCare/Supporting/Expo.plist")).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});

describe("iOS project with APP_VARIANT=development", () => {
  it("has no entitlement", () => {
    expect(readGeneratedFile(ENTITLEMENTS, "development")).not.toContain("<key>");
  });

  it("has its own bundle identifier", () => {
    expect(readGeneratedFile(XCODE_PROJECT, "development")).toContain("com.humidorcare.app.dev");
  });
});
