import { useFormatters } from "@/context/FormattersContext";
import { useServices } from "@/context/ServicesContext";
import {
  createReadingFormSchema,
  type ReadingFields,
  type ReadingInput,
} from "@/domain/forms/readingForm";
import { useSaveForm } from "@/hooks/useSaveForm";

interface ReadingFormOptions<Result> {
  defaultValues: ReadingFields;
  saveInput: (input: ReadingInput) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function useReadingForm<Result>(options: ReadingFormOptions<Result>) {
  const { clock } = useServices();
  const schema = createReadingFormSchema(useFormatters().temperatureUnit, () => clock.getNow());
  return useSaveForm({ ...options, schema, actionName: "save the reading" });
}
