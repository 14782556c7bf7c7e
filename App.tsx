import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/components/shell/AppProviders";
import type { Services } from "@/services/types";

const routeContext = require.context("./app");

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
