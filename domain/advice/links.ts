import { usesSoakTimer } from "../equipment";
import type { Humidor } from "../records";

const FIRST_AID_TOPICS = ["mould", "beetles", "dried-out"] as const;
const HUMIDOR_SCREENS = [
  "calibration",
  "edit",
  "reading",
  "reminders",
  "seasoning",
  "soak",
] as const;

export type FirstAidTopic = (typeof FIRST_AID_TOPICS)[number];
export type HumidorScreen = (typeof HUMIDOR_SCREENS)[number];

type AdviceLink =
  | { kind: "entry"; entryId: string }
  | { kind: "firstAid"; topic: FirstAidTopic }
  | { kind: "humidor"; screen: HumidorScreen }
  | { kind: "absence" };

/** Accepts `advice/<entryId>`, `first-aid/<topic>`, `humidor/<screen>` and `away`. */
export function parseAdviceLink(href: string): AdviceLink | null {
  if (href === "away") return { kind: "absence" };
  const topic = FIRST_AID_TOPICS.find((name) => href === `first-aid/${name}`);
  if (topic) return { kind: "firstAid", topic };
  const screen = HUMIDOR_SCREENS.find((name) => href === `humidor/${name}`);
  if (screen) return { kind: "humidor", screen };
  const entryId = /^advice\/([a-z-]+)$/.exec(href)?.[1];
  return entryId ? { kind: "entry", entryId } : null;
}

/**
 * Returns the humidors for which a link may open `screen`: only `originHumidorId` if it exists,
 * and for the soak timer only those with a soaked humidifier.
 */
export function listTargetHumidors(
  screen: HumidorScreen,
  humidors: Humidor[],
  originHumidorId?: string,
): Humidor[] {
  const origin = humidors.find(({ id }) => id === originHumidorId);
  const candidates = origin ? [origin] : humidors;
  return screen === "soak" ? candidates.filter(usesSoakTimer) : candidates;
}
