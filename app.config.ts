import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "com.humidorcare.app";
// Expo transpiles only this file, so these values of styles/palettes.ts are repeated here.
const BACKGROUND_COLORS = { light: "#CFE6F0", dark: "#14191E" };
const PRIMARY_COLORS = { light: "#0A5CB8", dark: "#7DB9FF" };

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
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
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
    "./plugins/withoutAndroidBackup.ts",
    ["./plugins/withAndroidAccentColor.ts", PRIMARY_COLORS],
    ...(isDevelopmentVariant ? ["./plugins/withDebugInternetPermission.ts"] : []),
    ["expo-router", { sitemap: false }],
    // The app's text is English, so its layout stays left-to-right in every locale.
    ["expo-localization", { supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: PRIMARY_COLORS.light }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: "./assets/splash-dark.png", backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
};

export default config;
