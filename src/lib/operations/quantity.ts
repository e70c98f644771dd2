import { LIMITS } from "@/lib/records/model";
import { asciiDigits } from "@/lib/text/digits";
import { problem } from "@/lib/text/problem";

/** The mark between thousands, taken from a million as the language writes it. */
export function groupMarkOf(million: string): string {
  return /\D/.exec(asciiDigits(million))?.[0] ?? " ";
}

// Threes, or India's twos before the last three. Anything else after a mark is a fraction.
const WHOLE = /^[+-]?(\d+|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d\d)+ \d{3})$/;

/** Null for anything but a whole number, blank included. */
export function readWholeNumber(text: string, groupMark: string): number | null {
  const spaced = asciiDigits(text).trim().replace("−", "-").split(groupMark).join(" ");
  // Adding 0 turns -0 into 0.
  return WHOLE.test(spaced) ? Number(spaced.replace(/ /g, "")) + 0 : null;
}

export type Reading =
  | { readonly quantity: number; readonly problem?: undefined }
  | { readonly quantity?: undefined; readonly problem: string };

export const NOT_WHOLE: Reading = { problem: problem("operations.notWhole") };

export function readQuantity(text: string, groupMark: string, least: 0 | 1): Reading {
  if (text.trim() === "") return { problem: problem("operations.quantityMissing") };
  const quantity = readWholeNumber(text, groupMark);
  if (quantity === null) return NOT_WHOLE;
  if (quantity < least) return { problem: problem("operations.tooFew", least) };
  if (quantity > LIMITS.quantity)
    return { problem: problem("operations.tooMany", LIMITS.quantity) };
  return { quantity };
}
