import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Disclosure } from "@/components/ui/Disclosure";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Touchable } from "@/components/ui/Touchable";
import { ADVICE_ENTRIES } from "@/content/adviceEntries";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { radius, spacing } from "@/styles/metrics";
import { getAdviceEntryRoute } from "@/utils/routes";

import { AdviceMarkdown } from "./AdviceMarkdown";
import { Disclaimer } from "./Disclaimer";
import { EntryCover } from "./EntryCover";

const SHORT_ANSWERS = ADVICE_ENTRIES.filter((entry) => entry.kind === "qa");
const ARTICLES = ADVICE_ENTRIES.filter((entry) => entry.kind === "article");

export function AdviceIndex() {
  const hasLargeText = useHasLargeText();
  return (
    <>
      <SectionHeading title="Quick answers" />
      <RowGroup>
        {SHORT_ANSWERS.map(({ id, title, body }) => (
          <Disclosure key={id} title={title}>
            <AdviceMarkdown body={body} />
            <Disclaimer />
          </Disclosure>
        ))}
      </RowGroup>
      <SectionHeading title="In depth" />
      <View style={styles.grid}>
        {ARTICLES.map((entry) => (
          <Touchable
            key={entry.id}
            label={entry.title}
            onPress={() => router.navigate(getAdviceEntryRoute(entry.id))}
            style={[styles.tile, hasLargeText && styles.fullWidth]}
          >
            <EntryCover entry={entry} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: "40%", borderRadius: radius.card },
  fullWidth: { flexBasis: "100%" },
});
