import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { darkPalette, lightPalette, type Palette } from "./palettes";
import { fontFamilies } from "./typography";

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
});

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  const { primary, primaryContainer, onFilled, surface, surfaceMuted, text, textMuted } = palette;
  return {
    ...baseTheme,
    palette,
    fonts,
    colors: {
      primary,
      onPrimary: onFilled,
      primaryContainer,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onFilled,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: palette.accent,
      onTertiary: onFilled,
      tertiaryContainer: palette.warningContainer,
      onTertiaryContainer: palette.accent,
      error: palette.danger,
      onError: onFilled,
      errorContainer: palette.dangerContainer,
      onErrorContainer: palette.danger,
      background: palette.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: surfaceMuted,
      onSurfaceVariant: textMuted,
      surfaceDisabled: surfaceMuted,
      onSurfaceDisabled: textMuted,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: primaryContainer,
      outline: palette.outline,
      outlineVariant: palette.divider,
      shadow: baseTheme.colors.shadow,
      scrim: baseTheme.colors.scrim,
      backdrop: palette.backdrop,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);
