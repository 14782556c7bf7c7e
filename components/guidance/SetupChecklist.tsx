import { type Href, router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SALT_TEST_HOURS } from "@/domain/calibration";
import { getSetupChecklist, type SetupItem } from "@/domain/guidance/setupChecklist";
import type { HumidorOverview } from "@/domain/records";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { dismissSetup } from "@/store/humidors/thunks";
import { selectTasks } from "@/store/tasks/selectors";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import {
  getCalibrationRoute,
  getHumidorRemindersRoute,
  getNewReadingRoute,
  getSeasoningRoute,
} from "@/utils/routes";
import { reportFailure } from "@/utils/toast";

interface ItemDescription {
  icon: IconName;
  title: string;
  hint: string;
  getRoute: (humidorId: string) => Href;
}

const ITEM_DESCRIPTIONS: Record<SetupItem["name"], ItemDescription> = {
  calibration: {
    icon: "flask",
    title: "Test the hygrometer",
    hint: `A salt test takes ${SALT_TEST_HOURS} hours`,
    getRoute: getCalibrationRoute,
  },
  seasoning: {
    icon: "leaf",
    title: "Season the box",
    hint: "For new or dried-out wood",
    getRoute: getSeasoningRoute,
  },
  reading: {
    icon: "speedometer",
    title: "Take a first reading",
    hint: "The start of your history",
    getRoute: getNewReadingRoute,
  },
  reminders: {
    icon: "alarm",
    title: "Turn on reminders",
    hint: "Never more than one task a day",
    getRoute: getHumidorRemindersRoute,
  },
};

export function SetupChecklist({ overview }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const humidorId = overview.humidor.id;
  const items = getSetupChecklist(overview, useAppSelector(selectTasks));
  const nextItem = items.find((item) => !item.isDone);
  if (!nextItem) return null;
  const { icon, title, hint, getRoute } = ITEM_DESCRIPTIONS[nextItem.name];

  return (
    <RowGroup>
      <View style={[layout.spaceBetweenRow, styles.header]}>
        <View style={layout.shrink}>
          <AppText variant="cardTitle" role="heading">
            Get set up
          </AppText>
          <AppText variant="caption" color="textMuted">
            {items.filter((item) => item.isDone).length} of {items.length} done
          </AppText>
        </View>
        <Button
          label="Dismiss"
          accessibilityHint="Hides the setup checklist"
          variant="text"
          shape="pill"
          onPress={() =>
            dispatch(dismissSetup(humidorId)).catch((error) =>
              reportFailure("hide the checklist", error),
            )
          }
        />
      </View>
      <ListRow
        icon={icon}
        title={title}
        subtitle={hint}
        onPress={() => router.navigate(getRoute(humidorId))}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
});
