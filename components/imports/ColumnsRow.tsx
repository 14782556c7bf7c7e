import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Overlay } from "@/components/ui/Overlay";
import { Touchable } from "@/components/ui/Touchable";
import {
  COLUMN_ROLES,
  type ColumnRole,
  detectUnit,
  listEligibleColumns,
} from "@/domain/imports/columnMapping";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

import { type ChoiceEditorProps, ColumnPicker } from "./ColumnPicker";
import { describeColumns, formatColumnName, ROLE_TEXTS } from "./importTexts";
import { UnitControl } from "./UnitControl";

interface ValueRowProps {
  title: string;
  value: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function ValueRow({ title, value, onPress, style }: ValueRowProps) {
  return (
    <Touchable label={`${title}, ${value}`} onPress={onPress} style={[layout.row, style]}>
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {value}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

/** Lists each role with its column. Pressing a role replaces the list with that role's options. */
function ColumnsSheet({ onClose, ...editorProps }: ChoiceEditorProps & { onClose: () => void }) {
  const { table, choices, onChange } = editorProps;
  const [editedRole, setEditedRole] = useState<ColumnRole | null>(null);
  const roles = COLUMN_ROLES.filter((role) => listEligibleColumns(table, role).length > 0);
  // Without a detected unit, the preview itself has the control.
  const hasDetectedUnit =
    !!choices.mapping.temperature && !!detectUnit(choices.mapping.temperature);

  return (
    <Overlay edge="bottom" label="Columns" onDismiss={onClose}>
      <AppText variant="sheetTitle" role="heading">
        {editedRole ? ROLE_TEXTS[editedRole].question : "Columns"}
      </AppText>
      {editedRole ? (
        <>
          <ColumnPicker
            {...editorProps}
            columnRole={editedRole}
            onChange={(nextChoices) => {
              onChange(nextChoices);
              setEditedRole(null);
            }}
          />
          <Button label="Cancel" variant="text" onPress={() => setEditedRole(null)} />
        </>
      ) : (
        <>
          {roles.map((role) => {
            const column = choices.mapping[role];
            return (
              <ValueRow
                key={role}
                title={ROLE_TEXTS[role].label}
                value={column ? formatColumnName(column) : "None"}
                onPress={() => setEditedRole(role)}
              />
            );
          })}
          {hasDetectedUnit && <UnitControl {...editorProps} />}
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </Overlay>
  );
}

export function ColumnsRow(props: ChoiceEditorProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ValueRow
        title="Columns"
        value={describeColumns(props.choices) || "None chosen yet"}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      />
      {isSheetOpen && <ColumnsSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
