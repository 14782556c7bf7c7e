import { Path } from "react-native-svg";

import { SvgLabel } from "@/components/ui/SvgLabel";
import { useFormatters } from "@/context/FormattersContext";
import { formatNumber } from "@/domain/numbers";
import { convertFromCelsius } from "@/domain/temperature";
import { useColors } from "@/hooks/useColors";

import { buildLinePath, type ChartPoint, createValueAxis, type PlotArea } from "./chartScales";

const MARGIN_DEGREES = 2;
/** Dashes through more samples read as noise. */
const MAX_DASHED_SAMPLE_COUNT = 45;
const DASHED_STROKE = { strokeWidth: 1.5, strokeDasharray: "4 3" };
const FAINT_STROKE = { strokeWidth: 1, strokeOpacity: 0.7 };

/** The temperatures of `points` as a second line, with an axis on the right. */
export function TemperatureLine({ points, area }: { points: ChartPoint[]; area: PlotArea }) {
  const colors = useColors();
  const { temperatureUnit } = useFormatters();
  const samples = points.flatMap(({ x, reading: { tempC } }) =>
    tempC === null ? [] : [{ x, value: convertFromCelsius(tempC, temperatureUnit) }],
  );
  const values = samples.map((sample) => sample.value);
  const { scaleY, tickValues } = createValueAxis(
    [Math.min(...values) - MARGIN_DEGREES, Math.max(...values) + MARGIN_DEGREES],
    area,
  );

  return (
    <>
      <Path
        testID="temperature-line"
        d={buildLinePath(samples.map(({ x, value }) => ({ x, y: scaleY(value) })))}
        fill="none"
        stroke={colors.accent}
        {...(samples.length > MAX_DASHED_SAMPLE_COUNT ? FAINT_STROKE : DASHED_STROKE)}
      />
      {tickValues.map((tick) => (
        <SvgLabel
          key={tick}
          x={area.right + 8}
          y={scaleY(tick)}
          textAnchor="start"
          fill={colors.accent}
        >
          {`${formatNumber(tick)}°`}
        </SvgLabel>
      ))}
    </>
  );
}
