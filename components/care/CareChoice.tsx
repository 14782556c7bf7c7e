import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { RowGroup } from "@/components/ui/RowGroup";
import { Touchable } from "@/components/ui/Touchable";
import { describeCompletion } from "@/content/careTexts";
import { getCareIcon } from "@/content/taskIcons";
import type { TaskCompletion } from "@/domain/records";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

interface CareChoiceProps {
  options: (Pick<TaskCompletion, "kind" | "title" | "humidifierType"> & { id: string })[];
  value: string;
  onChange: (id: string) => void;
}

/** One choice from the kinds of care that a humidor has. */
export function CareChoice({ options, value, onChange }: CareChoiceProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label="Care">
      <RowGroup>
        {options.map((option) => (
          <Touchable
            key={option.id}
            role="radio"
            aria-checked={option.id === value}
            label={describeCompletion(option)}
            isRepeatable
            onPress={() => onChange(option.id)}
            style={[layout.row, styles.option]}
          >
            {!hasLargeText && <IconCircle name={getCareIcon(option)} />}
            <AppText variant="bodyStrong" style={layout.fill}>
              {describeCompletion(option)}
            </AppText>
            {option.id === value ? (
              <Icon name="checkmark-circle" size={24} color="primary" />
            ) : (
              <Icon name="ellipse-outline" size={24} color="outline" />
            )}
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
