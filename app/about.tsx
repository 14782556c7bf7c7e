import { StyleSheet, View } from "react-native";

import { Disclaimer } from "@/components/advice/Disclaimer";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { ListRow } from "@/components/ui/ListRow";
import { Logo } from "@/components/ui/Logo";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { version } from "@/package.json";
import { spacing } from "@/styles/metrics";

const PRIVACY_STATEMENTS = [
  {
    icon: "cloud-offline-outline",
    title: "Offline, with no account",
    body: "Humidor Care never connects to the internet. It has no account, ads, analytics or purchases.",
  },
  {
    icon: "phone-portrait-outline",
    title: "Your data stays on this phone",
    body: "Your records are left out of the phone’s backups, so export them now and then and keep the file somewhere else. Anyone who has the file can read it.",
  },
  {
    icon: "share-outline",
    title: "Moving to a new phone",
    body: "Export all data here, and restore it there. Phones with Android 12 or later can also copy your records directly, with no cloud, while you set up the new one.",
  },
  {
    icon: "trash-outline",
    title: "Yours to delete",
    body: "“Delete all data” removes your records, and so does deleting the app. Exports you have saved or shared stay where you put them.",
  },
] as const;

export default function AboutRoute() {
  return (
    <Screen header={<BackHeader title="About and privacy" />}>
      <View style={styles.brand}>
        <Logo size={72} />
        <AppText variant="headline">Humidor Care</AppText>
        <AppText variant="small" color="textMuted">
          Version {version}
        </AppText>
      </View>
      <SectionHeading title="Privacy" />
      <RowGroup>
        {PRIVACY_STATEMENTS.map(({ icon, title, body }) => (
          <ListRow key={title} icon={icon} title={title}>
            <AppText variant="small" color="textMuted">
              {body}
            </AppText>
          </ListRow>
        ))}
      </RowGroup>
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.xs },
});
