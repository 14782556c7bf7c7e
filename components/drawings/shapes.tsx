import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

import { DETAIL_STROKE_WIDTH, OUTLINE_STROKE_WIDTH } from "./DrawingCanvas";

const DIAL_TICK_DEGREES = [-120, -60, 0, 60, 120];

/** The centre of a shape, in canvas units. */
interface Position {
  x: number;
  y: number;
}

interface Transform extends Position {
  /** Clockwise. */
  degrees?: number;
  scale?: number;
}

function formatTransform({ x, y, degrees = 0, scale = 1 }: Transform): string {
  return `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`;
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
    <G transform={formatTransform({ x, y })}>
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
    <G transform={formatTransform({ x, y })}>
      <Rect x={-20} y={-10} width={40} height={20} rx={5} fill={colors.surface} />
      <Path d="M-12-3.5v7M-6-3.5v7M0-3.5v7M6-3.5v7M12-3.5v7" stroke={colors.water} />
    </G>
  );
}

export function WaterDrop(transform: Transform) {
  const colors = useColors();
  return (
    <Path
      d="M0-10c4.4 5.4 7.4 9 7.4 12.8a7.4 7.4 0 0 1-14.8 0C-7.4-1-4.4-4.6 0-10z"
      transform={formatTransform(transform)}
      fill={colors.water}
      stroke="none"
    />
  );
}

/** A horizontal cigar, with its foot on the left. */
export function Cigar({ length = 56, ...transform }: Transform & { length?: number }) {
  const colors = useColors();
  const halfLength = length / 2;
  const radius = length / 9;
  return (
    <G transform={formatTransform(transform)}>
      <Path
        d={`M${-halfLength} ${-radius}h${length - radius}a${radius} ${radius} 0 0 1 0 ${2 * radius}H${-halfLength}z`}
        fill={colors.wood}
      />
      <Rect
        x={length / 8}
        y={-radius}
        width={length / 7}
        height={2 * radius}
        fill={colors.surface}
      />
    </G>
  );
}

/** A zip bag that fills the canvas. `children` render inside it. */
export function ZipBag({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <>
      <Path
        d="M12 21C9 38 7 58 7 77q0 10 10 10h62q10 0 10-10c0-19-2-39-5-56z"
        fill={colors.surface}
      />
      <Rect x={10} y={10} width={76} height={11} rx={3} fill={colors.water} />
      <Path
        d="M17 15.5h46"
        stroke={colors.onDark}
        strokeWidth={DETAIL_STROKE_WIDTH}
        strokeDasharray="3 4"
      />
      <Rect x={68} y={7} width={10} height={17} rx={3} fill={colors.surface} />
      {children}
    </>
  );
}

/** A two-way pack of 48 × 64 units. */
export function Pack(transform: Transform) {
  const colors = useColors();
  return (
    <G
      transform={formatTransform(transform)}
      strokeWidth={OUTLINE_STROKE_WIDTH / (transform.scale ?? 1)}
    >
      <Path
        d="m-24-32 6 3 6-3 6 3 6-3 6 3 6-3 6 3 6-3v64l-6-3-6 3-6-3-6 3-6-3-6 3-6-3-6 3z"
        fill={colors.surface}
      />
      <Path
        d="M-9 13v-26m-6 7 6-7 6 7M9-13v26m-6-7 6 7 6-7"
        stroke={colors.water}
        strokeWidth={4.5}
      />
    </G>
  );
}

/** A disc in the canvas's lower right corner. `symbol` is path data around the disc's centre. */
export function Badge({ symbol }: { symbol: string }) {
  const colors = useColors();
  return (
    <G transform="translate(79 77)">
      <Circle r={13} fill={colors.water} />
      <Path d={symbol} stroke={colors.onDark} />
    </G>
  );
}
