import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconCircle } from "@/components/ui/IconCircle";
import { useIsNarrow } from "@/hooks/useTextWidth";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import type { Tone } from "@/styles/palettes";

interface SheetHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  action?: ReactNode;
  /** The details below the title. */
  children: ReactNode;
}

/** The compact heading of a sheet that holds several actions. */
export function SheetHeader({ icon, tone, title, action, children }: SheetHeaderProps) {
  const isNarrow = useIsNarrow();
  return (
    <View style={layout.row}>
      {!isNarrow && <IconCircle name={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {children}
      </View>
      {action}
    </View>
  );
}
