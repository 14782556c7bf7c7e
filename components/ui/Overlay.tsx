import { useIsFocused } from "expo-router";
import { NavigationContext } from "expo-router/react-navigation";
import { type ReactNode, use, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, ScrollView } from "react-native-gesture-handler";
import { Modal, Portal } from "react-native-paper";
import Animated, {
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { useGuardedPress } from "@/hooks/useGuardedPress";
import { layout } from "@/styles/layout";
import { MAX_CONTENT_WIDTH, radius, spacing, TRANSITION_MS } from "@/styles/metrics";

import { type OverlayEdge, useOverlayRegistration, useToastHeight } from "./OverlayHost";

/** Larger than a scroll view's threshold, so that content which overflows scrolls instead. */
const DRAG_ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
/** A constant, because an entering animation would end at the content's first height. */
const ENTRY_DISTANCE = 320;

interface OverlayProps {
  /** A sheet from the bottom, or a panel from the right. */
  edge: OverlayEdge;
  label: string;
  /** Called for the backdrop, a drag and Android's back button. Undefined disables dismissal. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Slides the overlay in, and out with a drag. */
function useSlideGesture(isSheet: boolean, onDismiss?: () => void) {
  const offset = useSharedValue(ENTRY_DISTANCE);
  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_MS })), [offset]);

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

  const slideStyle = useAnimatedStyle(() => ({
    transform: [isSheet ? { translateY: offset.get() } : { translateX: offset.get() }],
  }));
  return { gesture, slideStyle };
}

function OverlaySurface({ edge, label, onDismiss, children }: OverlayProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toastHeight = useToastHeight();
  const isSheet = edge === "bottom";
  const maxHeight = useSafeAreaFrame().height - insets.top - toastHeight - spacing.xl;
  const { gesture, slideStyle } = useSlideGesture(isSheet, onDismiss);
  const surfaceStyle = isSheet
    ? [styles.sheet, { maxHeight, backgroundColor: colors.surface }]
    : [
        layout.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: toastHeight && insets.bottom + toastHeight,
        },
      ];

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View role="dialog" aria-modal aria-label={label} style={[surfaceStyle, slideStyle]}>
        {isSheet && (
          <View style={[styles.handle, onDismiss && { backgroundColor: colors.divider }]} />
        )}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </GestureDetector>
  );
}

function OverlayModal(props: OverlayProps) {
  const { edge, label, onDismiss } = props;
  const guardPress = useGuardedPress();

  const isSheet = edge === "bottom";
  useOverlayRegistration(edge);
  useAnnouncement(label);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={styles.container}
      >
        <Modal
          visible
          dismissable={onDismiss !== undefined}
          onDismiss={onDismiss && guardPress(onDismiss)}
          overlayAccessibilityLabel={isSheet ? "Close sheet" : "Close panel"}
          style={[styles.wrapper, !isSheet && styles.panelWrapper]}
          contentContainerStyle={isSheet ? styles.sheetFrame : styles.panelFrame}
        >
          <OverlaySurface {...props} />
        </Modal>
      </Animated.View>
    </Portal>
  );
}

function ScreenOverlay(props: OverlayProps) {
  return useIsFocused() ? <OverlayModal {...props} /> : null;
}

/** A modal layer, shown while it is mounted and its screen, if it has one, is focused. */
export function Overlay(props: OverlayProps) {
  return use(NavigationContext) ? <ScreenOverlay {...props} /> : <OverlayModal {...props} />;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  wrapper: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    marginTop: 0,
    marginBottom: 0,
  },
  // `flexShrink` replaces `maxWidth`, which Paper applies to an inner view on iOS.
  sheetFrame: { width: MAX_CONTENT_WIDTH, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  panelWrapper: { left: "10%", justifyContent: "flex-end" },
  panelFrame: { width: 420, flexShrink: 1, height: "100%" },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: 3,
  },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
