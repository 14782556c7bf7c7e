/** Covers a slow double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 1000;
/** The distance on each axis, in points, by which the second tap of a double tap may drift. */
export const DOUBLE_TAP_SLOP = 32;

export interface TapPosition {
  x: number;
  y: number;
}

interface Tap {
  controlId: string;
  /** Null for an activation by screen reader or keyboard. */
  position: TapPosition | null;
}

function isRepeatedTap(first: Tap, second: Tap): boolean {
  if (first.controlId === second.controlId) return true;
  if (!first.position || !second.position) return false;
  return (
    Math.abs(first.position.x - second.position.x) <= DOUBLE_TAP_SLOP &&
    Math.abs(first.position.y - second.position.y) <= DOUBLE_TAP_SLOP
  );
}

/**
 * The app's double-tap rule: for `DOUBLE_TAP_INTERVAL_MS` after a tap, another tap on the same
 * control or at the same position is ignored, whichever control is there by then.
 */
export function createTapGuard() {
  const listeners = new Set<() => void>();
  let lastTap: Tap | null = null;
  let guardedTap: Tap | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function setGuardedTap(tap: Tap | null): void {
    clearTimeout(timeout);
    guardedTap = tap;
    if (tap) timeout = setTimeout(() => setGuardedTap(null), DOUBLE_TAP_INTERVAL_MS);
    listeners.forEach((listener) => listener());
  }

  function recordTap(tap: Tap | null): void {
    lastTap = tap;
    setGuardedTap(tap);
  }

  return {
    recordTap,
    isTapIgnored: (tap: Tap) => guardedTap !== null && isRepeatedTap(guardedTap, tap),
    /** Called when an action ends, since that is when its result moves the controls. */
    restartInterval: () => setGuardedTap(lastTap),
    /** Called on text input: two taps with typing between them are no double tap. */
    clearLastTap: () => recordTap(null),
    getGuardedPosition: () => guardedTap?.position ?? null,
    addListener(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type TapGuard = ReturnType<typeof createTapGuard>;
