import { router } from "expo-router";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Disclosure } from "@/components/ui/Disclosure";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Touchable } from "@/components/ui/Touchable";
import { ARTICLES } from "@/content/advice/articles";
import { SHORT_ANSWER_GROUPS } from "@/content/advice/shortAnswers";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { getAdviceEntryRoute } from "@/utils/routes";

import { AdviceMarkdown } from "./AdviceMarkdown";
import { Disclaimer } from "./Disclaimer";
import { EntryCover } from "./EntryCover";

export function AdviceIndex() {
  const hasLargeText = useHasLargeText();
  return (
    <>
      <SectionHeading title="In depth" />
      <View style={styles.grid}>
        {ARTICLES.map((entry) => (
          <Touchable
            key={entry.id}
            label={entry.title}
            onPress={() => router.navigate(getAdviceEntryRoute(entry.id))}
            style={[styles.tile, hasLargeText && styles.fullWidth]}
          >
            <EntryCover entry={entry} variant="tile" />
          </Touchable>
        ))}
      </View>
      <SectionHeading title="Quick answers" />
      {SHORT_ANSWER_GROUPS.map((group) => (
        <Fragment key={group.title}>
          <AppText variant="cardTitle" role="heading" color="textMuted">
            {group.title}
          </AppText>
          <RowGroup>
            {group.answers.map(({ id, title, body }) => (
              <Disclosure key={id} title={title}>
                <View style={layout.stack}>
                  <AdviceMarkdown body={body} />
                  <Disclaimer />
                </View>
              </Disclosure>
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: "40%", borderRadius: radius.card },
  fullWidth: { flexBasis: "100%" },
});
