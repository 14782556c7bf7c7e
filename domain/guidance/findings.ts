import type { Trend } from "@/domain/readings/trends";
import type { Reading } from "@/domain/records";
import type { StepRemedy } from "@/domain/seasoning/progress";

export type Remedy =
  | StepRemedy
  | "watchSoak"
  | "stopTimer"
  | "keepLidClosed"
  | "swapPacks"
  | "followGuide"
  | "resumeSeasoning"
  | "seasonBox"
  | "checkDishAndLid"
  | "takeReading"
  | "measureAfterSwap"
  | "correctReading"
  | "confirmReading"
  | "measureWhenSettled"
  | "addNoWater"
  | "waitForRefill"
  | "checkSeal"
  | "refill"
  | "removeMoisture"
  | "restoreHumidifier"
  | "lowerTemperature"
  | "testHygrometer"
  | "waitForSaltTest"
  | "enterSaltTestResult"
  | "none";

/** The evidence of each type of finding. */
export interface Evidence {
  soaking: { startedAt: string };
  packSeasoning: { dayNumber: number };
  packSeasoningEnded: null;
  startHere: null;
  staleReading: { takenAt: string; wasFalling: boolean };
  offsetChanged: { savedRh: number; currentRh: number };
  hygrometerChanged: null;
  suspectReading: { previous: Reading; latest: Reading };
  mouldRisk: { since: string };
  tooWarm: { tempC: number; takenAt: string };
  stalled: null;
  seasoningStep: null;
  falling: Trend;
  slowlyDrying: Trend;
  dropped: Pick<Trend, "points" | "startedAt">;
  tooDry: { distance: number; since: string };
  slightlyHigh: { distance: number; since: string };
  tooHumid: { distance: number; since: string };
  rising: Trend;
  backInRange: null;
  saltTestReady: null;
  saltTestRunning: { endsAt: Date };
  untestedHygrometer: null;
  seasoningPaused: null;
  timerRunning: { startedAt: string };
  steady: null;
  inRange: null;
}

export type FindingType = keyof Evidence;

export type Finding<Type extends FindingType = FindingType> = {
  [Key in Type]: { type: Key; evidence: Evidence[Key]; remedy: Remedy };
}[Type];
