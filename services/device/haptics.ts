import * as Haptics from "expo-haptics";

import type { HapticFeedback, HapticsService } from "../types";

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  confirmation: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  alarm: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const hapticsService: HapticsService = {
  playFeedback(feedback) {
    FEEDBACK_PLAYERS[feedback]().catch(console.warn);
  },
};
