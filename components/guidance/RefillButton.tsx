import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import { useCompleteTask } from "@/hooks/useCompleteTask";
import { useAppSelector } from "@/hooks/useStore";
import { selectBuiltInTask } from "@/store/tasks/selectors";

interface RefillButtonProps {
  humidorId: string;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Records a refill, or new packs, in one tap. */
export function RefillButton({ humidorId, ...props }: RefillButtonProps) {
  const task = useAppSelector((state) => selectBuiltInTask(state, humidorId, "humidifier"));
  const { handleDone } = useCompleteTask();
  return (
    <Button
      {...props}
      icon="checkmark"
      variant="tonal"
      shape="pill"
      onPress={() => handleDone(task)}
    />
  );
}
