import { Text, type TextProps } from "react-native-svg";

import { useColors } from "@/hooks/useColors";
import { fontFamilies } from "@/styles/typography";

const FONT_SIZE = 13;

/** A caption whose vertical centre is at `y`. */
export function SvgLabel({ y, ...props }: TextProps & { y: number }) {
  return (
    <Text
      y={y + FONT_SIZE / 3}
      fill={useColors().textMuted}
      fontFamily={fontFamilies.regular}
      fontSize={FONT_SIZE}
      textAnchor="middle"
      {...props}
    />
  );
}
