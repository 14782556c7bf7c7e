import { formatNumber } from "@/domain/numbers";
import type { TargetRange } from "@/domain/records";

/** "1 day", "14 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** "+5", "−5", "±0". */
export function formatOffset(offset: number): string {
  if (offset === 0) return "±0";
  return offset > 0 ? `+${offset}` : formatNumber(offset);
}

/** "65–70". */
export function formatRange({ targetMin, targetMax }: TargetRange): string {
  return `${targetMin}–${targetMax}`;
}

/** "9:05", or "1:09:05" from one hour on. */
export function formatDuration(totalSeconds: number): string {
  const padDigits = (value: number) => String(value).padStart(2, "0");
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "Today", "Yesterday", "16 days ago". */
export function formatDaysAgo(dayCount: number): string {
  if (dayCount <= 0) return "Today";
  return dayCount === 1 ? "Yesterday" : `${formatCount(dayCount, "day")} ago`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** The words after "every": "day", "14 days". */
export function formatInterval(intervalDays: number): string {
  return intervalDays === 1 ? "day" : `${intervalDays} days`;
}

/** Expresses `totalSeconds` in its largest whole unit, from minutes to days. */
export function splitElapsedTime(totalSeconds: number): { value: number; unit: string } {
  const minutes = Math.floor(totalSeconds / 60);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return { value: days, unit: days === 1 ? "day" : "days" };
  if (hours > 0) return { value: hours, unit: hours === 1 ? "hour" : "hours" };
  return { value: minutes, unit: "min" };
}
