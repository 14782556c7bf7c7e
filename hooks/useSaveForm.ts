import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod/v3";

import { useAction } from "./useAction";

interface SaveFormOptions<Fields, Input, Result, Argument> {
  schema: z.ZodType<Input, z.ZodTypeDef & { typeName: string }, Fields>;
  defaultValues: DefaultValues<NoInfer<Fields>>;
  /** Completes "Could not …". */
  actionName: string;
  saveInput: (input: Input) => Promise<Result>;
  /** Receives the argument of `submitForm`. Navigation from here on skips the unsaved-changes prompt. */
  onSaved: (result: Result, argument: Argument) => void;
}

/** Every form's save sequence: validate, write once, then confirm. A failure keeps the input. */
export function useSaveForm<Fields extends FieldValues, Input, Result, Argument = void>({
  schema,
  defaultValues,
  actionName,
  saveInput,
  onSaved,
}: SaveFormOptions<Fields, Input, Result, Argument>) {
  const form = useForm<Fields, unknown, Input>({ resolver: zodResolver(schema), defaultValues });
  const { runAction, showSuccessFeedback } = useAction();
  const isSavedRef = useRef(false);

  function markSaved() {
    isSavedRef.current = true;
  }

  async function saveValidInput(input: Input, argument: Argument) {
    if (isSavedRef.current) return;
    const result = await saveInput(input);
    markSaved();
    showSuccessFeedback();
    onSaved(result, argument);
  }

  return {
    ...form,
    markSaved,
    isSaved: () => isSavedRef.current,
    submitForm: (argument: Argument) =>
      runAction(
        actionName,
        form.handleSubmit((input) => saveValidInput(input, argument)),
      ),
  };
}
