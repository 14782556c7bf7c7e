import { NewReadingForm } from "@/components/readings/NewReadingForm";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { HumidorGate } from "@/components/ui/HumidorGate";
import type { HumidorOverview } from "@/domain/records";
import { goBack } from "@/utils/navigation";

/** A reading taken from the seasoning guide, to which it returns. */
function SeasoningReadingScreen({ overview }: { overview: HumidorOverview }) {
  return (
    <NewReadingForm
      overview={overview}
      header={<BackHeader title="New reading" subtitle={overview.humidor.name} />}
      renderFooter={({ saveReading }) => (
        <Button label="Save" onPress={() => saveReading(goBack)} />
      )}
    />
  );
}

export default function SeasoningReadingRoute() {
  return <HumidorGate screen={SeasoningReadingScreen} />;
}
