import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "@/styles/metrics";

import { Card } from "./Card";

/** A card whose children are separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider bold style={styles.divider} />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.lg },
});
