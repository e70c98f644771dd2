/** Scripts whose first character is already a whole syllable or name. */
const ONE_IS_ENOUGH = /[\u0900-\u097f\u3040-\u9fff\uac00-\ud7af]/;

/** With its marks, and the consonants that a Devanagari virama joins to it. */
const FIRST_LETTER = /[\p{L}\p{N}](?:\u094d\p{L})*\p{M}*/u;

export function initialsOf(name: string, most: 1 | 2): string {
  const letters = name
    .normalize("NFC")
    .split(/\s+/)
    .flatMap(word => FIRST_LETTER.exec(word)?.[0] ?? []);
  const [first = [...name][0] ?? "", ...others] = letters;
  const last = most === 1 || ONE_IS_ENOUGH.test(first) ? "" : (others.at(-1) ?? "");
  return (first + last).toUpperCase();
}
