import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import type { ReminderTask } from "@/domain/records";

import { humidorWritten, snapshotLoaded } from "../actions";

/** Oldest task first. */
const initialState: ReminderTask[] = [];

/** Keeps the identity of each unchanged task, so that its row does not render again. */
function replaceTasks(
  state: ReminderTask[],
  action: PayloadAction<{ tasks: ReminderTask[] }>,
): ReminderTask[] {
  const previousById = new Map(original(state).map((task) => [task.id, task]));
  return action.payload.tasks.map((task) => {
    const previous = previousById.get(task.id);
    return previous && shallowEqual(previous, task) ? previous : task;
  });
}

export const tasksSlice = createSlice({
  name: "tasks",
  initialState,
  reducers: { tasksWritten: replaceTasks },
  extraReducers: (builder) => {
    builder.addCase(snapshotLoaded, replaceTasks).addCase(humidorWritten, replaceTasks);
  },
});

export const { tasksWritten } = tasksSlice.actions;
