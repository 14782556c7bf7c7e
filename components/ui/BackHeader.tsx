import type { ReactNode } from "react";

import { goBack } from "@/utils/navigation";

import { AppText } from "./AppText";
import { HeaderBar } from "./HeaderBar";
import { IconButton } from "./IconButton";

interface BackHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function BackHeader({ title, subtitle, action }: BackHeaderProps) {
  return (
    <HeaderBar
      leading={<IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      trailing={action}
    >
      <AppText variant="title" role="heading" isCentered numberOfLines={3}>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="caption" color="textMuted" isCentered numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </HeaderBar>
  );
}
