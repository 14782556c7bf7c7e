import { createAction } from "@reduxjs/toolkit";

import type { HumidorOverview, ReminderTask } from "@/domain/records";

import type { Snapshot } from "./snapshot";

/** Replaces the stored state: at launch, after a restore and after deleting all data. */
export const snapshotLoaded = createAction<Snapshot>("snapshotLoaded");

/** A write to one humidor was committed. `overview` is null when the humidor was deleted. */
export const humidorWritten = createAction<{
  humidorId: string;
  overview: HumidorOverview | null;
  tasks: ReminderTask[];
}>("humidorWritten");
