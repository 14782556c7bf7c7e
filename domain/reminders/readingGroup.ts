import { addLocalDays } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";

import { getEarlier, getLater } from "./chronology";

// With "Read all together", the reading tasks form one group. The first of them represents it.

/**
 * Returns `tasks` with one task in place of the group. It has the earliest `baseDate` of its members,
 * so that an extra reading of one humidor does not move it.
 */
export function mergeReadingGroup(tasks: ReminderTask[]): ReminderTask[] {
  const members = tasks.filter((task) => task.isGrouped);
  if (members.length === 0) return tasks;
  const group = members.reduce((merged, { baseDate, earliestDate }) => ({
    ...merged,
    baseDate: getEarlier(baseDate, merged.baseDate),
    earliestDate: earliestDate ? getLater(earliestDate, merged.earliestDate) : merged.earliestDate,
  }));
  return [group, ...tasks.filter((task) => !task.isGrouped)];
}

/** Adds a new humidor's reading task to the group, and dissolves a group of one. */
export function updateGroupMembership(tasks: ReminderTask[]): ReminderTask[] {
  const firstMember = tasks.find((task) => task.isGrouped);
  if (!firstMember) return tasks;
  const { intervalDays, timeOfDay } = firstMember;
  const isGrouped = tasks.filter((task) => task.kind === "reading").length > 1;
  return tasks.map((task) => {
    if (task.kind !== "reading") return task;
    const baseDate = addLocalDays(task.baseDate, intervalDays - task.intervalDays);
    return { ...task, isGrouped, enabled: true, intervalDays, timeOfDay, baseDate };
  });
}
