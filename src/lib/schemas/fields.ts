import { z } from "zod";
import { problem } from "@/lib/text/problem";

export function optionalText(max: number): z.ZodString {
  return z.string().trim().max(max, problem("errors.tooLong", max));
}

/** `missing` is the catalogue key that says what to enter. */
export function requiredText(max: number, missing: string): z.ZodString {
  return optionalText(max).min(1, problem(missing));
}

/** Text that `read` turns into a value, or refuses by returning null. */
export function typed<T>(read: (text: string) => T | null, refused: string): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value !== null) return value;
    context.addIssue({ code: "custom", message: problem(refused) });
    return z.NEVER;
  });
}
