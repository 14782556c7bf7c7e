import type { Settings, TableName, TableRecords } from "@/domain/records";

type RecordField = { [Table in TableName]: keyof TableRecords[Table] }[TableName];
type ExportField = RecordField | TableName | keyof Settings | "exportedAt" | "settings";

/** The user's name for each key of an export file. */
export const FIELD_LABELS: Record<string, string> = {
  exportedAt: "export date",
  settings: "list of settings",
  humidors: "list of humidors",
  readings: "list of readings",
  calibrations: "list of calibrations",
  seasonings: "list of seasonings",
  soakSessions: "list of soaks",
  reminderTasks: "list of reminders",
  taskCompletions: "care history",

  tempUnit: "temperature unit",
  notificationsAsked: "notification setting",
  themeMode: "appearance setting",
  lastExportedAt: "date of the last export",
  exportOfferDismissedAt: "export reminder date",
  exactAlarmsOffered: "alarm setting",

  id: "reference number",
  humidorId: "humidor",
  createdAt: "creation date",

  name: "name",
  targetMin: "minimum humidity",
  targetMax: "maximum humidity",
  hygrometerType: "hygrometer type",
  offset: "offset",
  offsetCalibratedAt: "calibration date",
  note: "note",
  cardColor: "card colour",
  saltTestStartedAt: "salt test timer",
  calibrationSkipped: "calibration status",
  setupDismissed: "checklist status",
  boxType: "kind of box",
  humidifierType: "kind of humidifier",
  maxTempC: "temperature limit",
  hygrometerChangedAt: "date of the hygrometer change",

  rawRh: "displayed humidity",
  correctedRh: "corrected humidity",
  offsetApplied: "offset",
  tempC: "temperature",
  takenAt: "date",
  duringSeasoning: "seasoning mark",

  referenceRh: "reference humidity",
  displayedRh: "displayed humidity",
  testedAt: "date",

  state: "status",
  currentStep: "current step",
  stepStartedAt: "step start time",
  completedSteps: "list of completed steps",
  earlierStepStarts: "list of earlier steps",
  startedAt: "start time",
  finishedAt: "end time",
  method: "method",
  pausedAt: "pause time",
  reminderTime: "reminder time",
  isRepeat: "repeat mark",

  stoppedAt: "end time",
  durationSec: "duration",

  kind: "task type",
  title: "title",
  intervalDays: "interval",
  timeOfDay: "time of day",
  enabled: "on/off setting",
  lastDoneAt: "completion date",
  nextDueDate: "due date",
  notificationId: "notification",
  completedAt: "date",
} satisfies Record<ExportField, string>;
