import { View } from "react-native";

import { HumidityChart } from "@/components/charts/HumidityChart";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { type Status, StatusBadge } from "@/components/ui/StatusBadge";
import type { Reading, TargetRange } from "@/domain/records";
import type { QueryResult } from "@/hooks/useQuery";
import { layout } from "@/styles/layout";

interface SeasoningCurveProps {
  query: QueryResult<Reading[]>;
  range: TargetRange;
  status?: Status;
  emptyMessage: string;
}

export function SeasoningCurve({ query, range, status, emptyMessage }: SeasoningCurveProps) {
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText variant="bodyStrong" role="heading">
          Seasoning curve
        </AppText>
        {status && <StatusBadge {...status} />}
      </View>
      <QueryStatus query={query} subject="the curve" />
      {query.data && (
        <HumidityChart
          readings={query.data}
          range={range}
          height={140}
          emptyMessage={emptyMessage}
        />
      )}
    </Card>
  );
}
