import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import type { RemedyLink, RemedyText } from "@/content/guidance/remedyText";
import { spacing } from "@/styles/metrics";

import { RefillButton } from "./RefillButton";
import { StepList } from "./StepList";

/** The `steps` of `remedy`, and the buttons for its `action` and `links`. */
export function RemedySteps({ remedy, humidorId }: { remedy: RemedyText; humidorId: string }) {
  const { steps, action, links = [], refilledLabel } = remedy;

  function renderLink({ label, route }: RemedyLink) {
    return (
      <Button
        key={label}
        label={label}
        variant="tonal"
        shape="pill"
        onPress={() => router.navigate(route)}
        style={styles.button}
      />
    );
  }

  return (
    <>
      {steps.length > 0 && <StepList steps={steps} />}
      {(action || links.length > 0) && (
        <View style={styles.buttons}>
          {action && renderLink(action)}
          {refilledLabel && (
            <RefillButton humidorId={humidorId} label={refilledLabel} style={styles.button} />
          )}
          {links.map(renderLink)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
