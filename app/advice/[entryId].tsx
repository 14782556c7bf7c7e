import { useLocalSearchParams } from "expo-router";
import { Fragment } from "react";

import { AdviceMarkdown } from "@/components/advice/AdviceMarkdown";
import { Disclaimer } from "@/components/advice/Disclaimer";
import { EntryCover } from "@/components/advice/EntryCover";
import { BackHeader } from "@/components/ui/BackHeader";
import { Card } from "@/components/ui/Card";
import { NotFoundScreen } from "@/components/ui/NotFoundScreen";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { ADVICE_ENTRIES } from "@/content/adviceEntries";
import { splitSections } from "@/domain/advice/markdown";

export default function AdviceEntryRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = ADVICE_ENTRIES.find(({ id }) => id === entryId);
  if (!entry) return <NotFoundScreen subject="Article" />;
  return (
    <Screen header={<BackHeader title="Advice" />}>
      <EntryCover entry={entry} variant="heading" />
      {splitSections(entry.body).map(({ heading, body }) => (
        <Fragment key={heading}>
          {heading !== null && <SectionHeading title={heading} />}
          <Card>
            <AdviceMarkdown body={body} />
          </Card>
        </Fragment>
      ))}
      <Disclaimer />
    </Screen>
  );
}
