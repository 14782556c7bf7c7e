import { useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

import { EditReadingScreen } from "@/components/readings/EditReadingScreen";
import { BackHeader } from "@/components/ui/BackHeader";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { RecordGate } from "@/components/ui/RecordGate";
import { Screen } from "@/components/ui/Screen";
import { useQuery } from "@/hooks/useQuery";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverview } from "@/store/humidors/selectors";
import { loadReading } from "@/store/readings/thunks";
import { goBack } from "@/utils/navigation";

export default function EditReadingRoute() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const query = useQuery(useCallback(() => loadReading(readingId), [readingId]));
  const reading = query.data;
  const humidor = useAppSelector((state) => selectOverview(state, reading?.humidorId)?.humidor);

  if (reading === undefined) {
    return (
      <Screen header={<BackHeader title="Edit reading" />}>
        <QueryStatus query={query} subject="this reading" />
      </Screen>
    );
  }
  return (
    <RecordGate
      record={reading && humidor ? { reading, humidor } : undefined}
      subject="Reading"
      onDeleted={goBack}
    >
      {(props) => <EditReadingScreen key={props.reading.id} {...props} />}
    </RecordGate>
  );
}
