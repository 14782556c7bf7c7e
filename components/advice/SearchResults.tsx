import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { type AdviceMatch, searchAdvice } from "@/content/adviceSearch";
import { listTerms } from "@/domain/advice/terms";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { formatCount } from "@/utils/plainText";

import { DrawingRow } from "./DrawingRow";
import { useAdviceLinks } from "./useAdviceLinks";

function Passage({ passage }: Pick<AdviceMatch, "passage">) {
  const highlight = { backgroundColor: useColors().warningContainer };
  return passage.map(({ text, isMatch }, index) =>
    isMatch ? (
      <AppText key={index} variant="smallStrong" style={highlight}>
        {text}
      </AppText>
    ) : (
      text
    ),
  );
}

export function SearchResults({ query }: { query: string }) {
  const { getLinkHandler } = useAdviceLinks();
  const matches = searchAdvice(query);
  const emptyTitle = listTerms(query).length === 0 ? "What is it about?" : "No results";
  const title = matches.length === 0 ? emptyTitle : formatCount(matches.length, "result");
  useAnnouncement(title);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={title}
        body="Try a word such as “mould”, “seal” or “water”."
      />
    );
  }
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {matches.map(({ document, passage }) => (
          <DrawingRow
            key={document.id}
            drawing={document.drawing}
            title={document.title}
            body={passage.map(({ text }) => text).join("")}
            onPress={getLinkHandler(document.href)}
          >
            <Passage passage={passage} />
          </DrawingRow>
        ))}
      </RowGroup>
    </>
  );
}
