import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

import { DETAIL_STROKE_WIDTH } from "./DrawingCanvas";
import { Badge, Cigar, OpenBox, WaterDrop, ZipBag } from "./shapes";

const SNOWFLAKE_ARM_DEGREES = [0, 60, 120, 180, 240, 300];
const MOULD_PATCH_PATH = "a5 5 0 0 1 4-8 6 6 0 0 1 11-1 5 5 0 0 1 3 9 6 6 0 0 1-9 3 6 6 0 0 1-9-3z";

export function MouldyCigar() {
  const colors = useColors();
  return (
    <>
      <Cigar x={49} y={51} degrees={-35} length={88} />
      <Path
        d={`M10 72${MOULD_PATCH_PATH}M31 52${MOULD_PATCH_PATH}`}
        fill={colors.onDark}
        strokeWidth={DETAIL_STROKE_WIDTH}
      />
      <Path d="M16 69h.1M22 66h.1M23 72h.1M37 49h.1M43 46h.1M44 52h.1" stroke={colors.outline} />
      <Path
        d="M14 50h.1M23 42h.1M33 31h.1M44 28h.1M19 31h.1M42 78h.1M53 71h.1M33 86h.1"
        stroke={colors.success}
        strokeWidth={3.5}
      />
    </>
  );
}

export function Beetle() {
  const colors = useColors();
  return (
    <>
      <Path d="M43 19q-2-9-12-10M53 19q2-9 12-10M29 43l-11-5-3-9M67 43l11-5 3-9M26 58H16l-6 5M70 58h10l6 5M30 73l-10 6-1 9M66 73l10 6 1 9" />
      <Circle cx={48} cy={27} r={10} fill={colors.surface} />
      <Ellipse cx={48} cy={57} rx={22} ry={29} fill={colors.wood} />
      <Path d="M29 43q19 8 38 0M48 47v39" />
      <Path d="M35 56q-1 8 3 15" stroke={colors.onDark} />
    </>
  );
}

export function CrackedCigar() {
  const colors = useColors();
  return (
    <>
      <Cigar x={50} y={57} degrees={-35} length={88} />
      <Path
        d="m23 64 7 3-1 5 6 2M52 67l-6-3 1-6-6-2M46 48l6 2v4"
        strokeWidth={DETAIL_STROKE_WIDTH}
      />
      <Path
        d="m54 79 6-2-1 6zM67 69l5 1-3 4z"
        fill={colors.wood}
        strokeWidth={DETAIL_STROKE_WIDTH}
      />
      <Path
        d="M25 8c7 9 12 14 12 20a12 12 0 0 1-24 0c0-6 5-11 12-20z"
        stroke={colors.water}
        strokeDasharray="4 5.4"
      />
    </>
  );
}

export function BaggedCigars() {
  return (
    <ZipBag>
      <Cigar x={48} y={44} degrees={-6} />
      <Cigar x={48} y={67} degrees={3} />
    </ZipBag>
  );
}

export function FrozenBag() {
  const colors = useColors();
  return (
    <ZipBag>
      <G transform="translate(48 54)" stroke={colors.water}>
        {SNOWFLAKE_ARM_DEGREES.map((degrees) => (
          <Path key={degrees} d="M0 0v-24m-6 4 6 6 6-6" transform={`rotate(${degrees})`} />
        ))}
      </G>
    </ZipBag>
  );
}

export function BoxWithVacuum() {
  const colors = useColors();
  return (
    <OpenBox>
      <Path d="M47 36C47 14 62 4 90 4v11C68 15 58 21 58 36z" fill={colors.water} />
      <Path d="M46 34h13l12 15H34z" fill={colors.surface} />
      <Path
        d="M36 59h.1M44 55h.1M52 60h.1M60 55h.1M68 59h.1"
        stroke={colors.onDark}
        strokeWidth={3.5}
      />
    </OpenBox>
  );
}

export function Fridge() {
  const colors = useColors();
  return (
    <>
      <Path d="M30 85v5M62 85v5" />
      <Rect x={21} y={6} width={50} height={79} rx={7} fill={colors.surface} />
      <Path d="M21 34V13a7 7 0 0 1 7-7h36a7 7 0 0 1 7 7v21z" fill={colors.water} />
      <Path d="M30 17v9M30 43v15" />
      <Badge symbol="M0-6v6l5 3" />
    </>
  );
}

export function BoxWithMagnifier() {
  const colors = useColors();
  return (
    <OpenBox>
      <Path d="m58 48 12 12" strokeWidth={7} />
      <Circle cx={45} cy={35} r={18} fill={colors.surface} />
      <Path d="M34 35a11 11 0 0 1 11-11" stroke={colors.water} />
    </OpenBox>
  );
}

export function CigarInBin() {
  const colors = useColors();
  return (
    <>
      <Cigar x={54} y={30} degrees={-60} length={52} />
      <Path d="M23 46h50l-4 37q-.5 5-6 5H33q-5.5 0-6-5z" fill={colors.surface} />
      <Rect x={18} y={38} width={60} height={9} rx={3} fill={colors.water} />
      <Path d="m37 57 1 21M48 57v21M59 57l-1 21" strokeWidth={DETAIL_STROKE_WIDTH} />
    </>
  );
}

export function RisingHumidity() {
  const colors = useColors();
  return (
    <>
      <Path d="M9 87V73h26V60h26V47h26v40z" fill={colors.wood} />
      <WaterDrop x={21} y={59} scale={0.75} />
      <WaterDrop x={47} y={42} scale={1.1} />
      <WaterDrop x={74} y={25} scale={1.5} />
    </>
  );
}
