import { AppText } from "@/components/ui/AppText";
import { useDetailSeparator } from "@/hooks/useTextWidth";

import type { TaskStatus } from "./useTaskStatus";

interface DueLineProps extends Pick<TaskStatus, "dueText" | "tone"> {
  prefix?: string;
  suffix?: string;
}

/** A line of details with `dueText` emphasized, in the danger colour when it is overdue. */
export function DueLine({ prefix, dueText, tone, suffix }: DueLineProps) {
  const separator = useDetailSeparator();
  return (
    <AppText variant="caption" color="textMuted">
      {prefix && `${prefix}${separator}`}
      <AppText variant="captionStrong" color={tone === "danger" ? "danger" : "textMuted"}>
        {dueText}
      </AppText>
      {suffix && `${separator}${suffix}`}
    </AppText>
  );
}
