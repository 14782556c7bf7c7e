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
/** The default directory of expo-sqlite. */
const DATABASE_DIRECTORY = { domain: "file", path: "SQLite" };
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
      const include = [{ $: DATABASE_DIRECTORY }];
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { include } },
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

/**
 * Excludes everything from cloud backups, and limits a device-to-device transfer to the database.
 * From Android 12 on, `allowBackup: false` does not apply to that transfer.
 */
const withAndroidTransferRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesResource, withRulesReference]);

export default withAndroidTransferRules;
