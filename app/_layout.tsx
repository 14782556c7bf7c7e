import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { ScreenErrorBoundary } from "@/components/shell/ScreenErrorBoundary";
import { SoakAlerts } from "@/components/soak/SoakAlerts";
import { useNotificationResponses } from "@/hooks/useNotificationResponses";
import { useNotificationSync } from "@/hooks/useNotificationSync";
import type { AppTheme } from "@/styles/theme";

/** Keeps the drawer as the first route of the stack, so that a deep link has a back target. */
export const unstable_settings = { anchor: "(drawer)" };

/** A component of its own, so that its updates do not render the navigator. */
function NotificationEffects() {
  useNotificationSync();
  useNotificationResponses();
  return null;
}

export default function RootLayout() {
  const { dark, palette } = useTheme<AppTheme>();
  const isMotionReduced = useReducedMotion();

  const colors = {
    primary: palette.primary,
    background: palette.background,
    card: palette.surface,
    text: palette.text,
    border: palette.divider,
    notification: palette.danger,
  };

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark, colors }}>
      <Stack
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "fade" : "default",
          // The full-screen back gesture, the default since iOS 26, would capture the chart's pan.
          fullScreenGestureEnabled: false,
        }}
      />
      <NotificationEffects />
      <SoakAlerts />
    </ThemeProvider>
  );
}
