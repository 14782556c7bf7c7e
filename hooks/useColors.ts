import { useTheme } from "react-native-paper";

import type { Palette } from "@/styles/palettes";
import type { AppTheme } from "@/styles/theme";

export function useColors(): Palette {
  return useTheme<AppTheme>().palette;
}
