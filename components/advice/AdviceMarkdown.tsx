import { StyleSheet } from "react-native";
import Markdown, { type RenderRules } from "react-native-markdown-display";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/hooks/useColors";
import { spacing } from "@/styles/metrics";
import { fontFamilies, textVariants } from "@/styles/typography";

const RULES: RenderRules = {
  heading2: (node, children) => (
    <AppText key={node.key} variant="title" role="heading" style={styles.heading}>
      {children}
    </AppText>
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
});

const markdownStyles = StyleSheet.create({
  body: { ...textVariants.body, lineHeight: 25 },
  heading2: textVariants.title,
  paragraph: { marginTop: spacing.xs, marginBottom: spacing.sm },
  strong: { fontFamily: fontFamilies.semiBold, fontWeight: "normal" },
  list_item: { marginVertical: spacing.xs },
  bullet_list_icon: { marginLeft: 0, minWidth: spacing.lg, marginRight: spacing.xs },
  ordered_list_icon: { marginLeft: 0, minWidth: spacing.lg, marginRight: spacing.xs },
});
