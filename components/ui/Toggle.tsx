import { startTransition, useOptimistic } from "react";
import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";

import { spacing } from "@/styles/metrics";

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  /** The switch shows the new value until the returned promise settles, and `isOn` after that. */
  onChange: (isOn: boolean) => Promise<unknown> | void;
}

/** The platform's switch. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const [shownValue, setShownValue] = useOptimistic(isOn);

  function handleChange(value: boolean) {
    startTransition(async () => {
      setShownValue(value);
      await onChange(value);
    });
  }

  // A native switch ignores `aria-label`.
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      accessibilityState={{ checked: shownValue }}
      style={styles.switch}
      value={shownValue}
      onValueChange={handleChange}
      hitSlop={spacing.md}
    />
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: "center" },
});
