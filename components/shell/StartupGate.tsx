import { useFonts } from "expo-font";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/ui/Logo";
import { MessageScreen } from "@/components/ui/MessageScreen";
import { useServices } from "@/context/ServicesContext";
import { useColors } from "@/hooks/useColors";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectStartupStatus } from "@/store/startup/slice";
import { startApp } from "@/store/startup/thunks";
import { FONT_ASSETS } from "@/styles/typography";

const FAILURE_MESSAGES = {
  databaseError: {
    title: "Your data could not be opened",
    body: "Nothing has been changed or deleted. If trying again does not help, free up some storage and restart your phone.",
  },
  newerDatabase: {
    title: "Please update Humidor Care",
    body: "Your data was saved by a newer version of the app. It has not been changed, and will open again once you update.",
  },
};

/** Holds the splash screen until the data and the fonts are ready. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { display } = useServices();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const status = useAppSelector(selectStartupStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) display.hideSplashScreen();
  }, [display, isLoading]);

  if (isLoading) {
    return (
      <View style={[styles.loading, { backgroundColor: colors.background }]}>
        <Logo size={120} />
      </View>
    );
  }
  if (status === "ready") return children;
  return (
    <MessageScreen
      {...FAILURE_MESSAGES[status]}
      icon="alert-circle"
      tone="danger"
      actionLabel="Try again"
      onAction={() => dispatch(startApp())}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: "center", justifyContent: "center" },
});
