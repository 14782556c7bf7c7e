import { z } from "zod/v3";

import { calculateOffset, classifyOffset } from "@/domain/calibration";

import { humidityField } from "./fields";

export const calibrationFormSchema = z
  .object({ referenceRh: humidityField, displayedRh: humidityField })
  .refine(
    ({ referenceRh, displayedRh }) =>
      classifyOffset(calculateOffset(referenceRh, displayedRh)) !== "rejected",
    {
      path: ["displayedRh"],
      message: "Too far off to save. Adjust or replace the hygrometer.",
    },
  );

export type CalibrationInput = z.output<typeof calibrationFormSchema>;
