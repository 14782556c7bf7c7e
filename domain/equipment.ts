import type { HumidifierType, Humidor } from "./records";

export type Equipment = Pick<Humidor, "boxType" | "humidifierType">;

export const DEFAULT_EQUIPMENT: Equipment = { boxType: "wood", humidifierType: "soaked" };
export const DEFAULT_MAX_TEMP_C = 24;

const REFILL_INTERVAL_DAYS: Record<HumidifierType, number> = {
  soaked: 14,
  packs: 60,
  beads: 21,
  electronic: 30,
};
const AIRTIGHT_PACK_INTERVAL_DAYS = 180;

export function getDefaultRefillInterval({ boxType, humidifierType }: Equipment): number {
  return boxType === "airtight" && humidifierType === "packs"
    ? AIRTIGHT_PACK_INTERVAL_DAYS
    : REFILL_INTERVAL_DAYS[humidifierType];
}

export function usesSoakTimer({ humidifierType }: Equipment): boolean {
  return humidifierType === "soaked";
}

export function canBeSeasoned({ boxType }: Equipment): boolean {
  return boxType !== "airtight";
}
