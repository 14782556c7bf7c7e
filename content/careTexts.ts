import type { TaskCompletion } from "@/domain/records";

const BUILT_IN_TITLES = {
  humidifier: "Humidifier refilled",
  cleaning: "Humidor cleaned",
  hygrometerCheck: "Hygrometer checked",
};

export function describeCompletion({ kind, title }: TaskCompletion): string {
  return kind === "custom" ? title : BUILT_IN_TITLES[kind];
}
