import { AndroidConfig, withDangerousMod, type ConfigPlugin } from "expo/config-plugins";
import path from "node:path";

const INTERNET_PERMISSION = "android.permission.INTERNET";
const DEBUG_SOURCE_SETS = ["debug", "debugOptimized"];

async function addInternetPermission(manifestPath: string): Promise<void> {
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = androidManifest.manifest["uses-permission"] ?? [];
  androidManifest.manifest["uses-permission"] = [
    ...permissions.filter((permission) => permission.$["android:name"] !== INTERNET_PERMISSION),
    // `replace` overrides the `remove` marker of the main manifest, which has a lower priority.
    { $: { "android:name": INTERNET_PERMISSION, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, androidManifest);
}

/**
 * Lets debug builds reach Metro. Only the debug manifests change, so a release build of the same
 * generated project has no INTERNET permission.
 */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);

export default withDebugInternetPermission;
