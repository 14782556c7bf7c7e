import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconCircle } from "@/components/ui/IconCircle";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";

export function FileHeading({ name, details }: { name: string; details: string }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={layout.row}>
      {!hasLargeText && <IconCircle name="document-text" />}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </View>
    </View>
  );
}
