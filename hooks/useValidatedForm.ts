import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod/v3";

/** A form that `schema` validates. After `markSaved` it can be left without a question. */
export function useValidatedForm<Fields extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef & { typeName: string }, Fields>,
  defaultValues: DefaultValues<NoInfer<Fields>>,
) {
  const form = useForm<Fields, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const isSavedRef = useRef(false);
  return {
    ...form,
    isSaved: () => isSavedRef.current,
    markSaved: () => {
      isSavedRef.current = true;
    },
  };
}
