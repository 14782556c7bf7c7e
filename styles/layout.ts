import { StyleSheet } from "react-native";

import { MAX_CONTENT_WIDTH, spacing } from "./metrics";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Limits the content width on tablets. */
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  stack: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  /** Items at both ends, on two lines when they exceed the available width. */
  spaceBetweenRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
