import { useState } from "react";

import type { ProgressListener } from "@/store/data/operations";

/** Progress is rounded to this many steps, which bounds the number of renders. */
const PROGRESS_STEP_COUNT = 20;

export interface ProgressState {
  title: string;
  fraction: number;
}

/** `progress` is set while an operation given to `trackProgress` runs. */
export function useProgress() {
  const [progress, setProgress] = useState<ProgressState | null>(null);

  function trackProgress<Result>(
    title: string,
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    let shownStep = 0;
    setProgress({ title, fraction: 0 });
    return operation((fraction) => {
      const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
      if (step > shownStep) setProgress({ title, fraction });
      shownStep = step;
    }).finally(() => setProgress(null));
  }

  return { progress, trackProgress };
}
