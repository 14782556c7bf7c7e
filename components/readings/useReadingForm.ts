import { useFormatters } from "@/context/FormattersContext";
import { useServices } from "@/context/ServicesContext";
import {
  createReadingFormSchema,
  type ReadingFields,
  type ReadingInput,
} from "@/domain/forms/readingForm";
import { useSaveForm } from "@/hooks/useSaveForm";

interface ReadingFormOptions<Result, Argument> {
  defaultValues: ReadingFields;
  saveInput: (input: ReadingInput) => Promise<Result>;
  onSaved: (result: Result, argument: Argument) => void;
}

export function useReadingForm<Result, Argument = void>(
  options: ReadingFormOptions<Result, Argument>,
) {
  const { clock } = useServices();
  const schema = createReadingFormSchema(useFormatters().temperatureUnit, () => clock.getNow());
  return useSaveForm({ ...options, schema, actionName: "save the reading" });
}
