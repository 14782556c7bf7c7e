import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { STEP_STATE_LABELS } from "@/content/seasoningSteps";
import type { Seasoning, SeasoningStep } from "@/domain/records";
import { getStepState, SEASONING_STEPS } from "@/domain/seasoning/transitions";
import { useColors } from "@/hooks/useColors";
import { radius } from "@/styles/metrics";

const STEP_APPEARANCES = {
  completed: { fill: "success", icon: "checkmark" },
  skipped: { fill: "textMuted", icon: "remove" },
  current: { fill: "primary", icon: null },
  upcoming: { fill: "surface", icon: null },
} as const;

interface StepperProps {
  seasoning: Seasoning;
  selectedStep: SeasoningStep;
  onSelect: (step: SeasoningStep) => void;
}

export function Stepper({ seasoning, selectedStep, onSelect }: StepperProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {SEASONING_STEPS.map((step) => {
        const state = getStepState(seasoning, step);
        const { fill, icon } = STEP_APPEARANCES[state];
        const isSelected = step === selectedStep;
        return (
          <Fragment key={step}>
            {step > 1 && <View style={[styles.connector, { backgroundColor: colors.surface }]} />}
            <Touchable
              label={`Step ${step}, ${STEP_STATE_LABELS[state].toLowerCase()}`}
              accessibilityState={{ selected: isSelected }}
              isRepeatable
              onPress={() => onSelect(step)}
              style={[
                styles.target,
                { borderColor: isSelected ? colors.primary : colors.background },
              ]}
            >
              <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
                {icon ? (
                  <Icon name={icon} color="onFilled" />
                ) : (
                  <AppText
                    variant="bodyStrong"
                    color={state === "current" ? "onFilled" : "textMuted"}
                    maxFontSizeMultiplier={1.5}
                  >
                    {step}
                  </AppText>
                )}
              </View>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  connector: { flex: 1, height: 3, marginHorizontal: 2, borderRadius: 2 },
  target: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  circle: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 19,
  },
});
