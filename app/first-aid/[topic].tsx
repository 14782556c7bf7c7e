import { useLocalSearchParams } from "expo-router";

import { CoverCard } from "@/components/advice/CoverCard";
import { Disclaimer } from "@/components/advice/Disclaimer";
import { IllustratedSection } from "@/components/advice/IllustratedSection";
import { BackHeader } from "@/components/ui/BackHeader";
import { NotFoundScreen } from "@/components/ui/NotFoundScreen";
import { Screen } from "@/components/ui/Screen";
import { FIRST_AID_GUIDES } from "@/content/firstAid";

export default function FirstAidTopicRoute() {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const guide = FIRST_AID_GUIDES.find(({ id }) => id === topic);
  if (!guide) return <NotFoundScreen subject="Guide" />;
  return (
    <Screen header={<BackHeader title="First aid" />}>
      <CoverCard cover={guide} caption={guide.diagnosis} variant="heading" />
      <IllustratedSection title="Today" items={guide.today} />
      <IllustratedSection title="Afterwards" items={guide.afterwards} />
      <Disclaimer />
    </Screen>
  );
}
