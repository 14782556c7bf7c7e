import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { ConfirmProvider } from "@/components/ui/ConfirmProvider";
import { TapGuardProvider } from "@/components/ui/TapGuardProvider";
import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services/types";
import type { AppStore } from "@/store/createStore";

import { FormattersProvider } from "./FormattersProvider";
import { StartupGate } from "./StartupGate";
import { ThemeProvider } from "./ThemeProvider";
import { TimeProvider } from "./TimeProvider";

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <FormattersProvider>
                <ThemeProvider>
                  <TapGuardProvider>
                    <TimeProvider>
                      <ConfirmProvider>
                        <StartupGate>{children}</StartupGate>
                      </ConfirmProvider>
                    </TimeProvider>
                  </TapGuardProvider>
                </ThemeProvider>
              </FormattersProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
