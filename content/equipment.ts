import type { HygrometerType } from "@/domain/calibration";
import { type BoxType, type HumidifierType, HYGROMETER_TYPES } from "@/domain/records";
import { SOAK_ALARM_MINUTES, SOAK_WARNING_MINUTES } from "@/domain/soak";

export const BOX_LABELS: Record<BoxType, string> = {
  wood: "Wood",
  airtight: "Airtight",
  electric: "Electric cabinet",
};

export const HYGROMETER_LABELS: Record<HygrometerType, string> = {
  analog: "Analog",
  digital: "Digital",
};
export const HYGROMETER_OPTIONS = HYGROMETER_TYPES.map((value) => ({
  value,
  label: HYGROMETER_LABELS[value],
}));

interface Instructions {
  summary: string;
  steps: [string, string];
}

export interface HumidifierText {
  label: string;
  /** Completes "Leave … in". */
  noun: string;
  /** Completes "If it goes on, …". */
  dryingWarning: string;
  /** Completes "Measure again before you …". */
  refillPhrase: string;
  /** The button that records a refill. */
  refilledLabel: string;
  whenDry: Instructions;
  whenHumid: Instructions;
  /** Reverses `whenHumid`, and completes "… at 70% or less". */
  restorePhrase: string | null;
  /** Reverses `whenHumid` once the box is back in range. */
  restoreInstruction: string;
  moreCapacity: string;
  adviceEntryId: string;
}

const AIRING_STEP = "Leave the lid ajar for an hour.";

export const HUMIDIFIER_TEXTS: Record<HumidifierType, HumidifierText> = {
  soaked: {
    label: "Soaked humidifier",
    noun: "the humidifier",
    dryingWarning: "the humidifier may be running dry",
    refillPhrase: "re-soak the humidifier",
    refilledLabel: "I refilled it",
    whenDry: {
      summary: "The humidifier may be dry. Soak it.",
      steps: [
        `Soak the humidifier in distilled water for ${SOAK_WARNING_MINUTES} to ${SOAK_ALARM_MINUTES} minutes.`,
        "Let it drain, dry its outside and put it back.",
      ],
    },
    whenHumid: {
      summary: "Take the humidifier out.",
      steps: ["Take the humidifier out.", AIRING_STEP],
    },
    restorePhrase: "Put the humidifier back",
    restoreInstruction: "If the humidifier is out, put it back.",
    moreCapacity: "add a second humidifier",
    adviceEntryId: "humidity-too-low",
  },
  packs: {
    label: "Two-way packs",
    noun: "the packs",
    dryingWarning: "the packs may be running dry",
    refillPhrase: "replace the packs",
    refilledLabel: "I put in new packs",
    whenDry: {
      summary: "Check the packs.",
      steps: [
        "Feel each pack, and replace the stiff ones.",
        "If all are still soft, test the lid’s seal, or add a pack of the same level.",
      ],
    },
    whenHumid: {
      summary: "Air the box. Leave the packs in.",
      steps: [
        "Leave the packs in: they take up water. Remove any other source of water.",
        AIRING_STEP,
      ],
    },
    restorePhrase: null,
    restoreInstruction: "Leave the packs in.",
    moreCapacity: "use more packs, or swap them all for a higher level",
    adviceEntryId: "choosing-packs",
  },
  beads: {
    label: "Beads or gel",
    noun: "the beads or gel",
    dryingWarning: "the beads or gel may be running dry",
    refillPhrase: "top up the beads or gel",
    refilledLabel: "I topped up",
    whenDry: {
      summary: "Top up the beads or gel.",
      steps: ["Top up the beads or gel, as their maker says.", "Measure again tomorrow."],
    },
    whenHumid: {
      summary: "Take the beads or gel out to dry.",
      steps: ["Take the beads or gel out to dry.", AIRING_STEP],
    },
    restorePhrase: "Put the beads or gel back",
    restoreInstruction: "If the beads or gel are out, put them back.",
    moreCapacity: "add more beads or gel",
    adviceEntryId: "beads-and-gel",
  },
  electronic: {
    label: "Electronic",
    noun: "the unit",
    dryingWarning: "the reservoir may be running dry",
    refillPhrase: "refill the reservoir",
    refilledLabel: "I refilled it",
    whenDry: {
      summary: "Check the unit’s water and power.",
      steps: [
        "Refill the reservoir with distilled water.",
        "Check that the unit has power, and its set point.",
      ],
    },
    whenHumid: {
      summary: "Lower the unit’s set point.",
      steps: ["Lower the unit’s set point. It cannot remove water.", "Air the box for an hour."],
    },
    restorePhrase: null,
    restoreInstruction: "Set the unit to the middle of your range.",
    moreCapacity: "check the power and any drain hole, then raise the set point",
    adviceEntryId: "electronic-units",
  },
};
