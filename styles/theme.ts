import { configureFonts, type MD3Theme } from "react-native-paper";

import { darkPalette, lightPalette, type Palette } from "./palettes";
import { fontFamilies } from "./typography";

/** `PaperProvider` adds the remaining defaults. Importing `MD3LightTheme` would bundle all of Paper. */
export interface AppTheme extends Pick<MD3Theme, "dark" | "colors" | "fonts"> {
  palette: Palette;
}

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
});

function createTheme(palette: Palette, { dark }: { dark: boolean }): AppTheme {
  const { primary, primaryContainer, onFilled, surface, surfaceMuted, text, textMuted } = palette;
  return {
    dark,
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
      shadow: palette.backdrop,
      scrim: palette.backdrop,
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

export const lightTheme = createTheme(lightPalette, { dark: false });
export const darkTheme = createTheme(darkPalette, { dark: true });
