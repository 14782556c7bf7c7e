import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { ABSENCE_ROUTE } from "@/utils/routes";

import { useAbsence } from "./useAbsence";

/** Opens the absence form. During an absence, its button ends it. */
export function AbsenceRow() {
  const { returnDay, endAbsence } = useAbsence();
  const title = returnDay ? `Away until ${returnDay}` : "Going away";
  return (
    <ListRow
      icon="airplane"
      title={title}
      subtitle={returnDay ? "Reminders are paused" : "Pause reminders until you are back"}
      label={title}
      onPress={() => router.navigate(ABSENCE_ROUTE)}
      accessory={
        returnDay && <Button label="I’m back" variant="tonal" shape="pill" onPress={endAbsence} />
      }
    />
  );
}
