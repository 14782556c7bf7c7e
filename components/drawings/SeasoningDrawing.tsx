import { Circle, Ellipse, G, Path } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

import { DETAIL_STROKE_WIDTH, DrawingCanvas } from "./DrawingCanvas";
import { Badge, Dial, Humidifier, OpenBox, WaterDrop } from "./shapes";

const STEP_DRAWINGS = {
  1: BoxWithCloth,
  2: BoxWithDish,
  3: SoakingHumidifier,
  4: DialInRange,
  5: SeasonedBox,
};

interface SeasoningDrawingProps {
  step: keyof typeof STEP_DRAWINGS;
  size: number;
}

export function SeasoningDrawing({ step, size }: SeasoningDrawingProps) {
  const StepDrawing = STEP_DRAWINGS[step];
  return (
    <DrawingCanvas size={size}>
      <StepDrawing />
    </DrawingCanvas>
  );
}

export function BoxWithCloth() {
  const colors = useColors();
  return (
    <OpenBox>
      <Path
        d="M55 18c4-2 9 0 10 5 2 10 5 16 7 26-3 5-8 1-11 5s-8 5-11 1-11 1-16-6c9-7 13-16 16-25q1.5-4.5 5-6z"
        fill={colors.water}
      />
      <Path d="M55 28q-2 11-8 19M60 30q1.5 8 0 16" strokeWidth={DETAIL_STROKE_WIDTH} />
      <Path d="M41 20q-2 9-7 16M32 20q-1.5 6-4.5 10" stroke={colors.onDark} />
    </OpenBox>
  );
}

export function BoxWithDish() {
  const colors = useColors();
  return (
    <OpenBox>
      <Path d="M27 51q1 11 9 15h24q8-4 9-15z" fill={colors.surface} />
      <Ellipse cx={48} cy={50.5} rx={21} ry={6.5} fill={colors.water} />
      <Path
        d="M36 36v.1M48 36v.1M60 36v.1M30 28v.1M42 28v.1M54 28v.1M66 28v.1M36 20v.1M48 20v.1M60 20v.1"
        stroke={colors.onDark}
        strokeWidth={3.5}
      />
    </OpenBox>
  );
}

export function SoakingHumidifier() {
  const colors = useColors();
  return (
    <>
      <Path d="M9 40h78c0 22-11 37-26 42H35C20 77 9 62 9 40z" fill={colors.surface} />
      <G transform="rotate(-50 50 42)">
        <Humidifier x={50} y={42} />
      </G>
      <Path
        d="M10.5 53q6.25-4 12.5 0t12.5 0 12.5 0 12.5 0 12.5 0 12.5 0C82 68 72 78 61 82H35C24 78 14 68 10.5 53z"
        fill={colors.water}
        stroke="none"
      />
      <Path d="M87 40c0 22-11 37-26 42H35C20 77 9 62 9 40" />
      <G stroke={colors.onDark} strokeWidth={DETAIL_STROKE_WIDTH}>
        <Circle cx={36} cy={65} r={3} />
        <Circle cx={48} cy={72} r={2} />
        <Circle cx={60} cy={64} r={2.5} />
      </G>
      <WaterDrop x={28} y={24} scale={0.8} />
    </>
  );
}

export function DialInRange() {
  const colors = useColors();
  return (
    <Dial x={48} y={48} radius={39} needleDegrees={30}>
      <Path d="M6.6-23.1A24 24 0 0 1 16.7-17.3" stroke={colors.water} strokeWidth={4.5} />
      <WaterDrop x={0} y={17} scale={0.75} />
    </Dial>
  );
}

function SeasonedBox() {
  return (
    <>
      <OpenBox>
        <Humidifier x={48} y={26.5} />
      </OpenBox>
      <Badge symbol="m-5.5.5 4 4 7-8" />
    </>
  );
}
