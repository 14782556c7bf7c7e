type JsonObject = Record<string, unknown>;

const VERSION_2_HUMIDOR_FIELDS = {
  boxType: "wood",
  humidifierType: "soaked",
  maxTempC: 24,
  hygrometerChangedAt: null,
};
const VERSION_2_SEASONING_FIELDS = {
  method: "dish",
  pausedAt: null,
  reminderTime: null,
  isRepeat: false,
};
const VERSION_2_SETTINGS_FIELDS = {
  lastExportedAt: null,
  exportOfferDismissedAt: null,
  exactAlarmsOffered: false,
};

/** Leaves a malformed `value` unchanged, for validation to report. */
function addFields(value: unknown, fields: JsonObject): unknown {
  if (Array.isArray(value)) return value.map((record) => addFields(record, fields));
  return typeof value === "object" && value !== null ? { ...value, ...fields } : value;
}

/** Converts the unvalidated `content` of a version 1 export to version 2. */
export function upgradeVersion1(content: JsonObject): JsonObject {
  return {
    ...content,
    settings: addFields(content.settings, VERSION_2_SETTINGS_FIELDS),
    humidors: addFields(content.humidors, VERSION_2_HUMIDOR_FIELDS),
    seasonings: addFields(content.seasonings, VERSION_2_SEASONING_FIELDS),
  };
}
