import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { OverlayHost } from "@/components/ui/OverlayHost";
import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services/types";
import { createStore } from "@/store/createStore";

import { FormattersProvider } from "./FormattersProvider";
import { StartupGate } from "./StartupGate";
import { ThemeProvider } from "./ThemeProvider";
import { ToastHost } from "./ToastHost";
import { TouchBlockProvider } from "./TouchBlockProvider";

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <FormattersProvider>
              <ThemeProvider>
                {/* Sheets render in this host, and so below the toasts. */}
                <Portal.Host>
                  <OverlayHost>
                    <TouchBlockProvider>
                      <StartupGate>{children}</StartupGate>
                    </TouchBlockProvider>
                  </OverlayHost>
                </Portal.Host>
                <ToastHost />
              </ThemeProvider>
            </FormattersProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
