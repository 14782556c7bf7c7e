import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/hooks/useTextWidth";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import type { ColorName, Tone } from "@/styles/palettes";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Touchable } from "./Touchable";

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The accessible name, when `children` add to the title and subtitle. */
  label?: string;
  onPress?: () => void;
  disabled?: boolean;
  /** A control of its own beside the row. It replaces the chevron. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { icon, tone, title, titleColor, subtitle, onPress, accessory, children } = props;
  const isNarrow = useIsNarrow();
  const label = props.label ?? [title, subtitle].filter(Boolean).join(", ");
  const contentStyle = [layout.row, styles.content, !!accessory && styles.contentBeforeAccessory];
  const content = (
    <>
      {!isNarrow && <IconCircle name={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={label} disabled={props.disabled} onPress={onPress} style={contentStyle}>
          {content}
          {!accessory && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: { flex: 1, padding: spacing.md, paddingRight: spacing.lg },
  contentBeforeAccessory: { paddingRight: spacing.xs },
  accessory: { justifyContent: "center", paddingRight: spacing.md },
});
