import { Ionicons } from "@react-native-vector-icons/ionicons";

import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/styles/icons";
import type { ColorName } from "@/styles/palettes";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the adjacent text or the parent control provides the accessible name. */
export function Icon({ name, size = 20, color = "text" }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
