import { Path } from "react-native-svg";

import { SvgLabel } from "@/components/ui/SvgLabel";
import { useFormatters } from "@/context/FormattersContext";
import { getSeriesExtent, type SeriesPoint } from "@/domain/readings/chartSeries";
import { convertFromCelsius } from "@/domain/temperature";
import { useColors } from "@/hooks/useColors";
import type { Interval, Scale } from "@/utils/linearScale";

import { buildGridPath } from "./chartPaths";
import { createValueScale, type PlotArea } from "./chartScales";
import { ReadingLine, WeeklyLine } from "./SeriesLines";

/** The axis extends at least this far below the limit, so that noise is not magnified. */
const MIN_SPAN_CELSIUS = 4;
const MIN_LABEL_DISTANCE = 14;
const CAPTION_OFFSET = 19;

interface TemperaturePlotProps {
  /** In °C. */
  series: SeriesPoint[];
  isWeekly: boolean;
  maxTempC: number;
  scaleX: Scale;
  area: PlotArea;
}

/** The temperatures in the chosen unit, with a dashed line at `maxTempC`. */
export function TemperaturePlot({
  series,
  isWeekly,
  maxTempC,
  scaleX,
  area,
}: TemperaturePlotProps) {
  const colors = useColors();
  const { temperatureUnit, formatDecimal } = useFormatters();
  const convertToUnit = (tempC: number) => convertFromCelsius(tempC, temperatureUnit);

  const { min, max } = getSeriesExtent(series);
  const domain: Interval = [
    Math.floor(convertToUnit(Math.min(min - 0.5, maxTempC - MIN_SPAN_CELSIUS))),
    Math.ceil(convertToUnit(Math.max(max, maxTempC))),
  ];
  const scaleDegrees = createValueScale(domain, area);
  const scaleY = (tempC: number) => scaleDegrees(convertToUnit(tempC));
  const limit = convertToUnit(maxTempC);
  const gridValues = domain.filter(
    (degrees) => Math.abs(scaleDegrees(degrees) - scaleDegrees(limit)) >= MIN_LABEL_DISTANCE,
  );
  const Line = isWeekly ? WeeklyLine : ReadingLine;

  return (
    <>
      <SvgLabel x={0} y={area.top - CAPTION_OFFSET} textAnchor="start">
        {`Temperature in °${temperatureUnit}, with your limit`}
      </SvgLabel>
      <Path d={buildGridPath(gridValues.map(scaleDegrees), area)} stroke={colors.divider} />
      <Path
        d={buildGridPath([scaleDegrees(limit)], area)}
        stroke={colors.accent}
        strokeDasharray="3 4"
      />
      {[...gridValues, limit].map((degrees) => (
        <SvgLabel key={degrees} x={0} y={scaleDegrees(degrees)} textAnchor="start">
          {`${formatDecimal(degrees, 0)}°`}
        </SvgLabel>
      ))}
      <Line series={series} scales={{ scaleX, scaleY }} color={colors.accent} />
    </>
  );
}
