import { EquipmentDrawing } from "@/components/drawings/EquipmentDrawing";
import { SeasoningDrawing } from "@/components/drawings/SeasoningDrawing";
import { ILLUSTRATION_SIZE } from "@/components/ui/IllustratedRow";
import { usesSoakTimer } from "@/domain/equipment";
import type { Humidor, SeasoningStep } from "@/domain/records";
import { STEPS } from "@/domain/seasoning/transitions";

/** The step's drawing. Only a soaked humidifier is shown in water. */
export function StepDrawing({ step, humidor }: { step: SeasoningStep; humidor: Humidor }) {
  return step === STEPS.humidifier && !usesSoakTimer(humidor) ? (
    <EquipmentDrawing type={humidor.humidifierType} size={ILLUSTRATION_SIZE} />
  ) : (
    <SeasoningDrawing step={step} size={ILLUSTRATION_SIZE} />
  );
}
