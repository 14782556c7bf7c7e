import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import Markdown, { type RenderRules } from "react-native-markdown-display";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/hooks/useColors";
import { useGuardedPress } from "@/hooks/useGuardedPress";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { fontFamilies, textVariants } from "@/styles/typography";

import { useAdviceLinks } from "./useAdviceLinks";

function ListItem({ marker, children }: { marker: string; children: ReactNode }) {
  return (
    <View style={styles.listItem}>
      <AppText variant="bodyStrong" color="textMuted" style={[styles.text, styles.marker]}>
        {marker}
      </AppText>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

/** Renders plain text without `onPress`. */
function InlineLink({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  const guardPress = useGuardedPress();
  const color = useColors().primary;
  if (!onPress) return children;
  return (
    <Text role="link" onPress={guardPress(onPress)} style={[styles.link, { color }]}>
      {children}
    </Text>
  );
}

const RULES: RenderRules = {
  // The library's own bullet is a barely visible middle dot on iOS.
  list_item: (node, children, [list]) => (
    <ListItem key={node.key} marker={list?.type === "ordered_list" ? `${node.index + 1}.` : "•"}>
      {children}
    </ListItem>
  ),
  textgroup: (node, children) => (
    <AppText key={node.key} style={styles.text}>
      {children}
    </AppText>
  ),
  // A plain string inherits the style and the press handler of its parent.
  text: (node) => node.content,
};

/** Renders markdown without headings. */
export function AdviceMarkdown({ body }: { body: string }) {
  const { getLinkHandler, humidorSheet } = useAdviceLinks();
  const rules: RenderRules = {
    ...RULES,
    // Replaces the library's rule, which passes `href` to the operating system.
    link: (node, children) => (
      <InlineLink key={node.key} onPress={getLinkHandler(node.attributes.href)}>
        {children}
      </InlineLink>
    ),
  };
  return (
    <>
      <Markdown rules={rules} style={markdownStyles}>
        {body}
      </Markdown>
      {humidorSheet}
    </>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 1.5 * textVariants.body.fontSize },
  link: { fontFamily: fontFamilies.semiBold, textDecorationLine: "underline" },
  listItem: { flexDirection: "row", gap: spacing.xs, marginVertical: spacing.xs },
  marker: { minWidth: spacing.lg, marginRight: spacing.xs },
});

const markdownStyles = StyleSheet.create({
  body: { gap: spacing.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontFamily: fontFamilies.semiBold, fontWeight: "normal" },
});
