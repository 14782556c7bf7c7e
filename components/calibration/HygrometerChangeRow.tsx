import { useState } from "react";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { HYGROMETER_OPTIONS } from "@/content/equipment";
import type { HygrometerType } from "@/domain/calibration";
import type { HygrometerChange } from "@/domain/hygrometerChange";
import type { Humidor } from "@/domain/records";

import { HygrometerChangeSheet } from "./HygrometerChangeSheet";

interface HygrometerChangeRowProps {
  humidor: Humidor;
  onChange: (change: HygrometerChange, hygrometerType: HygrometerType) => void;
}

export function HygrometerChangeRow({ humidor, onChange }: HygrometerChangeRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hygrometerType, setHygrometerType] = useState(humidor.hygrometerType);
  return (
    <Card isFlush>
      <ListRow
        icon="swap-horizontal"
        title="I changed the hygrometer"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <HygrometerChangeSheet
          humidorId={humidor.id}
          onSelect={(change) => onChange(change, hygrometerType)}
          onClose={() => setIsSheetOpen(false)}
        >
          <SegmentedControl
            label="Hygrometer"
            options={HYGROMETER_OPTIONS}
            value={hygrometerType}
            onChange={setHygrometerType}
          />
        </HygrometerChangeSheet>
      )}
    </Card>
  );
}
