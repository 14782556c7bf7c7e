import { type Href, router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { type HumidorScreen, listTargetHumidors, parseAdviceLink } from "@/domain/advice/links";
import { useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";
import {
  ABSENCE_ROUTE,
  getAdviceEntryRoute,
  getCalibrationRoute,
  getEditHumidorRoute,
  getFirstAidTopicRoute,
  getHumidorRemindersRoute,
  getNewReadingRoute,
  getSeasoningRoute,
  getSoakRoute,
} from "@/utils/routes";

import { HumidorChoiceSheet } from "./HumidorChoiceSheet";

const ROUTE_BUILDERS: Record<HumidorScreen, (humidorId: string) => Href> = {
  calibration: getCalibrationRoute,
  edit: getEditHumidorRoute,
  reading: getNewReadingRoute,
  reminders: getHumidorRemindersRoute,
  seasoning: getSeasoningRoute,
  soak: getSoakRoute,
};

/**
 * Opens the links of advice texts, for the humidor that the route's `humidorId` parameter names.
 * The caller renders `humidorSheet`, which appears when a link has no or several target humidors.
 */
export function useAdviceLinks() {
  const { humidorId } = useLocalSearchParams<{ humidorId?: string }>();
  const humidors = useAppSelector(selectHumidors);
  const [pendingScreen, setPendingScreen] = useState<HumidorScreen | null>(null);

  function openScreen(screen: HumidorScreen, targetId: string) {
    setPendingScreen(null);
    router.navigate(ROUTE_BUILDERS[screen](targetId));
  }

  function getScreenHandler(screen: HumidorScreen) {
    const targets = listTargetHumidors(screen, humidors, humidorId);
    if (humidors.length === 0 || targets.length > 1) return () => setPendingScreen(screen);
    const [target] = targets;
    return target && (() => openScreen(screen, target.id));
  }

  /** Returns undefined if `href` is not a link into the app, or does not suit the equipment. */
  function getLinkHandler(href: string): (() => void) | undefined {
    const link = parseAdviceLink(href);
    switch (link?.kind) {
      case "entry":
        return () => router.navigate(getAdviceEntryRoute(link.entryId, humidorId));
      case "firstAid":
        return () => router.navigate(getFirstAidTopicRoute(link.topic, humidorId));
      case "humidor":
        return getScreenHandler(link.screen);
      case "absence":
        return () => router.navigate(ABSENCE_ROUTE);
      default:
        return undefined;
    }
  }

  const humidorSheet = pendingScreen && (
    <HumidorChoiceSheet
      humidors={listTargetHumidors(pendingScreen, humidors, humidorId)}
      onSelect={(targetId) => openScreen(pendingScreen, targetId)}
      onDismiss={() => setPendingScreen(null)}
    />
  );
  return { getLinkHandler, humidorSheet };
}
