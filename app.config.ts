import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "com.humidorcare.app";
// Expo transpiles only this file, so these values of styles/palettes.ts are repeated here.
const PRIMARY_COLORS = { light: "#0A5CB8", dark: "#7DB9FF" };
/** The icon's navy, for both themes: the system draws the splash screen before `themeMode` is read. */
const SPLASH_BACKGROUND_COLOR = "#12222F";

/** Permissions that the Expo template or a dependency declares, and that the app must not hold. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

const isDevelopmentVariant = process.env.APP_VARIANT === "development";

const IOS_RELEASE_SIGNING = {
  bundleIdentifier: APPLICATION_ID,
  entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
};
/** For a free Apple account: no entitlement, and an identifier that no other team has registered. */
const IOS_DEVELOPMENT_SIGNING = {
  bundleIdentifier: process.env.IOS_DEVELOPMENT_BUNDLE_ID ?? `${APPLICATION_ID}.dev`,
};

const config: ExpoConfig = {
  name: "Humidor Care",
  slug: "humidor-care",
  version,
  scheme: "humidorcare",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: PRIMARY_COLORS.light,
  experiments: { typedRoutes: true, reactCompiler: true },
  ios: {
    ...(isDevelopmentVariant ? IOS_DEVELOPMENT_SIGNING : IOS_RELEASE_SIGNING),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/android-icon-foreground.png",
      backgroundImage: "./assets/android-icon-background.png",
      monochromeImage: "./assets/android-icon-monochrome.png",
    },
    allowBackup: false,
    // On Android 13 to 15 the predictive gesture bypasses `BackHandler`, which closes sheets.
    predictiveBackGestureEnabled: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so this entry must precede expo-notifications.
    "./plugins/withoutPushEntitlement.ts",
    "./plugins/withoutIosBackup.ts",
    "./plugins/withAndroidTransferRules.ts",
    ["./plugins/withAndroidAccentColor.ts", PRIMARY_COLORS],
    ...(isDevelopmentVariant ? ["./plugins/withDebugInternetPermission.ts"] : []),
    // An app built with the iOS 27 SDK is terminated at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-router", { sitemap: false }],
    // The app's text is English, so its layout stays left-to-right in every locale.
    ["expo-localization", { supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: PRIMARY_COLORS.light }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-dark.png",
        imageWidth: 160,
        backgroundColor: SPLASH_BACKGROUND_COLOR,
      },
    ],
    ["expo-status-bar", { style: "light" }],
  ],
};

export default config;
