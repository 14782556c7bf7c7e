import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { HumidorSections } from "@/components/home/HumidorSections";
import { QuickActions } from "@/components/home/QuickActions";
import { ExportOffer } from "@/components/settings/ExportOffer";
import { RestoreFlow } from "@/components/settings/RestoreFlow";
import { MainHeader } from "@/components/shell/MainHeader";
import { HomeTasks } from "@/components/tasks/HomeTasks";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { ListRow } from "@/components/ui/ListRow";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { useColors } from "@/hooks/useColors";
import { useAppSelector } from "@/hooks/useStore";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { selectOverviews } from "@/store/humidors/selectors";
import { spacing } from "@/styles/metrics";
import { ADD_HUMIDOR_ROUTE } from "@/utils/routes";

function WelcomeScreen() {
  const colors = useColors();
  const logoSize = useIsNarrow() ? 64 : 110;
  return (
    <Screen
      header={<MainHeader />}
      footer={
        <Button
          label="Add your first humidor"
          icon="add"
          onPress={() => router.navigate(ADD_HUMIDOR_ROUTE)}
        />
      }
    >
      <View
        style={[
          styles.logo,
          { padding: logoSize / 4, borderRadius: logoSize, backgroundColor: colors.surface },
        ]}
      >
        <Logo size={logoSize} />
      </View>
      <View style={styles.introduction}>
        <AppText variant="headline" role="heading" isCentered>
          Good care starts here
        </AppText>
        <AppText color="textMuted" isCentered>
          Works with any humidor.{"\n"}No account, no internet connection.
        </AppText>
      </View>
      <Card isFlush contentStyle={styles.features}>
        <ListRow
          icon="flask"
          title="Trust your hygrometer"
          subtitle="One salt test corrects every reading"
        />
        <ListRow icon="leaf" title="Season a new box" subtitle="With a water dish, or with packs" />
        <ListRow
          icon="notifications"
          title="Keep it in range"
          subtitle="Never more than one task a day"
        />
      </Card>
      <RestoreFlow
        renderTrigger={(triggerProps) => (
          <Button label="Restore from an export" variant="text" {...triggerProps} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: "center", marginTop: spacing.lg },
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
  features: { paddingVertical: spacing.xs },
});

export default function HomeRoute() {
  const overviews = useAppSelector(selectOverviews);
  if (overviews.length === 0) return <WelcomeScreen />;
  return (
    <Screen header={<MainHeader />}>
      <QuickActions />
      <HomeTasks />
      <HumidorSections overviews={overviews} />
      <Deferred>
        <ExportOffer />
      </Deferred>
    </Screen>
  );
}
