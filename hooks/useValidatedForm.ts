import { use, useRef } from "react";
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  set,
  useForm,
} from "react-hook-form";
import type { z } from "zod/v3";

import { TouchBlockContext } from "@/context/TouchBlockContext";

type FormSchema<Fields, Output> = z.ZodType<Output, z.ZodTypeDef, Fields>;

/** `@hookform/resolvers` does this too, but under Metro it bundles react-hook-form a second time. */
function createResolver<Fields extends FieldValues, Output>(
  schema: FormSchema<Fields, Output>,
): Resolver<Fields, unknown, Output> {
  return (fields) => {
    const result = schema.safeParse(fields);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Fields> = {};
    for (const { path, code, message } of result.error.issues) {
      set(errors, path.join("."), { type: code, message });
    }
    return { values: {}, errors };
  };
}

/** A form that `schema` validates. After `markSaved` it can be left without a question. */
export function useValidatedForm<Fields extends FieldValues, Output>(
  schema: FormSchema<Fields, Output>,
  defaultValues: DefaultValues<NoInfer<Fields>>,
) {
  const form = useForm({ resolver: createResolver(schema), defaultValues });
  const blockTouches = use(TouchBlockContext);
  const isSavedRef = useRef(false);
  return {
    ...form,
    isSaved: () => isSavedRef.current,
    markSaved: () => {
      isSavedRef.current = true;
      // The second tap of a double tap on "Save" would press a control of the next screen.
      blockTouches?.();
    },
  };
}
