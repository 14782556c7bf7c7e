import type { ReactNode } from "react";

import { useIsNarrow } from "@/hooks/useTextWidth";
import type { IconName } from "@/styles/icons";
import type { Tone } from "@/styles/palettes";

import { AppText } from "./AppText";
import { IconCircle } from "./IconCircle";
import { Overlay } from "./Overlay";

interface SheetProps {
  icon: IconName;
  tone: Tone;
  title: string;
  onDismiss?: () => void;
  children: ReactNode;
}

export function Sheet({ icon, tone, title, onDismiss, children }: SheetProps) {
  const isNarrow = useIsNarrow();
  return (
    <Overlay edge="bottom" label={title} onDismiss={onDismiss}>
      {!isNarrow && <IconCircle name={icon} tone={tone} />}
      <AppText variant="sheetTitle" role="heading">
        {title}
      </AppText>
      {children}
    </Overlay>
  );
}
