import type { Href } from "expo-router";

import type { DeclineSituation, RecommendedAction } from "@/domain/guidance/recommendedAction";
import {
  getAdviceEntryRoute,
  getCalibrationRoute,
  getNewReadingRoute,
  getSeasoningRoute,
  getSoakRoute,
} from "@/utils/routes";

function getDeclineRoute(situation: DeclineSituation, humidorId: string): Href {
  switch (situation) {
    case "dryHumidifier":
      return getSoakRoute(humidorId);
    case "noHumidifier":
    case "settling":
      return getSeasoningRoute(humidorId);
    case "refilled":
    case "stillHumid":
      return getNewReadingRoute(humidorId);
  }
}

/** Returns the screen or advice entry that helps with `action`. */
export function getActionRoute(action: RecommendedAction, humidorId: string): Href {
  switch (action.type) {
    case "soakRunning":
      return getSoakRoute(humidorId);
    case "stalled":
    case "seasoning":
      return getSeasoningRoute(humidorId);
    case "falling":
      return action.situation === "dryHumidifier" && action.temperatureHint
        ? getNewReadingRoute(humidorId)
        : getDeclineRoute(action.situation, humidorId);
    case "slowDecline":
      return getDeclineRoute(action.situation, humidorId);
    case "saltTestRunning":
    case "saltTestReady":
    case "untestedHygrometer":
      return getCalibrationRoute(humidorId);
    case "outOfRange":
      return action.status === "below"
        ? getAdviceEntryRoute("humidity-too-low")
        : getAdviceEntryRoute("humidity-too-high");
    case "noReading":
    case "staleReading":
    case "steady":
      return getNewReadingRoute(humidorId);
  }
}
