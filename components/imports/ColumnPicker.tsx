import { assignColumn, type ImportChoices } from "@/domain/imports/choices";
import {
  type ColumnRole,
  isRoleRequired,
  listEligibleColumns,
} from "@/domain/imports/columnMapping";
import type { Column, Table } from "@/domain/imports/table";

import { formatColumnName, ROLE_TEXTS } from "./importTexts";
import { RadioList } from "./RadioList";

export interface ChoiceEditorProps {
  table: Table;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

export function ColumnPicker(props: ChoiceEditorProps & { columnRole: ColumnRole }) {
  const { table, choices, columnRole, onChange } = props;
  const options = listEligibleColumns(table, columnRole).map((column) => ({
    value: column,
    label: formatColumnName(column),
    detail: column.samples[0] && `Starts with ${column.samples[0]}`,
  }));
  return (
    <RadioList<Column | null>
      label={ROLE_TEXTS[columnRole].question}
      options={isRoleRequired(columnRole) ? options : [...options, { value: null, label: "None" }]}
      value={choices.mapping[columnRole]}
      onChange={(column) => onChange(assignColumn(choices, columnRole, column))}
    />
  );
}
