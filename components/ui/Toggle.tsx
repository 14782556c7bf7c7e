import { startTransition, useOptimistic } from "react";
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

  return (
    <Switch
      aria-label={label}
      value={shownValue}
      onValueChange={handleChange}
      hitSlop={spacing.md}
    />
  );
}
