import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "@/hooks/useColors";
import type { QueryResult } from "@/hooks/useQuery";
import { spacing } from "@/styles/metrics";

import { Banner } from "./Banner";

/** Shows the loading or the error state of `query`, and nothing once it has data. */
export function QueryStatus({ query, subject }: { query: QueryResult<unknown>; subject: string }) {
  const colors = useColors();
  if (query.hasFailed) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={`Could not load ${subject}`}
        body="Nothing is lost."
        actions={[{ label: "Try again", onPress: query.retryQuery }]}
      />
    );
  }
  if (query.data !== undefined) return null;
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: spacing.xl },
});
