import { cycled } from "./dice";
import type { Scene } from "./scene";

/** The third person has the name that tries each layout. */
const LONG_NAME_AT = 2;

export function isWoman(index: number): boolean {
  return index % 2 === 0;
}

/** Names people by number. No two of the first 24 share a name's part, nor 576 a whole name. */
export function createNamer({ dice, words }: Scene): (index: number) => string {
  const women = dice.shuffled(words.women.split(","));
  const men = dice.shuffled(words.men.split(","));
  const families = dice.shuffled(words.families.split(","));
  return index => {
    if (index === LONG_NAME_AT) return words.longName;
    const given = cycled(isWoman(index) ? women : men, Math.floor(index / 2));
    const family = cycled(families, index + Math.floor(index / families.length));
    return words.fullName(given, family, isWoman(index));
  };
}

/** Ofcom keeps 07700 900000 to 900999 for fiction, so none of these can ring. */
export function fictionalPhone(index: number): string {
  return `+44 7700 900${String((index * 37 + 104) % 1000).padStart(3, "0")}`;
}
