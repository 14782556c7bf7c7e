import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { SeasoningDrawing } from "@/components/drawings/SeasoningDrawing";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { Inset } from "@/components/ui/Inset";
import { WAIT_FOR_RANGE } from "@/content/guidance/seasoningRemedies";
import { useFormatters } from "@/context/FormattersContext";
import type { CareContext } from "@/domain/guidance/context";
import { isInRange } from "@/domain/readings/history";
import { getElapsedSeconds } from "@/domain/soak";
import { useAppSelector } from "@/hooks/useStore";
import { selectScheduledTasks } from "@/store/tasks/selectors";
import { splitElapsedTime } from "@/utils/plainText";
import { getHumidorRemindersRoute } from "@/utils/routes";

import { SeasoningCurve } from "./SeasoningCurve";
import { useSeasoningReadings } from "./useSeasoningReadings";

function describeReadiness({ currentReading, humidor }: CareContext): string {
  if (!currentReading)
    return "Let it settle for a day. The cigars can go in once it reads within your range.";
  return isInRange(currentReading, humidor)
    ? "The cigars can go in. They may move the reading for a few days."
    : WAIT_FOR_RANGE;
}

export function SeasoningSummary({ context }: { context: CareContext }) {
  const { humidor, seasoning, now } = context;
  const { formatDate } = useFormatters();

  const query = useSeasoningReadings(seasoning);
  const hasReminders = useAppSelector(selectScheduledTasks).some(
    (task) => task.humidorId === humidor.id,
  );
  const finishedAt = new Date(seasoning.finishedAt ?? seasoning.stepStartedAt);

  // Readings between seasoning packs measure the packs, not the box.
  const readings = seasoning.method === "dish" ? query.data : [];
  const first = readings?.[0];
  const last = readings?.at(-1);

  return (
    <>
      <Card>
        <View style={styles.drawing}>
          <SeasoningDrawing step={5} size={112} />
        </View>
        <AppText variant="headline" role="heading" isCentered>
          Your humidor is seasoned
        </AppText>
        <AppText variant="small" color="textMuted" isCentered>
          Finished on {formatDate(finishedAt, now)}. {describeReadiness(context)}
        </AppText>
        <Inset>
          <FigureRow>
            <Figure
              {...splitElapsedTime(getElapsedSeconds(seasoning.startedAt, finishedAt))}
              caption="in all"
            />
            {first && <Figure value={first.correctedRh} unit="%" caption="at the start" />}
            {last && <Figure value={last.correctedRh} unit="%" caption="at the end" />}
          </FigureRow>
        </Inset>
        {!hasReminders && (
          <Button
            label="Turn on reminders"
            icon="alarm"
            shape="pill"
            onPress={() => router.navigate(getHumidorRemindersRoute(humidor.id))}
          />
        )}
      </Card>
      <SeasoningCurve
        query={query}
        range={humidor}
        emptyMessage="No readings were taken while seasoning"
      />
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: "center" },
});
