import { Dimensions } from "react-native";

import { getMaxFontScale, textVariants, type TextVariant } from "@/styles/typography";

/**
 * Approximates the phone's text size setting, which react-native-web lacks. Call it before the
 * first render. A `maxFontSizeMultiplier` lower than that of the text's variant has no effect.
 */
export function simulateFontScale(fontScale: number): void {
  // The limits depend on the font sizes, so all are read before any size changes.
  const entries = (Object.keys(textVariants) as TextVariant[]).map((variant) => ({
    variant,
    multiplier: Math.min(fontScale, getMaxFontScale(variant)),
  }));
  for (const { variant, multiplier } of entries) {
    textVariants[variant].fontSize *= multiplier;
    textVariants[variant].lineHeight *= multiplier;
  }

  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
}
