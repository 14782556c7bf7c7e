import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";

import { AbsenceRow } from "./AbsenceRow";
import { DuePanel } from "./DuePanel";
import { DueTaskCards } from "./DueTaskCards";
import { useHomeAgenda } from "./useHomeAgenda";

/** The due and overdue tasks, or else the next one. An absence replaces them with its row. */
export function HomeTasks() {
  const { now, isAbsent, shownTasks, hiddenDueCount } = useHomeAgenda();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <>
      {isAbsent && (
        <Card isFlush>
          <AbsenceRow />
        </Card>
      )}
      <DueTaskCards tasks={shownTasks} now={now} />
      {hiddenDueCount > 0 && (
        <Button
          label={`Show ${hiddenDueCount} more due`}
          variant="surface"
          shape="pill"
          onPress={() => setIsPanelOpen(true)}
        />
      )}
      {isPanelOpen && <DuePanel onClose={() => setIsPanelOpen(false)} />}
    </>
  );
}
