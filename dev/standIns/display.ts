import splashImage from "@/assets/splash-dark.png";
import type { DisplayService } from "@/services/types";

/** Draws the splash screen and the root view through the variables of phoneFrame.css. */
export function createPreviewDisplay(): DisplayService {
  const { style } = document.documentElement;
  style.setProperty("--splash-image", `url("${splashImage.uri}")`);

  return {
    hideSplashScreen: () => style.removeProperty("--splash-image"),
    applyTheme(mode, backgroundColor) {
      style.setProperty("--root-background", backgroundColor);
      style.colorScheme = mode === "system" ? "light dark" : mode;
    },
    keepAwake: () => () => {},
  };
}
