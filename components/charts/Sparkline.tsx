import Svg, { Circle, Path, Rect } from "react-native-svg";

import type { Reading, TargetRange } from "@/domain/records";
import { useColors } from "@/hooks/useColors";

import { buildLinePath } from "./chartPaths";
import { createTimeScale, createValueScale, getHumidityDomain } from "./chartScales";

const HEIGHT = 44;
const INSET = 5;
const READING_COUNT = 10;

interface SparklineProps {
  readings: Reading[];
  range: TargetRange;
  width: number;
}

export function Sparkline({ readings, range, width }: SparklineProps) {
  const colors = useColors();
  const shownReadings = readings.slice(-READING_COUNT);
  const first = shownReadings[0];
  const latest = shownReadings.at(-1);
  if (!first || !latest || first === latest) return null;

  const area = { left: INSET, right: width - INSET, top: INSET, bottom: HEIGHT - INSET };
  const scaleX = createTimeScale(first.takenAt, latest.takenAt, area);
  const scaleY = createValueScale(getHumidityDomain(shownReadings, range, 1), area);
  const points = shownReadings.map((reading) => ({
    x: scaleX(Date.parse(reading.takenAt)),
    y: scaleY(reading.correctedRh),
  }));
  return (
    <Svg width={width} height={HEIGHT}>
      <Rect
        y={scaleY(range.targetMax)}
        width={width}
        height={scaleY(range.targetMin) - scaleY(range.targetMax)}
        rx={4}
        fill={colors.onDarkHighlight}
      />
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors.onDark}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={scaleX(Date.parse(latest.takenAt))}
        cy={scaleY(latest.correctedRh)}
        r={4}
        fill={colors.onDark}
      />
    </Svg>
  );
}
