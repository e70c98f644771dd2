import Fuse from "fuse.js";
import { oncePerObject } from "@/lib/once";
import type { Role, Staff } from "@/lib/records/model";
import { asciiDigits } from "@/lib/text/digits";
import { phoneDigits } from "./phone";

const PLAIN_LETTERS: Record<string, string> = {
  đ: "d",
  ø: "o",
  ł: "l",
  ß: "ss",
  œ: "oe",
  æ: "ae",
  ı: "i",
};

/** Drops case, width and Latin accents. Marks in other scripts make different letters, so they stay. */
function fold(text: string): string {
  return asciiDigits(text)
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .normalize("NFC")
    .replace(/[đøłßœæı]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - 0x60))
    .trim();
}

const foldedName = oncePerObject((person: Staff): string => fold(person.name));

const PHONE_QUERY = /^[\d\s()+.-]*\d[\d\s()+.-]*$/;

// Only Latin letters are guessed at: in the other scripts one mark off is another name.
const GUESSABLE = /^[a-z][a-z -]{3,}$/;

/** With this many exact matches, nobody is looking for a misspelt one beneath them. */
const PLENTY = 10;

/** Exact matches in the order given, then names that are a typo away. */
export function searchStaff(people: readonly Staff[], typed: string): readonly Staff[] {
  const query = fold(typed);
  if (query === "") return people;
  const words = query.split(/\s+/);
  const digits = PHONE_QUERY.test(query) ? phoneDigits(query) : null;
  const matches = (person: Staff): boolean => {
    const name = foldedName(person);
    if (words.every(word => name.includes(word)) || name.replace(/\s/g, "").includes(query))
      return true;
    return digits !== null && phoneDigits(person.phone).includes(digits);
  };
  const exact = people.filter(matches);
  if (exact.length >= PLENTY || !GUESSABLE.test(query)) return exact;
  const others = people.filter(person => !exact.includes(person));
  // One slip in a short name, and two (or a swapped pair) in a longer one.
  const threshold = (query.length < 6 ? 1 : 2) / query.length;
  const guesses = new Fuse(others.map(foldedName), { threshold, ignoreLocation: true }).search(
    query
  );
  return exact.concat(guesses.flatMap(guess => others[guess.refIndex] ?? []));
}

export type Activity = "active" | "inactive" | "all";

export interface StaffFilter {
  readonly query: string;
  readonly role: Role | null;
  readonly activity: Activity;
}

export function filterStaff(
  people: readonly Staff[],
  { query, role, activity }: StaffFilter
): readonly Staff[] {
  const kept = people.filter(
    person =>
      (!role || person.role === role) &&
      (activity === "all" || person.active === (activity === "active"))
  );
  return searchStaff(kept, query);
}
