import { SegmentedControl } from "@/components/ui/SegmentedControl";

import type { ChoiceEditorProps } from "./ColumnPicker";

const UNIT_OPTIONS = [
  { value: "C", label: "°C" },
  { value: "F", label: "°F" },
] as const;

export function UnitControl({ choices, onChange }: ChoiceEditorProps) {
  return (
    <SegmentedControl
      label="Temperature unit of the file"
      options={UNIT_OPTIONS}
      value={choices.unit}
      onChange={(unit) => onChange({ ...choices, unit })}
    />
  );
}
