import { Path, Rect } from "react-native-svg";

import { SvgLabel } from "@/components/ui/SvgLabel";
import type { TargetRange } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import type { Scale } from "@/utils/linearScale";

import { buildGridPath } from "./chartPaths";
import type { PlotArea } from "./chartScales";

interface HumidityGridProps {
  range: TargetRange;
  tickValues: number[];
  scaleY: Scale;
  area: PlotArea;
}

/** The target band, and a labelled grid line for each of `tickValues`. */
export function HumidityGrid({ range, tickValues, scaleY, area }: HumidityGridProps) {
  const colors = useColors();
  return (
    <>
      <Rect
        x={area.left}
        y={scaleY(range.targetMax)}
        width={area.right - area.left}
        height={scaleY(range.targetMin) - scaleY(range.targetMax)}
        fill={colors.success}
        fillOpacity={0.16}
      />
      <Path d={buildGridPath(tickValues.map(scaleY), area)} stroke={colors.divider} />
      {tickValues.map((tick) => (
        <SvgLabel key={tick} x={0} y={scaleY(tick)} textAnchor="start">
          {String(tick)}
        </SvgLabel>
      ))}
    </>
  );
}
