import type { Href } from "expo-router";

import type { DeclineSituation, RecommendedAction } from "@/domain/guidance/recommendedAction";

function getDeclineRoute(situation: DeclineSituation, humidorId: string): Href {
  switch (situation) {
    case "dryHumidifier":
      return `/soak?humidorId=${humidorId}`;
    case "noHumidifier":
    case "settling":
      return `/humidors/${humidorId}/seasoning`;
    case "refilled":
    case "stillHumid":
      return `/readings/new?humidorId=${humidorId}`;
  }
}

/** Returns the screen or advice entry that helps with `action`. */
export function getActionRoute(action: RecommendedAction, humidorId: string): Href {
  switch (action.type) {
    case "soakRunning":
      return `/soak?humidorId=${humidorId}`;
    case "stalled":
    case "seasoning":
      return `/humidors/${humidorId}/seasoning`;
    case "falling":
      return action.situation === "dryHumidifier" && action.temperatureHint
        ? `/readings/new?humidorId=${humidorId}`
        : getDeclineRoute(action.situation, humidorId);
    case "slowDecline":
      return getDeclineRoute(action.situation, humidorId);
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
