import type { ComponentType } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import type { BoxType, HumidifierType } from "@/domain/records";
import { useColors } from "@/hooks/useColors";

import { DETAIL_STROKE_WIDTH, DrawingCanvas } from "./DrawingCanvas";
import { Badge, Cigar, OpenBox, Pack, WaterDrop } from "./shapes";

type EquipmentType = BoxType | HumidifierType;

export const EQUIPMENT_DRAWINGS: Record<EquipmentType, ComponentType> = {
  wood: WoodenBox,
  airtight: AirtightBox,
  electric: ElectricCabinet,
  soaked: SoakedHumidifier,
  packs: TwoWayPacks,
  beads: BeadJar,
  electronic: ElectronicUnit,
};

export function EquipmentDrawing({ type, size }: { type: EquipmentType; size: number }) {
  const TypeDrawing = EQUIPMENT_DRAWINGS[type];
  return (
    <DrawingCanvas size={size}>
      <TypeDrawing />
    </DrawingCanvas>
  );
}

export function SeasoningPacksDrawing({ size }: { size: number }) {
  return (
    <DrawingCanvas size={size}>
      <OpenBox>
        <Pack x={35} y={47} degrees={-10} scale={0.62} />
        <Pack x={62} y={49} degrees={10} scale={0.62} />
      </OpenBox>
    </DrawingCanvas>
  );
}

function WoodenBox() {
  return (
    <OpenBox>
      <Path
        d="M25 19c9-4 15 3 24 0s14-2 22 0M26 27c7-3 12 1 18 1m10-1q8-3 16 0M27 35c9-3 14 3 22 0s13-2 20 0"
        strokeWidth={DETAIL_STROKE_WIDTH}
      />
    </OpenBox>
  );
}

function AirtightBox() {
  const colors = useColors();
  return (
    <>
      <Path d="M10 32h76l-4 40q-1 8-9 8H23q-8 0-9-8z" fill={colors.surface} />
      <Cigar x={48} y={64} length={50} />
      <Rect x={6} y={20} width={84} height={14} rx={5} fill={colors.water} />
      <Rect x={20} y={26} width={14} height={19} rx={3.5} fill={colors.surface} />
      <Rect x={62} y={26} width={14} height={19} rx={3.5} fill={colors.surface} />
    </>
  );
}

function ElectricCabinet() {
  const colors = useColors();
  return (
    <>
      <Path d="M28 85v5M64 85v5" />
      <Rect x={18} y={6} width={56} height={79} rx={6} fill={colors.surface} />
      <Path d="M39 15h14" stroke={colors.water} strokeWidth={5} />
      <Rect x={26} y={24} width={40} height={53} rx={2} fill={colors.wood} />
      <Path d="M26 42h40M26 59.5h40M42 33h8M42 51h8M42 68h8" />
      <Badge symbol="m2-7-6 7h8l-6 7" />
    </>
  );
}

function SoakedHumidifier() {
  const colors = useColors();
  return (
    <>
      <WaterDrop x={48} y={23} scale={1.6} />
      <Rect x={9} y={47} width={78} height={38} rx={9} fill={colors.surface} />
      <Path
        d="M24 58v16M36 58v16M48 58v16M60 58v16M72 58v16"
        stroke={colors.water}
        strokeWidth={5}
      />
    </>
  );
}

function TwoWayPacks() {
  const colors = useColors();
  return (
    <>
      <Rect
        x={15}
        y={14}
        width={46}
        height={62}
        rx={3}
        transform="rotate(-12 38 45)"
        fill={colors.wood}
      />
      <Pack x={56} y={52} degrees={7} scale={1.05} />
    </>
  );
}

function BeadJar() {
  const colors = useColors();
  return (
    <>
      <Rect x={17} y={26} width={62} height={61} rx={11} fill={colors.surface} />
      <Rect x={20} y={11} width={56} height={16} rx={4} fill={colors.wood} />
      <Path d="M31 17v4M42 17v4M54 17v4M65 17v4" />
      <Path
        d="M32 74h.1M48 74h.1M64 74h.1M40 60h.1M56 60h.1M32 46h.1M48 46h.1M64 46h.1"
        stroke={colors.water}
        strokeWidth={13}
      />
    </>
  );
}

function ElectronicUnit() {
  const colors = useColors();
  return (
    <>
      <Path
        d="M24 27c-6-7 6-11 0-18M39 27c-6-7 6-11 0-18M54 27c-6-7 6-11 0-18"
        stroke={colors.water}
        strokeWidth={4}
      />
      <Path d="M69 76h6q8 0 8-8V54M79.5 42v-7M86.5 42v-7" />
      <Path d="M76 42h14v6a7 7 0 0 1-14 0z" fill={colors.wood} />
      <Rect x={9} y={35} width={60} height={52} rx={8} fill={colors.surface} />
      <Rect x={18} y={44} width={27} height={15} rx={3} fill={colors.water} />
      <Circle cx={56.5} cy={51.5} r={4.5} fill={colors.wood} />
      <Path d="M19 69h40M19 77h40" />
    </>
  );
}
