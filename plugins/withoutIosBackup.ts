import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

/** The first statement of `application(_:didFinishLaunchingWithOptions:)`. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(
        at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/**
 * Excludes expo-sqlite's default directory from iCloud and computer backups at every launch. No
 * Expo API sets this attribute. Prebuild fails if the template no longer contains `LAUNCH_ANCHOR`.
 */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      tag: "database-backup-exclusion",
      comment: "//",
    }).contents;
    return modConfig;
  });

export default withoutIosBackup;
