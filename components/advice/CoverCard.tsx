import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { AdviceDrawing } from "@/components/drawings/AdviceDrawing";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { WoodPanel } from "@/components/ui/WoodPanel";
import type { Cover } from "@/content/adviceTypes";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { darkTheme } from "@/styles/theme";

interface CoverCardProps {
  cover: Cover;
  caption: string;
  /** The heading of a screen, a cell of a grid, or a full-width list item. */
  variant: "heading" | "tile" | "row";
}

/** The picture card of an advice entry or a first-aid guide. */
export function CoverCard({ cover, caption, variant }: CoverCardProps) {
  const hasLargeText = useHasLargeText();
  const isHeading = variant === "heading";
  const isHorizontal = variant !== "tile" && !hasLargeText;
  return (
    <WoodPanel
      color={cover.color}
      style={[styles.card, isHorizontal && layout.row, styles[variant]]}
    >
      {/* Wood is dark in both themes. */}
      <ThemeProvider theme={darkTheme}>
        <AdviceDrawing name={cover.drawing} size={isHeading ? 80 : 64} />
      </ThemeProvider>
      <View style={[styles.text, isHorizontal && layout.fill]}>
        <AppText
          variant={isHeading ? "sheetTitle" : "cardTitle"}
          role={isHeading ? "heading" : undefined}
          color="onDark"
        >
          {cover.title}
        </AppText>
        <AppText variant={isHeading ? "small" : "caption"} color="onDark">
          {caption}
        </AppText>
      </View>
      {variant === "row" && isHorizontal && (
        <Icon name="chevron-forward" size={18} color="onDark" />
      )}
    </WoodPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  heading: { minHeight: 128, columnGap: spacing.lg },
  tile: { flexGrow: 1 },
  row: { columnGap: spacing.md },
  text: { gap: 2 },
});
