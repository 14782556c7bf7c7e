import type { CardColor } from "@/domain/records";

/** Colours that are the same in both themes: the logo's, and those on wood and on the drawer. */
const fixedColors = {
  wood: "#D9822B",
  water: "#3D9BF0",
  onDark: "#FFFFFF",
  onLight: "#15283A",
  onDarkHighlight: "rgba(255, 255, 255, 0.14)",
  onDarkGrain: "rgba(255, 255, 255, 0.07)",
  onDarkShade: "rgba(0, 0, 0, 0.16)",
};

export const lightPalette = {
  ...fixedColors,
  background: "#CFE6F0",
  surface: "#FFFFFF",
  surfaceMuted: "#EDF5F9",
  text: "#15283A",
  textMuted: "#475B6B",
  divider: "#DCE7EE",
  outline: "#6F8493",
  primary: "#0A5CB8",
  primaryContainer: "#DEECFC",
  success: "#1B6B3A",
  successContainer: "#DDF3E4",
  warning: "#8A4B00",
  warningContainer: "#FFEBCC",
  danger: "#B3261E",
  dangerContainer: "#FDE3E0",
  accent: "#A8430C",
  onFilled: "#FFFFFF",
  drawer: "#44566A",
  backdrop: "rgba(12, 22, 32, 0.58)",
  pressed: "rgba(21, 40, 58, 0.14)",
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...fixedColors,
  background: "#14191E",
  surface: "#222A32",
  surfaceMuted: "#2C3640",
  text: "#F2F6F9",
  textMuted: "#AEBDC9",
  divider: "#36424D",
  outline: "#7F909E",
  primary: "#7DB9FF",
  primaryContainer: "#17324F",
  success: "#74D69A",
  successContainer: "#173626",
  warning: "#FFC069",
  warningContainer: "#3D2C10",
  danger: "#FF9A90",
  dangerContainer: "#45201D",
  accent: "#FFA873",
  onFilled: "#10202F",
  drawer: "#222A32",
  backdrop: "rgba(0, 0, 0, 0.7)",
  pressed: "rgba(242, 246, 249, 0.16)",
};

/** The foreground and background of each status. */
export const TONES = {
  neutral: { color: "textMuted", container: "surfaceMuted" },
  primary: { color: "primary", container: "primaryContainer" },
  success: { color: "success", container: "successContainer" },
  warning: { color: "warning", container: "warningContainer" },
  danger: { color: "danger", container: "dangerContainer" },
  accent: { color: "accent", container: "warningContainer" },
} as const satisfies Record<string, { color: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;

export const CARD_GRADIENTS: Record<CardColor, readonly [string, string]> = {
  cedar: ["#8F4E22", "#4A2410"],
  mahogany: ["#7A2E22", "#38130F"],
  walnut: ["#5E4430", "#291B12"],
  slate: ["#44566A", "#2C3A49"],
};
