import { createSelector } from "@reduxjs/toolkit";

import type { ReminderTask } from "@/domain/records";
import { type BuiltInTaskKind, getBuiltInTask, listScheduledTasks } from "@/domain/reminders/tasks";

import type { RootState } from "../createStore";

export function selectTasks(state: RootState): ReminderTask[] {
  return state.tasks;
}

export function selectTask(state: RootState, taskId: string): ReminderTask | undefined {
  return state.tasks.find((task) => task.id === taskId);
}

export function selectBuiltInTask(
  state: RootState,
  humidorId: string,
  kind: BuiltInTaskKind,
): ReminderTask {
  return getBuiltInTask(state.tasks, humidorId, kind);
}

export function selectRefilledAt(state: RootState, humidorId: string): string | null {
  return selectBuiltInTask(state, humidorId, "humidifier").lastDoneAt;
}

export const selectScheduledTasks = createSelector([selectTasks], listScheduledTasks);
