import type { Href } from "expo-router";

import type { RecommendedAction } from "@/domain/recommendedAction";

/** Returns the screen or advice entry that helps with `action`. */
export function getActionRoute(action: RecommendedAction, humidorId: string): Href {
  switch (action.type) {
    case "soakRunning":
      return `/soak?humidorId=${humidorId}`;
    case "stalled":
    case "seasoning":
      return `/humidors/${humidorId}/seasoning`;
    case "falling":
      if (action.situation === "noHumidifier") return `/humidors/${humidorId}/seasoning`;
      return action.situation === "dryHumidifier" && !action.temperatureHint
        ? `/soak?humidorId=${humidorId}`
        : `/readings/new?humidorId=${humidorId}`;
    case "slowDecline":
      return action.hasHumidifier
        ? `/soak?humidorId=${humidorId}`
        : `/humidors/${humidorId}/seasoning`;
    case "saltTestRunning":
    case "saltTestReady":
    case "untestedHygrometer":
      return `/humidors/${humidorId}/calibration`;
    case "outOfRange":
      return action.status === "below" ? "/advice/humidity-too-low" : "/advice/humidity-too-high";
    case "noReading":
    case "staleReading":
    case "steady":
      return `/readings/new?humidorId=${humidorId}`;
  }
}
