import { clampToLimits } from "@/domain/limits";

export type Interval = [number, number];
export type Scale = (value: number) => number;

/** Maps `domain` onto `range`, clamped to its ends. A zero-length domain maps to the middle. */
export function createLinearScale(domain: Interval, range: Interval): Scale {
  const domainLength = domain[1] - domain[0];
  return (value) => {
    const fraction = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
    return range[0] + clampToLimits(fraction, { min: 0, max: 1 }) * (range[1] - range[0]);
  };
}
