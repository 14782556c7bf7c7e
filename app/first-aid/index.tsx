import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet } from "react-native";

import { CoverCard } from "@/components/advice/CoverCard";
import { Disclaimer } from "@/components/advice/Disclaimer";
import { IllustratedSection } from "@/components/advice/IllustratedSection";
import { BackHeader } from "@/components/ui/BackHeader";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Touchable } from "@/components/ui/Touchable";
import { FIRST_AID_GUIDES, READING_PROBLEMS } from "@/content/firstAid";
import { radius } from "@/styles/metrics";
import { joinDetails } from "@/utils/plainText";
import { getFirstAidTopicRoute } from "@/utils/routes";

export default function FirstAidRoute() {
  const { humidorId } = useLocalSearchParams<{ humidorId?: string }>();
  return (
    <Screen header={<BackHeader title="Something wrong?" />}>
      <SectionHeading title="What do you see?" />
      {FIRST_AID_GUIDES.map((guide) => (
        <Touchable
          key={guide.id}
          label={joinDetails(guide.title, guide.diagnosis)}
          onPress={() => router.navigate(getFirstAidTopicRoute(guide.id, humidorId))}
          style={styles.card}
        >
          <CoverCard cover={guide} caption={guide.diagnosis} variant="row" />
        </Touchable>
      ))}
      <IllustratedSection title="Or is it the reading?" items={READING_PROBLEMS} />
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
});
