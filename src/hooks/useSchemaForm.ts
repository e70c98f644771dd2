import { useEffect } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

type Schemas = typeof import("@/lib/schemas");

const loadSchemas = (): Promise<Schemas> => import("@/lib/schemas");

/** A form checked by one of lib/schemas, which loads while the person is still typing. */
export function useSchemaForm<Typed extends FieldValues, Valid extends FieldValues>(
  pick: (schemas: Schemas) => z.ZodType<Valid, Typed>,
  defaultValues: NoInfer<Typed>
): UseFormReturn<Typed, unknown, Valid> {
  useEffect(() => void loadSchemas().catch(() => undefined), []);
  return useForm<Typed, unknown, Valid>({
    defaultValues: defaultValues as DefaultValues<Typed>,
    resolver: async (values, context, options) => {
      const schemas = await loadSchemas();
      return schemas.zodResolver(pick(schemas))(values, context, options);
    },
  });
}
