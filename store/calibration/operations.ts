import { isSaltTestReady } from "@/domain/calibration";
import type { HygrometerChange } from "@/domain/hygrometerChange";

import { getRecord } from "../snapshot";
import { recordCare } from "../tasks/completions";
import { loadBuiltInTask } from "../tasks/operations";
import { patchHumidor, type WriteContext } from "../writeHumidor";

async function loadHygrometerFields({ transaction, now }: WriteContext, change: HygrometerChange) {
  if (change.type === "moved") {
    const { offset, offsetCalibratedAt, hygrometerType } = await getRecord(
      transaction,
      "humidors",
      change.sourceHumidorId,
    );
    return { offset, offsetCalibratedAt, hygrometerType };
  }
  return { offset: 0, offsetCalibratedAt: change.type === "adjusted" ? now.toISOString() : null };
}

export async function applyHygrometerChange(
  context: WriteContext,
  change: HygrometerChange,
): Promise<void> {
  const { transaction, humidorId, now } = context;
  const { saltTestStartedAt } = await getRecord(transaction, "humidors", humidorId);
  await patchHumidor(context, {
    ...(await loadHygrometerFields(context, change)),
    hygrometerChangedAt: now.toISOString(),
    calibrationSkipped: false,
    // A test that is still running may be the new hygrometer's.
    saltTestStartedAt: isSaltTestReady(saltTestStartedAt, now) ? null : saltTestStartedAt,
  });
  if (change.type === "adjusted") {
    await recordCare(context, await loadBuiltInTask(context, "hygrometerCheck"), {
      completedAt: now.toISOString(),
      sourceId: null,
    });
  }
}
