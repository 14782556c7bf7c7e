import type { Duration } from "date-fns";
import { add } from "date-fns/add";

import type { Clock } from "@/services/types";

/** Noon on Wednesday, 10 March 2027, in the local time zone. */
export const DEFAULT_NOW = new Date(2027, 2, 10, 12);

interface FakeClock extends Clock {
  setNow(now: Date): void;
  /** A negative `duration` sets the clock back. */
  advanceTime(duration: Duration): void;
}

/** Returns the ISO timestamp that is `offset` after `DEFAULT_NOW`, such as `{ days: -3 }`. */
export function getTimestamp(offset: Duration = {}): string {
  return add(DEFAULT_NOW, offset).toISOString();
}

export function createFakeClock(initialNow = DEFAULT_NOW): FakeClock {
  let now = initialNow;
  return {
    getNow: () => new Date(now),
    setNow(nextNow) {
      now = nextNow;
    },
    advanceTime(duration) {
      now = add(now, duration);
    },
  };
}
