import { router } from "expo-router";
import type { Control } from "react-hook-form";

import { useFormatters } from "@/context/FormattersContext";
import { DEFAULT_EQUIPMENT, DEFAULT_MAX_TEMP_C } from "@/domain/equipment";
import {
  createHumidorFormSchema,
  type HumidorFields,
  type HumidorFormOutput,
} from "@/domain/forms/humidorForm";
import { CARD_COLORS, type Humidor } from "@/domain/records";
import { useSaveForm } from "@/hooks/useSaveForm";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";
import { addHumidor, updateHumidor } from "@/store/humidors/thunks";
import { goBack } from "@/utils/navigation";
import { getHumidorRoute } from "@/utils/routes";

const DEFAULT_RANGE = { targetMin: 65, targetMax: 70 };

export type HumidorControl = Control<HumidorFields, unknown, HumidorFormOutput>;

/** The form state for editing `humidor`, or for adding one without it. */
export function useHumidorForm(humidor?: Humidor) {
  const dispatch = useAppDispatch();
  const humidors = useAppSelector(selectHumidors);
  const { temperatureUnit, formatTemperatureValue } = useFormatters();
  const { targetMin, targetMax } = humidor ?? DEFAULT_RANGE;
  const { boxType, humidifierType } = humidor ?? DEFAULT_EQUIPMENT;
  // A humidor may keep its name, even one that a restored humidor shares.
  const usedNames = humidors.map(({ name }) => name).filter((name) => name !== humidor?.name);

  return useSaveForm({
    schema: createHumidorFormSchema(temperatureUnit, usedNames),
    defaultValues: {
      name: humidor?.name ?? "",
      boxType,
      humidifierType,
      targetMin: String(targetMin),
      targetMax: String(targetMax),
      hygrometerType: humidor?.hygrometerType ?? "analog",
      hygrometerChange: null,
      cardColor: humidor?.cardColor ?? CARD_COLORS[humidors.length % CARD_COLORS.length],
      note: humidor?.note ?? "",
      maxTempC: formatTemperatureValue(humidor?.maxTempC ?? DEFAULT_MAX_TEMP_C),
    },
    actionName: "save the humidor",
    async saveInput({ hygrometerChange, ...input }) {
      if (!humidor) return dispatch(addHumidor(input));
      await dispatch(updateHumidor(humidor.id, input, hygrometerChange));
      return humidor.id;
    },
    onSaved: (humidorId) => (humidor ? goBack() : router.replace(getHumidorRoute(humidorId))),
  });
}
