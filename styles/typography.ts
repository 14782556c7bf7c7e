import { BarlowCondensed_600SemiBold } from "@expo-google-fonts/barlow-condensed/600SemiBold";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import Ionicons from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_800ExtraBold,
  BarlowCondensed_600SemiBold,
  Ionicons,
};

/** Each weight is a family of its own: Android falls back to the system font for `fontWeight`. */
export const fontFamilies = {
  regular: "Figtree_400Regular",
  semiBold: "Figtree_600SemiBold",
  extraBold: "Figtree_800ExtraBold",
  number: "BarlowCondensed_600SemiBold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const { regular, semiBold, extraBold, number } = fontFamilies;

export const textVariants = {
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: extraBold, fontSize: 17, lineHeight: 21 },
  title: { fontFamily: extraBold, fontSize: 20, lineHeight: 25 },
  section: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, textTransform: "uppercase" },
  sheetTitle: { fontFamily: extraBold, fontSize: 23, lineHeight: 29 },
  headline: { fontFamily: extraBold, fontSize: 26, lineHeight: 32 },
  numberSmall: { fontFamily: number, fontSize: 24, lineHeight: 29 },
  number: { fontFamily: number, fontSize: 30, lineHeight: 36 },
  numberLarge: { fontFamily: number, fontSize: 40, lineHeight: 48 },
  numberHero: { fontFamily: number, fontSize: 60, lineHeight: 68 },
  numberDisplay: { fontFamily: number, fontSize: 80, lineHeight: 92 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Text grows to 200%, and larger text by less, as the platforms' own type scales do. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = textVariants[variant];
  if (fontSize >= textVariants.numberHero.fontSize) return 1.1;
  return fontSize >= textVariants.title.fontSize ? 1.6 : 2;
}

/** For text beside a plot, whose size is fixed. */
export const MAX_CHART_FONT_SCALE = 1.3;
