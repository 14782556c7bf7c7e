import { calculateOffset, type HygrometerType } from "@/domain/calibration";
import type { CalibrationInput } from "@/domain/forms/calibrationForm";
import type { HygrometerChange } from "@/domain/hygrometerChange";

import type { AppThunk } from "../createStore";
import { recordHygrometerCheck } from "../tasks/completions";
import { patchHumidor, writeHumidor } from "../writeHumidor";

import { applyHygrometerChange } from "./operations";

/** Resolves to the new offset. */
export function saveCalibration(humidorId: string, input: CalibrationInput): AppThunk<number> {
  return writeHumidor(humidorId, async (context) => {
    const offset = calculateOffset(input.referenceRh, input.displayedRh);
    const testedAt = context.now.toISOString();
    const calibration = { ...input, id: context.createId(), humidorId, offset, testedAt };
    await context.transaction.saveRecords("calibrations", [calibration]);
    await patchHumidor(context, {
      offset,
      offsetCalibratedAt: testedAt,
      calibrationSkipped: false,
      saltTestStartedAt: null,
    });
    await recordHygrometerCheck(context, calibration);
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

export function changeHygrometer(
  humidorId: string,
  change: HygrometerChange,
  hygrometerType: HygrometerType,
): AppThunk {
  return writeHumidor(humidorId, async (context) => {
    await patchHumidor(context, { hygrometerType });
    await applyHygrometerChange(context, change);
  });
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
