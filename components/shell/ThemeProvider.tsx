import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectThemeMode } from "@/store/settings/slice";
import { darkTheme, lightTheme } from "@/styles/theme";

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { display } = useServices();
  const mode = useAppSelector(selectThemeMode);
  const systemScheme = useColorScheme();
  const theme = (mode === "system" ? systemScheme : mode) === "dark" ? darkTheme : lightTheme;

  useEffect(() => {
    display.applyTheme(mode, theme.palette.background);
  }, [display, mode, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
