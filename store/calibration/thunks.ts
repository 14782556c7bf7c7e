import { calculateOffset } from "@/domain/calibration";
import type { CalibrationInput } from "@/domain/forms/calibrationForm";

import type { AppThunk } from "../createStore";
import { loadBuiltInTask, recordCompletion } from "../tasks/operations";
import { patchHumidor, writeHumidor } from "../writeHumidor";

/** Resolves to the new offset. */
export function saveCalibration(humidorId: string, input: CalibrationInput): AppThunk<number> {
  return writeHumidor(humidorId, async (context) => {
    const offset = calculateOffset(input.referenceRh, input.displayedRh);
    const testedAt = context.now.toISOString();
    await context.transaction.saveRecords("calibrations", [
      { ...input, id: context.createId(), humidorId, offset, testedAt },
    ]);
    await patchHumidor(context, {
      offset,
      offsetCalibratedAt: testedAt,
      calibrationSkipped: false,
      saltTestStartedAt: null,
    });
    await recordCompletion(context, await loadBuiltInTask(context, "hygrometerCheck"), testedAt);
    return offset;
  });
}

export function resetCalibration(humidorId: string): AppThunk {
  return writeHumidor(humidorId, (context) =>
    patchHumidor(context, {
      offset: 0,
      offsetCalibratedAt: null,
      calibrationSkipped: true,
      saltTestStartedAt: null,
    }),
  );
}

export function startSaltTest(humidorId: string): AppThunk {
  return writeHumidor(
    humidorId,
    (context) => patchHumidor(context, { saltTestStartedAt: context.now.toISOString() }),
    { needsNotificationPermission: true },
  );
}

export function cancelSaltTest(humidorId: string): AppThunk {
  return writeHumidor(humidorId, (context) => patchHumidor(context, { saltTestStartedAt: null }));
}
