import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Progress } from "@/components/ui/Progress";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { useFormatters } from "@/context/FormattersContext";
import {
  findUnansweredQuestion,
  getChosenInterpretation,
  listQuestions,
  proposeChoices,
} from "@/domain/imports/choices";
import { filterNewDays } from "@/domain/imports/importedReadings";
import type { Table } from "@/domain/imports/table";
import type { HumidorOverview } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useHistory } from "@/hooks/useQuery";
import { goBack } from "@/utils/navigation";
import { joinDetails } from "@/utils/plainText";

import { ColumnsRow } from "./ColumnsRow";
import { DaysSummary } from "./DaysSummary";
import { FileHeading } from "./FileHeading";
import { ImportFooter } from "./ImportFooter";
import { describeDateRange } from "./importTexts";
import { QuestionField } from "./QuestionField";
import { useTableScan } from "./useTableScan";

interface ImportPreviewProps {
  header: ReactNode;
  overview: HumidorOverview;
  fileName: string;
  table: Table;
}

export function ImportPreview({ header, overview, fileName, table }: ImportPreviewProps) {
  const { humidor } = overview;
  const formatters = useFormatters();
  const now = useCurrentTime();
  const [choices, setChoices] = useState(() => proposeChoices(table));
  const scan = useTableScan(table, choices);
  const storedReadings = useHistory("readings", { humidorId: humidor.id });

  const result = scan?.result;
  const isScanning = !!scan && !result;
  const interpretation = result && getChosenInterpretation(result, choices);
  const newDays = interpretation && filterNewDays(interpretation.days, storedReadings.data ?? []);
  const questions = listQuestions(table, choices, result, humidor);
  const editorProps = { table, choices, onChange: setChoices };

  function describeFile(): string {
    if (isScanning) return `Reading the file… ${Math.round(100 * scan.fraction)}%`;
    if (!result || !interpretation) return "Answer below to see its readings";
    return joinDetails(
      formatters.formatLargeCount(result.rowCount, "row"),
      describeDateRange(interpretation.days, formatters, now),
    );
  }

  const footer = isScanning ? (
    <Button label="Cancel" variant="surface" onPress={goBack} />
  ) : (
    storedReadings.data && (
      <ImportFooter
        humidorId={humidor.id}
        newDays={newDays ?? []}
        addsOffset={choices.addsOffset ?? false}
        unansweredQuestion={findUnansweredQuestion(questions, choices)}
      />
    )
  );

  return (
    <Screen header={header} footer={footer}>
      <Card>
        <FileHeading name={fileName} details={describeFile()} />
        {isScanning && <Progress label="Reading the file" fraction={scan.fraction} />}
        {result && <QueryStatus query={storedReadings} subject="your readings" />}
        {interpretation && newDays && storedReadings.data && (
          <DaysSummary
            overview={overview}
            interpretation={interpretation}
            choices={choices}
            newDayCount={newDays.length}
            now={now}
          />
        )}
      </Card>
      <RowGroup>
        <ColumnsRow {...editorProps} />
        {questions.map((question) => (
          <QuestionField
            key={question}
            {...editorProps}
            question={question}
            scan={result}
            offset={humidor.offset}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
