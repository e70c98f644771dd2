import { asciiDigits } from "@/lib/text/digits";

export function isStoredPhone(phone: string): boolean {
  return phone === "" || (/^[\d +-]{6,20}$/.test(phone) && /\d/.test(phone));
}

/** Rewrites a phone as typed or pasted into digits, spaces, + and -. Null if it is not a phone. */
export function tidyPhone(text: string): string | null {
  const phone = asciiDigits(text)
    // Contact apps wrap a copied number in invisible direction marks.
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[./\u2010-\u2015\u2212ー]/g, "-")
    .replace(/[()\s]+/g, " ")
    .trim();
  return isStoredPhone(phone) ? phone : null;
}

export function phoneDigits(phone: string): string {
  return phone.replace(/\D/g, "");
}
