import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Overlay } from "@/components/ui/Overlay";
import { Progress } from "@/components/ui/Progress";
import { useColors } from "@/hooks/useColors";
import type { ProgressListener } from "@/store/data/operations";
import { layout } from "@/styles/layout";

/** Progress is rounded to this many steps, which bounds the number of renders. */
const PROGRESS_STEP_COUNT = 20;

interface ProgressSheetProps {
  title: string;
  fraction: number;
}

/** `progress` is set while an operation given to `trackProgress` runs. */
export function useProgress() {
  const [progress, setProgress] = useState<ProgressSheetProps | null>(null);

  async function trackProgress<Result>(
    title: string,
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    let shownStep = 0;
    setProgress({ title, fraction: 0 });
    try {
      return await operation((fraction) => {
        const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
        if (step > shownStep) setProgress({ title, fraction });
        shownStep = step;
      });
    } finally {
      setProgress(null);
    }
  }

  return { progress, trackProgress };
}

export function ProgressSheet({ title, fraction }: ProgressSheetProps) {
  const colors = useColors();
  return (
    <Overlay edge="bottom" label={title}>
      <View style={layout.row}>
        <AppText variant="title" style={layout.fill}>
          {title}
        </AppText>
        {/* Native, so it keeps turning while JavaScript parses or serializes a large file. */}
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
      <Progress label={title} fraction={fraction} />
      <AppText variant="small" color="textMuted">
        Please keep the app open.
      </AppText>
    </Overlay>
  );
}
