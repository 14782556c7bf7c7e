import { router } from "expo-router";

import { Card } from "@/components/ui/Card";
import { getFirstAidRoute } from "@/utils/routes";

import { DrawingRow } from "./DrawingRow";

export function FirstAidCard() {
  return (
    <Card isFlush>
      <DrawingRow
        drawing="magnifier"
        title="Something wrong?"
        body="First aid for mould, beetles and a dried-out box"
        onPress={() => router.navigate(getFirstAidRoute())}
      />
    </Card>
  );
}
