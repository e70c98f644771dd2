import { urlAlphabet } from "nanoid";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { ID_LENGTH } from "@/lib/records/model";

/** Every choice the generator makes, drawn from one seed. */
export interface Dice {
  /** Both ends are included. */
  between(least: number, most: number): number;
  shuffled<T>(items: readonly T[]): T[];
  id(): string;
}

export function createDice(seed: number): Dice {
  const source = xoroshiro128plus(seed);
  // Close seeds start with close numbers, until the state has been stirred.
  source.jump();
  const between = (least: number, most: number): number => uniformInt(source, least, most);
  return {
    between,
    shuffled: items =>
      items
        .map(item => ({ item, rank: source.next() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
    id() {
      // Text built with += is joined up only at its first use, which for a whole set is one long hold.
      const codes: number[] = [];
      while (codes.length < ID_LENGTH) codes.push(urlAlphabet.charCodeAt(source.next() >>> 26));
      return String.fromCharCode(...codes);
    },
  };
}

/** Goes round a list as often as needed. The list must not be empty. */
export function cycled<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}
