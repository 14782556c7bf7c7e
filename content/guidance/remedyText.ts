import type { Href } from "expo-router";

import type { HumidifierText } from "@/content/equipment";
import type { CareContext } from "@/domain/guidance/context";
import type { Remedy } from "@/domain/guidance/findings";
import { getAdviceEntryRoute, getNewReadingRoute, getSeasoningRoute } from "@/utils/routes";

export interface RemedyLink {
  label: string;
  route: Href;
}

export interface RemedyText {
  /** The instruction in one line. */
  summary: string;
  steps: string[];
  /** The primary link. Undefined for a remedy that needs no screen. */
  action?: RemedyLink;
  /** Further reading and first aid. */
  links?: RemedyLink[];
  /** The label of a button that records a refill. */
  refilledLabel?: string;
}

export type RemedyTable = Record<
  Remedy,
  (context: CareContext, humidifier: HumidifierText) => RemedyText
>;

export function createReadingLink({ humidor }: CareContext): RemedyLink {
  return { label: "Take a reading", route: getNewReadingRoute(humidor.id) };
}

export function createGuideLink({ humidor }: CareContext): RemedyLink {
  return { label: "Open the guide", route: getSeasoningRoute(humidor.id) };
}

export function createAdviceLink({ humidor }: CareContext, entryId: string): RemedyLink {
  return { label: "Read why", route: getAdviceEntryRoute(entryId, humidor.id) };
}
