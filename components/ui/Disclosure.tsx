import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { layout } from "@/styles/layout";
import { spacing, TRANSITION_MS } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface DisclosureProps {
  title: string;
  subtitle?: string;
  /** Expands the content, as for an error inside it. */
  mustExpand?: boolean;
  children: ReactNode;
}

export function Disclosure({ title, subtitle, mustExpand, children }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (mustExpand && !isExpanded) setIsExpanded(true);

  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layout.row, styles.header]}
      >
        <View style={layout.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.content}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
