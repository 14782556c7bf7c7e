import type { ComponentType } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import type { DrawingName } from "@/content/adviceTypes";
import { useColors } from "@/hooks/useColors";

import { DETAIL_STROKE_WIDTH, DrawingCanvas } from "./DrawingCanvas";
import { EQUIPMENT_DRAWINGS } from "./EquipmentDrawing";
import {
  BaggedCigars,
  Beetle,
  BoxWithMagnifier,
  BoxWithVacuum,
  CigarInBin,
  CrackedCigar,
  Fridge,
  FrozenBag,
  MouldyCigar,
  RisingHumidity,
} from "./firstAidDrawings";
import { SealedBag } from "./SaltTestDrawing";
import { BoxWithCloth, BoxWithDish, DialInRange, SoakingHumidifier } from "./SeasoningDrawing";
import { Dial, Humidifier, Pack, WaterDrop } from "./shapes";

const DRAWINGS: Record<DrawingName, ComponentType> = {
  ...EQUIPMENT_DRAWINGS,
  baggedCigars: BaggedCigars,
  beetle: Beetle,
  bin: CigarInBin,
  cloth: BoxWithCloth,
  crackedCigar: CrackedCigar,
  dial: DialInRange,
  dish: BoxWithDish,
  lowDial: LowDial,
  fridge: Fridge,
  frozenBag: FrozenBag,
  highDial: HighDial,
  humidifierAndPack: HumidifierAndPack,
  hygrometers: Hygrometers,
  magnifier: BoxWithMagnifier,
  mouldyCigar: MouldyCigar,
  paperStrip: BoxWithPaperStrip,
  risingHumidity: RisingHumidity,
  saltTest: SealedBag,
  soaking: SoakingHumidifier,
  suitcase: Suitcase,
  thermometer: Thermometer,
  vacuum: BoxWithVacuum,
  waterBottle: WaterBottle,
};

export function AdviceDrawing({ name, size }: { name: DrawingName; size: number }) {
  const NamedDrawing = DRAWINGS[name];
  return (
    <DrawingCanvas size={size}>
      <NamedDrawing />
    </DrawingCanvas>
  );
}

function HighDial() {
  return (
    <>
      <Dial x={39} y={55} radius={33} needleDegrees={100} />
      <WaterDrop x={79} y={22} scale={1.6} />
      <WaterDrop x={85} y={53} />
      <WaterDrop x={57} y={12} scale={0.8} />
    </>
  );
}

function LowDial() {
  const colors = useColors();
  return (
    <>
      <Dial x={39} y={55} radius={33} needleDegrees={-100} />
      <Path d="M81 9v28m-9-9 9 9 9-9" stroke={colors.water} strokeWidth={5} />
    </>
  );
}

function HumidifierAndPack() {
  return (
    <>
      <Pack x={63} y={42} degrees={8} />
      <WaterDrop x={19} y={46} scale={1.2} />
      <Humidifier x={27} y={75} />
    </>
  );
}

function Hygrometers() {
  const colors = useColors();
  return (
    <>
      <Dial x={37} y={37} radius={30} needleDegrees={30} />
      <Rect x={42} y={52} width={48} height={37} rx={7} fill={colors.surface} />
      <Rect x={48} y={58} width={36} height={25} rx={3} fill={colors.water} stroke="none" />
      {/* "68" is a path, so that it does not depend on a font. */}
      <Path
        d="M63 63h-8v15h8v-7.5h-8M69 63h8v15h-8zm0 7.5h8"
        stroke={colors.onDark}
        strokeWidth={2.5}
      />
    </>
  );
}

function BoxWithPaperStrip() {
  const colors = useColors();
  return (
    <>
      <Path d="M8 38h80v25a5 5 0 0 1-5 5H13a5 5 0 0 1-5-5z" fill={colors.wood} />
      <Path d="M8 38V26a7 7 0 0 1 7-7h66a7 7 0 0 1 7 7v12z" fill={colors.wood} />
      <Path d="M36 38h19c0 18 0 32-6 48H29c7-16 7-30 7-48z" fill={colors.surface} />
      <Path d="M67 75v14m-6-6 6 6 6-6" stroke={colors.water} />
    </>
  );
}

function Suitcase() {
  const colors = useColors();
  return (
    <>
      <Path d="M35 28v-8a5 5 0 0 1 5-5h16a5 5 0 0 1 5 5v8" />
      <Rect x={8} y={28} width={80} height={54} rx={8} fill={colors.wood} />
      <Path d="M21 28h8v54h-8zM67 28h8v54h-8z" fill={colors.surface} />
      <Circle cx={48} cy={55} r={13} fill={colors.surface} strokeWidth={DETAIL_STROKE_WIDTH} />
      <WaterDrop x={48} y={54.5} scale={0.8} />
    </>
  );
}

function Thermometer() {
  const colors = useColors();
  return (
    <>
      <Path d="M21 59V17a10 10 0 0 1 20 0v42a17 17 0 1 1-20 0z" fill={colors.surface} />
      <Path d="M31 70V32" stroke={colors.wood} strokeWidth={7} />
      <Circle cx={31} cy={72.5} r={10} fill={colors.wood} stroke="none" />
      <Circle cx={70} cy={32} r={10} fill={colors.wood} />
      <Path d="M70 11v5M70 48v5M49 32h5M86 32h5M55 17l3.5 3.5M81.5 43.5 85 47M85 17l-3.5 3.5M58.5 43.5 55 47" />
    </>
  );
}

function WaterBottle() {
  const colors = useColors();
  return (
    <>
      <Path
        d="M39 18c0 9-16 10-16 23v40a8 8 0 0 0 8 8h34a8 8 0 0 0 8-8V41c0-13-16-14-16-23z"
        fill={colors.surface}
      />
      <Rect x={36} y={7} width={24} height={11} rx={3} fill={colors.wood} />
      <WaterDrop x={48} y={58} scale={1.8} />
    </>
  );
}
