import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Inset } from "./Inset";

export const ILLUSTRATION_SIZE = 64;

export function Illustration({ children }: { children: ReactNode }) {
  return <Inset style={styles.illustration}>{children}</Inset>;
}

interface IllustratedRowProps {
  drawing: ReactNode;
  title: string;
  caption?: string;
  body: string;
}

export function IllustratedRow({ drawing, title, caption, body }: IllustratedRowProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[hasLargeText ? layout.stack : layout.row, styles.row]}>
      <Illustration>{drawing}</Illustration>
      <View accessible style={!hasLargeText && layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        {caption && (
          <AppText variant="captionStrong" color="primary">
            {caption}
          </AppText>
        )}
        <AppText variant="small" color="textMuted">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  illustration: { padding: spacing.xs },
});
