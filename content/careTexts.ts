import type { HumidifierType, TaskCompletion } from "@/domain/records";

const REFILL_TITLES: Record<HumidifierType, string> = {
  soaked: "Humidifier refilled",
  packs: "Packs checked",
  beads: "Beads or gel topped up",
  electronic: "Reservoir refilled",
};

export function describeCompletion({
  kind,
  title,
  humidifierType,
  sourceId,
}: Pick<TaskCompletion, "kind" | "title" | "humidifierType"> & Partial<TaskCompletion>): string {
  switch (kind) {
    case "humidifier":
      return REFILL_TITLES[humidifierType];
    case "cleaning":
      return "Humidor cleaned";
    case "hygrometerCheck":
      return sourceId ? "Hygrometer tested" : "Hygrometer checked";
    case "custom":
      return title;
  }
}
