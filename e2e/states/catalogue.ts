import { CARE_STATES } from "./careStates";
import { FORM_STATES } from "./formStates";
import { GENERAL_STATES } from "./generalStates";
import { OVERVIEW_STATES } from "./overviewStates";
import { REMINDER_STATES } from "./reminderStates";

/** Every screen in every state. A state added here gets screenshots and accessibility checks. */
export const SCREEN_STATES = [
  ...OVERVIEW_STATES,
  ...FORM_STATES,
  ...CARE_STATES,
  ...REMINDER_STATES,
  ...GENERAL_STATES,
];
