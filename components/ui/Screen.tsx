import { type ReactNode, useState } from "react";
import { FlatList, type FlatListProps, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

interface FrameProps {
  header?: ReactNode;
  /** Stays above the home indicator. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Frame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[layout.fill, padding, { backgroundColor: useColors().background }]}>
      <View style={[layout.fill, layout.column]}>{children}</View>
    </View>
  );
}

function Footer({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const backgroundColor = useColors().background;
  return (
    children && <View style={[styles.footer, { paddingBottom, backgroundColor }]}>{children}</View>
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

/** The frame of every screen. It owns the safe areas, the content width and scrolling. */
export function Screen({ header, footer, children }: FrameProps) {
  return (
    <Frame>
      {header}
      <ScrollView {...useScrollProps(!!footer)}>{children}</ScrollView>
      <Footer>{footer}</Footer>
    </Frame>
  );
}

/** A `Screen` with text fields. The footer and the focused field stay above the keyboard. */
export function KeyboardScreen({ header, footer, children }: FrameProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Frame>
      {header}
      <KeyboardAwareScrollView
        {...useScrollProps(!!footer)}
        bottomOffset={Math.max(0, footerHeight - bottom) + spacing.xxl}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        // The keyboard covers the home indicator, so the bottom inset is not needed above it.
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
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
    <Frame>
      {header}
      <FlatList
        {...useScrollProps(!!footer)}
        {...listProps}
        windowSize={3}
        onEndReachedThreshold={0.5}
        // Android's clipping does not account for rows that animate their layout.
        removeClippedSubviews={false}
        ListHeaderComponent={<View style={layout.stack}>{children}</View>}
      />
      <Footer>{footer}</Footer>
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
