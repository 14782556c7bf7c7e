import type { ReactNode } from "react";
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/hooks/useColors";
import { useFocusedInputScroll } from "@/hooks/useFocusedInputScroll";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

interface FrameProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Frame({ header, footer, children }: FrameProps) {
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the bottom inset is not needed above it.
      keyboardVerticalOffset={-insets.bottom}
      style={[layout.fill, padding, { backgroundColor: useColors().background }]}
    >
      {header}
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

function useScrollProps(hasFooter: boolean) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = hasFooter ? spacing.sm : bottom + spacing.lg;
  return {
    keyboardShouldPersistTaps: "handled" as const,
    // Lets a hardware keyboard scroll a screen that has only text.
    tabIndex: 0 as const,
    contentContainerStyle: [styles.content, { paddingBottom }],
  };
}

interface ScreenProps extends FrameProps {
  /** A new value remounts the content, scrolled to its top. */
  contentKey?: string;
}

/** The frame of every screen. It owns the safe areas, the keyboard and scrolling. */
export function Screen({ header, footer, children, contentKey }: ScreenProps) {
  const inputScrollProps = useFocusedInputScroll();
  return (
    <Frame header={header} footer={footer}>
      <ScrollView
        key={contentKey}
        {...useScrollProps(!!footer)}
        {...(footer ? inputScrollProps : null)}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

type ListScreenProps<Item> = FrameProps &
  Pick<
    FlatListProps<Item>,
    "data" | "renderItem" | "keyExtractor" | "onEndReached" | "initialNumToRender"
  >;

/** A `Screen` whose `children` are followed by a virtualized list. */
export function ListScreen<Item>({
  header,
  footer,
  children,
  ...listProps
}: ListScreenProps<Item>) {
  return (
    <Frame header={header} footer={footer}>
      <FlatList
        {...useScrollProps(!!footer)}
        {...listProps}
        windowSize={3}
        // Android's clipping does not account for rows that animate their layout.
        removeClippedSubviews={false}
        ListHeaderComponent={<View style={layout.stack}>{children}</View>}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
