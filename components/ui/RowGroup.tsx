import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "@/styles/metrics";

import { Card } from "./Card";

/** Separates its children by dividers. */
export function DividedRows({ children }: { children: ReactNode }) {
  return Children.map(Children.toArray(children), (child, index) => (
    <>
      {index > 0 && <Divider bold style={styles.divider} />}
      {child}
    </>
  ));
}

/** A card of divided rows. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.md },
});
