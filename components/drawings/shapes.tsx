import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

import { DETAIL_STROKE_WIDTH } from "./DrawingCanvas";

const DIAL_TICK_DEGREES = [-120, -60, 0, 60, 120];

/** The centre of a shape, in canvas units. */
interface Position {
  x: number;
  y: number;
}

/** An open humidor that fills the canvas. `children` render inside it, behind the front wall. */
export function OpenBox({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <>
      <Path d="M19 44 15.5 13.5Q15 9 19.5 9h57Q81 9 80.5 13.5L77 44z" fill={colors.wood} />
      <Path d="M19 44h58l11 22H8z" fill={colors.wood} />
      <Path d="M19 44v22M77 44v22" strokeWidth={DETAIL_STROKE_WIDTH} />
      {children}
      <Path d="M8 66h80v16a5 5 0 0 1-5 5H13a5 5 0 0 1-5-5z" fill={colors.surface} />
      <Path d="M43 74h10" />
    </>
  );
}

interface DialProps extends Position {
  radius: number;
  /** Clockwise from vertical. */
  needleDegrees: number;
  /** Rendered on the face, under the needle, with the origin at the dial's centre. */
  children?: ReactNode;
}

export function Dial({ x, y, radius, needleDegrees, children }: DialProps) {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={radius} fill={colors.wood} />
      <Circle r={radius * 0.88 - 2.5} fill={colors.surface} strokeWidth={DETAIL_STROKE_WIDTH} />
      {DIAL_TICK_DEGREES.map((degrees) => (
        <Path
          key={degrees}
          d={`M0 ${3.5 - radius * 0.75}v${radius * 0.1}`}
          transform={`rotate(${degrees})`}
          strokeWidth={DETAIL_STROKE_WIDTH}
        />
      ))}
      {children}
      <Path d={`M0 0V${3.5 - radius * 0.6}`} transform={`rotate(${needleDegrees})`} />
      <Circle r={radius * 0.06} fill={colors.text} />
    </G>
  );
}

export function Humidifier({ x, y }: Position) {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-20} y={-10} width={40} height={20} rx={5} fill={colors.surface} />
      <Path d="M-12-3.5v7M-6-3.5v7M0-3.5v7M6-3.5v7M12-3.5v7" stroke={colors.water} />
    </G>
  );
}

export function WaterDrop({ x, y, scale = 1 }: Position & { scale?: number }) {
  const colors = useColors();
  return (
    <Path
      d="M0-10c4.4 5.4 7.4 9 7.4 12.8a7.4 7.4 0 0 1-14.8 0C-7.4-1-4.4-4.6 0-10z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={colors.water}
      stroke="none"
    />
  );
}
