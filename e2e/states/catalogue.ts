import { ADVICE_STATES } from "./adviceStates";
import { CALIBRATION_STATES } from "./calibrationStates";
import { CARE_HISTORY_STATES } from "./careHistoryStates";
import { CHART_STATES } from "./chartStates";
import { ERROR_STATES } from "./errorStates";
import { FORM_STATES } from "./formStates";
import { IMPORT_STATES } from "./importStates";
import { OVERVIEW_STATES } from "./overviewStates";
import { REMINDER_STATES } from "./reminderStates";
import { SEASONING_STATES } from "./seasoningStates";
import { SETTINGS_STATES } from "./settingsStates";
import { SOAK_STATES } from "./soakStates";

/** Every screen in every state. A state added here gets screenshots and accessibility checks. */
export const SCREEN_STATES = [
  ...OVERVIEW_STATES,
  ...CHART_STATES,
  ...FORM_STATES,
  ...CALIBRATION_STATES,
  ...SEASONING_STATES,
  ...SOAK_STATES,
  ...CARE_HISTORY_STATES,
  ...REMINDER_STATES,
  ...IMPORT_STATES,
  ...ADVICE_STATES,
  ...SETTINGS_STATES,
  ...ERROR_STATES,
];
