import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { DividedRows } from "@/components/ui/RowGroup";
import { getGuidance } from "@/content/guidance/guidance";
import { useFormatters } from "@/context/FormattersContext";
import type { Assessment } from "@/domain/guidance/assessment";
import { spacing } from "@/styles/metrics";

import { FindingDetails } from "./FindingDetails";
import { FindingRow } from "./FindingRow";

/** The most urgent finding in full, then the others as rows. */
export function FindingList({ assessment: { findings, context } }: { assessment: Assessment }) {
  const [first, ...others] = findings;
  return (
    <DividedRows>
      <View style={styles.details}>
        <FindingDetails finding={first} context={context} />
      </View>
      {others.map((finding) => (
        <FindingRow key={finding.type} finding={finding} context={context} />
      ))}
    </DividedRows>
  );
}

export function NextStepCard({ assessment }: { assessment: Assessment }) {
  const formatters = useFormatters();
  const [first] = assessment.findings;

  if (first.remedy === "none") {
    const { tone, icon, evidence, summary } = getGuidance(first, assessment.context, formatters);
    return <Notice tone={tone} icon={icon} title={evidence} body={summary} />;
  }
  return (
    <Card isFlush>
      <FindingList assessment={assessment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.lg },
});
