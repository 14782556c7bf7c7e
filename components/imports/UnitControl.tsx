import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { UNIT_OPTIONS } from "@/content/temperatureUnits";

import type { ChoiceEditorProps } from "./ColumnPicker";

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
