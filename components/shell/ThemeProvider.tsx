import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectThemeMode } from "@/store/settings/slice";
import { selectStartupStatus } from "@/store/startup/slice";
import { darkTheme, lightTheme } from "@/styles/theme";

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { display } = useServices();
  const mode = useAppSelector(selectThemeMode);
  const systemScheme = useColorScheme();
  const theme = (mode === "system" ? systemScheme : mode) === "dark" ? darkTheme : lightTheme;
  const isLoading = useAppSelector(selectStartupStatus) === "loading";
  // The splash screen is dark in both themes.
  const barStyle = theme.dark || isLoading ? "light" : "dark";

  // A layout effect, so that it precedes the effect that hides the splash screen.
  useLayoutEffect(() => {
    // While loading, `mode` is the default and not the stored choice.
    if (!isLoading) display.applyTheme(mode, theme.palette.background);
  }, [display, isLoading, mode, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </PaperProvider>
  );
}
