import { Path, Rect } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

import { DETAIL_STROKE_WIDTH, DrawingCanvas } from "./DrawingCanvas";
import { Dial, WaterDrop, ZipBag } from "./shapes";

const STEP_DRAWINGS = {
  1: SaltCap,
  2: SealedBag,
  3: DialAfter24Hours,
};

interface SaltTestDrawingProps {
  step: keyof typeof STEP_DRAWINGS;
  size: number;
}

export function SaltTestDrawing({ step, size }: SaltTestDrawingProps) {
  const StepDrawing = STEP_DRAWINGS[step];
  return (
    <DrawingCanvas size={size}>
      <StepDrawing />
    </DrawingCanvas>
  );
}

function SaltCap() {
  const colors = useColors();
  return (
    <>
      <WaterDrop x={48} y={23} scale={1.35} />
      <Path d="M25 60c9-4 14-16 23-16s14 12 23 16z" fill={colors.surface} />
      <Path d="M47 50h.1M41 54h.1M49 55h.1M54 52.5h.1" strokeWidth={DETAIL_STROKE_WIDTH} />
      <Path d="M20 66h56v16a5 5 0 0 1-5 5H25a5 5 0 0 1-5-5z" fill={colors.wood} />
      <Rect x={17} y={60} width={62} height={7} rx={2.5} fill={colors.wood} />
      <Path
        d="M27 73v14M33 73v14M39 73v14M45 73v14M51 73v14M57 73v14M63 73v14M69 73v14"
        strokeWidth={DETAIL_STROKE_WIDTH}
      />
    </>
  );
}

export function SealedBag() {
  const colors = useColors();
  return (
    <ZipBag>
      <Path d="m19 38 7-7M19 47l13-13" stroke={colors.water} strokeWidth={DETAIL_STROKE_WIDTH} />
      <Path d="M18 70c4-2 6-8 10-8s6 6 10 8" />
      <Rect x={15} y={70} width={26} height={10} rx={2} fill={colors.wood} />
      <Path d="M22 75v5M28 75v5M34 75v5" strokeWidth={DETAIL_STROKE_WIDTH} />
      <Dial x={61} y={54} radius={20} needleDegrees={-30} />
    </ZipBag>
  );
}

function DialAfter24Hours() {
  const colors = useColors();
  return (
    <>
      <Dial x={48} y={46} radius={38} needleDegrees={45}>
        <Path d="M-20.3 11.7A23.4 23.4 0 0 1 16.5-16.5" stroke={colors.water} strokeWidth={6.5} />
      </Dial>
      <Rect x={25} y={66} width={46} height={23} rx={11.5} fill={colors.surface} />
      {/* "24 h" is a path, so that it does not depend on a font. */}
      <Path
        d="M34 75c1-4 7-3.5 7 .3 0 2.7-4 4.5-7 7.2h7.5M51 82.5v-10l-5.5 7.5H53M57.5 72.5v10m0-4.5c1-3 5.5-3 5.5 0v4.5"
        strokeWidth={DETAIL_STROKE_WIDTH}
      />
    </>
  );
}
