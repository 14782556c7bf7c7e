import { useEffect } from "react";

import { useFormatters } from "@/context/FormattersContext";
import { useServices } from "@/context/ServicesContext";
import { createReadingFormSchema } from "@/domain/forms/readingForm";
import type { Reading } from "@/domain/records";
import { useValidatedForm } from "@/hooks/useValidatedForm";

/** The form state for editing `reading`, or for a new reading without it. */
export function useReadingForm(reading?: Reading) {
  const { clock } = useServices();
  const { temperatureUnit, formatTemperatureValue } = useFormatters();
  const schema = createReadingFormSchema(temperatureUnit, () => clock.getNow());
  const form = useValidatedForm(schema, {
    rawRh: reading ? String(reading.rawRh) : "",
    tempC: reading && reading.tempC !== null ? formatTemperatureValue(reading.tempC) : "",
    takenAt: reading ? new Date(reading.takenAt) : null,
  });

  // On iOS, `autoFocus` ignores `selectTextOnFocus`.
  const { setFocus } = form;
  useEffect(() => {
    setFocus("rawRh");
  }, [setFocus]);

  return form;
}
