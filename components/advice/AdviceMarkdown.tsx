import { StyleSheet, View } from "react-native";
import Markdown, { type RenderRules } from "react-native-markdown-display";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { fontFamilies, textVariants } from "@/styles/typography";

const RULES: RenderRules = {
  heading2: (node, children) => (
    <AppText key={node.key} variant="title" role="heading" style={styles.heading}>
      {children}
    </AppText>
  ),
  // The library's own bullet is a barely visible middle dot on iOS.
  list_item: (node, children, [list]) => (
    <View key={node.key} style={styles.listItem}>
      <AppText style={[markdownStyles.body, styles.marker]}>
        {list?.type === "ordered_list" ? `${node.index + 1}.` : "•"}
      </AppText>
      <View style={layout.fill}>{children}</View>
    </View>
  ),
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
};

export function AdviceMarkdown({ body }: { body: string }) {
  const colors = useColors();
  return (
    <Markdown
      rules={RULES}
      style={{ ...markdownStyles, body: { ...markdownStyles.body, color: colors.text } }}
    >
      {body}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg, marginBottom: spacing.xs },
  listItem: { flexDirection: "row", gap: spacing.xs, marginVertical: spacing.xs },
  marker: { minWidth: spacing.lg },
});

const markdownStyles = StyleSheet.create({
  body: { ...textVariants.body, lineHeight: 25 },
  heading2: textVariants.title,
  paragraph: { marginTop: spacing.xs, marginBottom: spacing.sm },
  strong: { fontFamily: fontFamilies.semiBold, fontWeight: "normal" },
});
