import { StyleSheet } from "react-native";

import type { IconName } from "@/styles/icons";
import { radius } from "@/styles/metrics";
import type { ColorName } from "@/styles/palettes";

import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children" | "style"> {
  icon: IconName;
  size?: number;
  color?: ColorName;
}

export function IconButton({ icon, size = 26, color, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
