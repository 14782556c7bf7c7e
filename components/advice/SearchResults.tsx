import { router } from "expo-router";

import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { ADVICE_ENTRIES } from "@/content/adviceEntries";
import { type AdviceMatch, searchAdvice } from "@/domain/advice/search";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { formatCount, joinDetails } from "@/utils/plainText";
import { getAdviceEntryRoute } from "@/utils/routes";

function ResultRow({ entry, passage }: AdviceMatch) {
  const highlight = { backgroundColor: useColors().warningContainer };
  return (
    <ListRow
      icon={entry.kind === "article" ? "book" : "chatbubble-ellipses"}
      title={entry.title}
      label={joinDetails(entry.title, passage.map((part) => part.text).join(""))}
      onPress={() => router.navigate(getAdviceEntryRoute(entry.id))}
    >
      <AppText variant="small" color="textMuted">
        {passage.map(({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} variant="smallStrong" style={highlight}>
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </ListRow>
  );
}

export function SearchResults({ query }: { query: string }) {
  const matches = searchAdvice(ADVICE_ENTRIES, query);
  const title = matches.length === 0 ? "No results" : formatCount(matches.length, "result");
  useAnnouncement(title);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={title}
        body="Try fewer or other words, such as “mould”, “seal” or “water”."
      />
    );
  }
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {matches.map((match) => (
          <ResultRow key={match.entry.id} {...match} />
        ))}
      </RowGroup>
    </>
  );
}
