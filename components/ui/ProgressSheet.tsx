import { ActivityIndicator, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import type { ProgressState } from "@/hooks/useProgress";
import { layout } from "@/styles/layout";

import { AppText } from "./AppText";
import { Overlay } from "./Overlay";
import { Progress } from "./Progress";

export function ProgressSheet({ title, fraction }: ProgressState) {
  const colors = useColors();
  return (
    <Overlay edge="bottom" label={title}>
      <View style={layout.row}>
        <AppText variant="title" style={layout.fill}>
          {title}
        </AppText>
        {/* Native, so it animates while JavaScript parses or serializes a large file. */}
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
      <Progress label={title} fraction={fraction} />
      <AppText variant="small" color="textMuted">
        Please keep the app open.
      </AppText>
    </Overlay>
  );
}
