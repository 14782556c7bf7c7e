import { router } from "expo-router";

import { DataCard } from "@/components/settings/DataCard";
import { LastExportNotice } from "@/components/settings/LastExportNotice";
import { PreferencesCard } from "@/components/settings/PreferencesCard";
import { MainHeader } from "@/components/shell/MainHeader";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { ABOUT_ROUTE } from "@/utils/routes";

export default function SettingsRoute() {
  return (
    <Screen header={<MainHeader />}>
      <SectionHeading title="Settings" />
      <PreferencesCard />
      <SectionHeading title="Your data" />
      <LastExportNotice />
      <DataCard />
      <Card isFlush>
        <ListRow
          icon="shield-checkmark-outline"
          title="About and privacy"
          onPress={() => router.navigate(ABOUT_ROUTE)}
        />
      </Card>
    </Screen>
  );
}
