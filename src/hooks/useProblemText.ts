import { readProblem } from "@/lib/text/problem";
import { useTranslation } from "./useTranslation";

/** Words a form error made with `problem`. Its number is the text's `{{limit}}`. */
export function useProblemText(message: string | undefined): string | undefined {
  const { t } = useTranslation();
  if (!message) return undefined;
  const { key, limit } = readProblem(message);
  return t(key, { limit, defaultValue: key });
}
