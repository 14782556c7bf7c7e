import { HomeTasks } from "@/components/home/HomeTasks";
import { QuickActions } from "@/components/home/QuickActions";
import { WelcomeScreen } from "@/components/home/WelcomeScreen";
import { HumidorCard } from "@/components/humidors/HumidorCard";
import { MainHeader } from "@/components/shell/MainHeader";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";

export default function HomeRoute() {
  const overviews = useAppSelector(selectOverviews);
  if (overviews.length === 0) return <WelcomeScreen />;
  return (
    <ListScreen
      header={<MainHeader />}
      data={overviews}
      keyExtractor={({ humidor }) => humidor.id}
      renderItem={({ item }) => <HumidorCard overview={item} />}
      initialNumToRender={5}
    >
      <QuickActions />
      <HomeTasks />
      <SectionHeading title="Your humidors" />
    </ListScreen>
  );
}
