import type { Href } from "expo-router";

export function getImportRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/import", params: { humidorId } };
}
