import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, ScrollView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideInRight,
  SlideOutDown,
  SlideOutRight,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { radius, spacing, TRANSITION_MS } from "@/styles/metrics";

import { useOverlayRegistration } from "./OverlayHost";

/** Larger than a scroll view's threshold, so that content which overflows scrolls instead. */
const DRAG_ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

interface OverlayProps {
  /** A sheet from the bottom, or a panel from the right. */
  edge: "bottom" | "right";
  label: string;
  /** Called for the backdrop, a drag and Android's back button. Without it the overlay stays. */
  onDismiss?: () => void;
  children: ReactNode;
}

function useDragToDismiss(isSheet: boolean, onDismiss?: () => void) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(onDismiss !== undefined)
    .onUpdate((event) => offset.set(Math.max(0, isSheet ? event.translationY : event.translationX)))
    .onEnd((event) => {
      const distance = isSheet ? event.translationY : event.translationX;
      const velocity = isSheet ? event.velocityY : event.velocityX;
      if (distance > DISMISS_DISTANCE || velocity > DISMISS_VELOCITY) onDismiss?.();
      else offset.set(withTiming(0, { duration: TRANSITION_MS }));
    });
  if (isSheet) gesture.activeOffsetY(DRAG_ACTIVATION_DISTANCE);
  else gesture.activeOffsetX(DRAG_ACTIVATION_DISTANCE);

  const dragStyle = useAnimatedStyle(() => ({
    transform: [isSheet ? { translateY: offset.get() } : { translateX: offset.get() }],
  }));
  return { gesture, dragStyle };
}

function OverlayContent({ edge, label, onDismiss, children }: OverlayProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isSheet = edge === "bottom";
  const { gesture, dragStyle } = useDragToDismiss(isSheet, onDismiss);
  const surfaceStyle = isSheet
    ? [styles.sheet, { backgroundColor: colors.surface }]
    : [styles.panel, { backgroundColor: colors.background, paddingTop: insets.top }];

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        entering={(isSheet ? SlideInDown : SlideInRight).duration(TRANSITION_MS)}
        exiting={(isSheet ? SlideOutDown : SlideOutRight).duration(TRANSITION_MS)}
        style={
          isSheet ? [styles.sheetFrame, { marginTop: insets.top + spacing.xl }] : styles.panelFrame
        }
      >
        <GestureDetector gesture={gesture}>
          <Animated.View style={[surfaceStyle, dragStyle]}>
            {isSheet && (
              <View style={[styles.handle, onDismiss && { backgroundColor: colors.divider }]} />
            )}
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

function OverlayPortal(props: OverlayProps) {
  useAnnouncement(props.label);
  useOverlayRegistration();
  const handleBackPress = useEffectEvent(() => {
    props.onDismiss?.();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <OverlayContent {...props} />
    </Portal>
  );
}

/**
 * A modal layer, shown while it is mounted and its screen is in front. It is a portal, because a
 * native modal covers toasts.
 */
export function Overlay(props: OverlayProps) {
  return useIsFocused() ? <OverlayPortal {...props} /> : null;
}

const styles = StyleSheet.create({
  container: { justifyContent: "flex-end", overflow: "hidden" },
  sheetFrame: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  panelFrame: { flex: 1, alignSelf: "flex-end", width: "90%", maxWidth: 420 },
  panel: { flex: 1 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: 3,
  },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
