import { View } from "react-native";

import { HumidityChart } from "@/components/charts/HumidityChart";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { type Status, StatusBadge } from "@/components/ui/StatusBadge";
import { listPastReadings } from "@/domain/readings/history";
import type { Reading, TargetRange } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import type { QueryResult } from "@/hooks/useQuery";
import { layout } from "@/styles/layout";

interface SeasoningCurveProps {
  query: QueryResult<Reading[]>;
  range: TargetRange;
  status?: Status;
  emptyMessage: string;
}

export function SeasoningCurve({ query, range, status, emptyMessage }: SeasoningCurveProps) {
  const now = useCurrentTime();
  return (
    <Card>
      <View style={layout.spaceBetweenRow}>
        <AppText variant="bodyStrong" role="heading">
          Seasoning curve
        </AppText>
        {status && <StatusBadge {...status} />}
      </View>
      <QueryStatus query={query} subject="the curve" />
      {query.data && (
        <HumidityChart
          readings={listPastReadings(query.data, now)}
          range={range}
          height={140}
          emptyMessage={emptyMessage}
        />
      )}
    </Card>
  );
}
