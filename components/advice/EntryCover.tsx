import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { WoodPanel } from "@/components/ui/WoodPanel";
import type { AdviceEntry } from "@/domain/advice/search";
import type { CardColor } from "@/domain/records";
import type { IconName } from "@/styles/icons";
import { radius, spacing } from "@/styles/metrics";

const WORDS_PER_MINUTE = 200;

interface Cover {
  icon: IconName;
  color: CardColor;
}

const SHORT_ANSWER_COVER: Cover = { icon: "chatbubble-ellipses-outline", color: "slate" };
const ARTICLE_COVERS: Record<string, Cover> = {
  "humidity-too-high": { icon: "rainy-outline", color: "slate" },
  "humidity-too-low": { icon: "sunny-outline", color: "cedar" },
  "choosing-a-hygrometer": { icon: "speedometer-outline", color: "mahogany" },
  "humidifier-vs-packs": { icon: "swap-vertical-outline", color: "walnut" },
};

/** The picture card of an entry: a tile in the list, or the heading of its screen. */
export function EntryCover({ entry, isHeading }: { entry: AdviceEntry; isHeading?: boolean }) {
  const { icon, color } = ARTICLE_COVERS[entry.id] ?? SHORT_ANSWER_COVER;
  const minutes = Math.ceil(entry.body.split(/\s+/).length / WORDS_PER_MINUTE);
  return (
    <WoodPanel color={color} style={[styles.cover, !isHeading && styles.tile]}>
      <Icon name={icon} size={32} color="onDark" />
      <View style={styles.text}>
        <AppText
          variant={isHeading ? "headline" : "cardTitle"}
          role={isHeading ? "heading" : undefined}
          color="onDark"
        >
          {entry.title}
        </AppText>
        <AppText variant="caption" color="onDark">
          {minutes} min read
        </AppText>
      </View>
    </WoodPanel>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 144,
    justifyContent: "space-between",
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  tile: { flexGrow: 1 },
  text: { gap: 2 },
});
