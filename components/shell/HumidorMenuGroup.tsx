import { type Href, router } from "expo-router";
import { useDeferredValue, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { listPastReadings } from "@/domain/readings/history";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";
import type { IconName } from "@/styles/icons";
import { ADD_HUMIDOR_ROUTE, getHumidorRoute } from "@/utils/routes";

import { MenuRow } from "./MenuRow";

interface NestedRowProps {
  icon: IconName;
  label: string;
  route: Href;
  correctedRh?: number;
  onNavigate: () => void;
}

function NestedRow({ route, correctedRh, onNavigate, ...rowProps }: NestedRowProps) {
  const humidity = correctedRh === undefined ? undefined : `${correctedRh}%`;

  function openRoute() {
    onNavigate();
    router.navigate(route);
  }

  return (
    <MenuRow
      {...rowProps}
      isNested
      accessibilityHint={humidity}
      onPress={openRoute}
      trailing={
        <AppText variant="numberSmall" color="onDark">
          {humidity}
        </AppText>
      }
    />
  );
}

export function HumidorMenuGroup({ onNavigate }: { onNavigate: () => void }) {
  const overviews = useDeferredValue(useAppSelector(selectOverviews));
  const now = useDeferredValue(useCurrentTime());
  const [isExpanded, setIsExpanded] = useState(true);
  return (
    <>
      <MenuRow
        icon="cube"
        label="Humidors"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon name={isExpanded ? "chevron-down" : "chevron-forward"} size={18} color="onDark" />
        }
      />
      {isExpanded && overviews.length === 0 && (
        <NestedRow
          icon="add"
          label="Add humidor"
          route={ADD_HUMIDOR_ROUTE}
          onNavigate={onNavigate}
        />
      )}
      {isExpanded &&
        overviews.map(({ humidor, recentReadings }) => (
          <NestedRow
            key={humidor.id}
            icon="cube-outline"
            label={humidor.name}
            route={getHumidorRoute(humidor.id)}
            correctedRh={listPastReadings(recentReadings, now).at(-1)?.correctedRh}
            onNavigate={onNavigate}
          />
        ))}
    </>
  );
}
