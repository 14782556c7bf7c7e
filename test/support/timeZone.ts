import { runInThisContext } from "node:vm";

/** Jest gives tests a copy of `process.env`. Only the real one resets the engine's time zone. */
const environment = runInThisContext("process.env");
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

export function resetTimeZone(): void {
  setTimeZone(initialTimeZone);
}
