import { createContext } from "react";

import type { LocalDate } from "@/domain/dates";

export const TimeContext = createContext<Date | null>(null);

/** Separate from the time, so that its consumers render only once a day. */
export const TodayContext = createContext<LocalDate | null>(null);
