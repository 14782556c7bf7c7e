import { createSelector } from "@reduxjs/toolkit";

import { getCareIcon } from "@/content/taskIcons";
import { DEFAULT_EQUIPMENT, type Equipment } from "@/domain/equipment";
import { isRefillUnneeded } from "@/domain/guidance/refillNeed";
import type { ReminderTask } from "@/domain/records";
import { type BuiltInTaskKind, getBuiltInTask, listScheduledTasks } from "@/domain/reminders/tasks";
import { getReadingGroupTitle, getTaskTitle } from "@/domain/reminders/taskTitles";
import type { IconName } from "@/styles/icons";
import { joinDetails } from "@/utils/plainText";
import { getTaskLink, type TaskLink } from "@/utils/taskLink";

import type { RootState } from "../createStore";
import { selectOverview, selectOverviews } from "../humidors/selectors";

export function selectTasks(state: RootState): ReminderTask[] {
  return state.tasks;
}

export function selectTask(state: RootState, taskId?: string): ReminderTask | undefined {
  return state.tasks.find((task) => task.id === taskId);
}

export function selectBuiltInTask(
  state: RootState,
  humidorId: string,
  kind: BuiltInTaskKind,
): ReminderTask {
  return getBuiltInTask(state.tasks, humidorId, kind);
}

export const selectScheduledTasks = createSelector([selectTasks], listScheduledTasks);

/** Returns the task that represents "Read all together" while that is on. */
export function selectReadingGroup(state: RootState): ReminderTask | undefined {
  return state.tasks.find((task) => task.isGrouped);
}

/** True when enabling `task` would result in exactly two reading reminders. */
export function selectIsSecondReadingReminder(state: RootState, task: ReminderTask): boolean {
  const enabledCount = state.tasks.filter(
    ({ kind, enabled }) => kind === "reading" && enabled,
  ).length;
  return task.kind === "reading" && !task.enabled && enabledCount === 1;
}

// A row's selectors run once more after its humidor is deleted, so the next ones must not throw.

function selectEquipment(state: RootState, { humidorId }: ReminderTask): Equipment {
  return selectOverview(state, humidorId)?.humidor ?? DEFAULT_EQUIPMENT;
}

export function selectTaskTitle(state: RootState, task: ReminderTask): string {
  return task.isGrouped
    ? getReadingGroupTitle(selectOverviews(state).length)
    : getTaskTitle(task, selectEquipment(state, task).humidifierType);
}

export function selectTaskIcon(state: RootState, task: ReminderTask): IconName {
  return getCareIcon({
    kind: task.kind,
    humidifierType: selectEquipment(state, task).humidifierType,
  });
}

/** Undefined for the reading group, which belongs to every humidor. */
export function selectTaskHumidorName(state: RootState, task: ReminderTask): string | undefined {
  return task.isGrouped ? undefined : selectOverview(state, task.humidorId)?.humidor.name;
}

/** Returns the title, with the humidor's name when there are several. */
export function selectTaskLabel(state: RootState, task: ReminderTask): string {
  const hasSeveralHumidors = selectOverviews(state).length > 1;
  return joinDetails(
    selectTaskTitle(state, task),
    hasSeveralHumidors && selectTaskHumidorName(state, task),
  );
}

/** True for a refill that would be wrong at `time`. */
export function selectIsTaskUnneeded(state: RootState, task: ReminderTask, time: Date): boolean {
  const overview = task.kind === "humidifier" && selectOverview(state, task.humidorId);
  return !!overview && isRefillUnneeded(overview, state.tasks, time);
}

/** An unneeded refill has no link. */
export function selectTaskLink(state: RootState, task: ReminderTask, now: Date): TaskLink | null {
  return selectIsTaskUnneeded(state, task, now)
    ? null
    : getTaskLink(task, selectEquipment(state, task));
}
