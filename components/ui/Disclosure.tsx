import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { layout } from "@/styles/layout";
import { spacing, TRANSITION_MS } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function Disclosure({ title, children }: { title: string; children: ReactNode }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layout.row, styles.header]}
      >
        <AppText variant="bodyStrong" style={layout.fill}>
          {title}
        </AppText>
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
