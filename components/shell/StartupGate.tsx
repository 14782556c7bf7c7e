import { useFonts } from "expo-font";
import { type ReactNode, useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectStartupStatus } from "@/store/startup/slice";
import { FONT_ASSETS } from "@/styles/typography";

import { StartupFailureScreen } from "./StartupFailureScreen";

/** Holds the splash screen until the data and the fonts are ready. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { display } = useServices();
  const status = useAppSelector(selectStartupStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) display.hideSplashScreen();
  }, [display, isLoading]);

  if (isLoading) return null;
  return status === "ready" ? children : <StartupFailureScreen failure={status} />;
}
