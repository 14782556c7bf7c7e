import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";
import path from "node:path";

const RULES_RESOURCE_NAME = "data_extraction_rules";
/** The database is in the `file` domain; the texts of pending notifications are in `sharedpref`. */
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
        },
      });
      return modConfig;
    },
  ]);

const withRulesReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

/** On Android 12 and later, `allowBackup: false` alone still permits device-to-device transfer. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesResource, withRulesReference]);

export default withoutAndroidBackup;
