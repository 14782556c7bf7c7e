import { z } from "zod/v3";

import { calculateOffset, classifyOffset } from "@/domain/calibration";
import { OFFSET_LIMITS } from "@/domain/limits";

import { humidityField } from "./fields";

export const calibrationFormSchema = z
  .object({ referenceRh: humidityField, displayedRh: humidityField })
  .refine(
    ({ referenceRh, displayedRh }) =>
      classifyOffset(calculateOffset(referenceRh, displayedRh)) !== "rejected",
    {
      path: ["displayedRh"],
      message: `Stay within ${OFFSET_LIMITS.max} points of the reference.`,
    },
  );

export type CalibrationInput = z.output<typeof calibrationFormSchema>;
