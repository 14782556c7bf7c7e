import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/styles/icons";
import { type Tone, TONES } from "@/styles/palettes";

import { Icon } from "./Icon";

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = "primary", size = 42 }: IconCircleProps) {
  const backgroundColor = useColors()[TONES[tone].container];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} color={TONES[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
});
