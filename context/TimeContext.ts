import { createContext } from "react";

export const TimeContext = createContext<Date | null>(null);
