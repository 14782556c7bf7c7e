import { HumidityChart } from "@/components/charts/HumidityChart";
import { AppText } from "@/components/ui/AppText";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { Inset } from "@/components/ui/Inset";
import { Notice } from "@/components/ui/Notice";
import { useFormatters } from "@/context/FormattersContext";
import type { ImportChoices } from "@/domain/imports/choices";
import { hasFractionValues } from "@/domain/imports/columnMapping";
import type { Interpretation } from "@/domain/imports/dateOrder";
import { createImportedReading } from "@/domain/imports/importedReadings";
import type { HumidorOverview, Reading } from "@/domain/records";

import { describeSkippedRow } from "./importTexts";

const CHART_HEIGHT = 156;

interface DaysSummaryProps {
  overview: HumidorOverview;
  interpretation: Interpretation;
  choices: ImportChoices;
  newDayCount: number;
  now: Date;
}

/** Replaces the chart, which needs two readings. */
function SingleReading({ reading }: { reading: Reading }) {
  const { formatTemperatureValue, temperatureUnit } = useFormatters();
  return (
    <FigureRow>
      <Figure value={reading.correctedRh} unit="%" caption="humidity" />
      {reading.tempC !== null && (
        <Figure
          value={formatTemperatureValue(reading.tempC)}
          unit={`°${temperatureUnit}`}
          caption="temperature"
        />
      )}
    </FigureRow>
  );
}

export function DaysSummary(props: DaysSummaryProps) {
  const { overview, interpretation, choices, newDayCount, now } = props;
  const { days, skippedRowCount, firstSkippedRow } = interpretation;
  const { formatInteger } = useFormatters();
  const skipReason = firstSkippedRow ? describeSkippedRow(firstSkippedRow, choices.unit) : "";

  if (days.length === 0) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title="No usable rows"
        body={`${skipReason} Check the columns below, or choose another file.`}
      />
    );
  }

  const { humidor, seasoning } = overview;
  const target = { humidor, seasoning, addsOffset: choices.addsOffset ?? false, now };
  const readings = days.map((day) => createImportedReading(day.takenAt, day, target));
  const { humidity } = choices.mapping;
  return (
    <>
      {readings.length === 1 && readings[0] ? (
        <SingleReading reading={readings[0]} />
      ) : (
        <HumidityChart readings={readings} range={humidor} height={CHART_HEIGHT} emptyMessage="" />
      )}
      <Inset>
        <FigureRow>
          <Figure
            value={formatInteger(newDayCount)}
            caption={newDayCount === 1 ? "new day" : "new days"}
          />
          <Figure value={formatInteger(days.length - newDayCount)} caption="already read" />
          <Figure
            value={formatInteger(skippedRowCount)}
            caption={skippedRowCount === 1 ? "row left out" : "rows left out"}
          />
        </FigureRow>
      </Inset>
      <AppText variant="caption" color="textMuted">
        {newDayCount > 0
          ? "Each day becomes one reading: its median."
          : "Every day in this file already has a reading, so there is nothing to add."}
        {humidity && hasFractionValues(humidity) && " A value such as 0.68 is read as 68%."}
      </AppText>
      {!!skipReason && (
        <AppText variant="caption" color="warning">
          {skipReason}{" "}
          {skippedRowCount === 1 ? "That row is left out." : "It is the first row left out."}
        </AppText>
      )}
    </>
  );
}
