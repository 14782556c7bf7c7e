import type { Href } from "expo-router";

import type { FirstAidTopic } from "@/domain/advice/links";

/** Links on the screen lead to the humidor `humidorId`. The same holds for the next one. */
export function getFirstAidRoute(humidorId?: string): Href {
  return { pathname: "/first-aid", params: { humidorId } };
}

export function getFirstAidTopicRoute(topic: FirstAidTopic, humidorId?: string): Href {
  return { pathname: "/first-aid/[topic]", params: { topic, humidorId } };
}
