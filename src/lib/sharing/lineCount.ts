// The phone's printer cannot be asked how wide a text is, so these widths, in ems, err on the
// wide side of Helvetica, Roboto and Noto Sans.
const WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/\p{Mn}/u, 0],
  [/[ ijlI.,'’]/, 0.32],
  [/[frt()-]/, 0.42],
  [/[mwMW@%]/, 0.95],
  [/[A-Z&]/, 0.76],
  [/[ -~]/, 0.62],
  [/[\u00a0-\u097f]/, 0.8],
  [/[\u1100-\u11ff\u3000-\ud7af]/, 1.02],
];
const WIDEST = 1.3;

const known = new Map<string, number>();

function widthOf(letter: string): number {
  const width = known.get(letter) ?? WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST;
  known.set(letter, width);
  return width;
}

/** Hangul must stay composed, and other accents come apart so that only the letter is counted. */
const lettersOf = (word: string): string[] => [
  ...word.normalize("NFC").replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, one => one.normalize("NFD")),
];

/** How many lines a text takes, at most, in a column so many ems wide. */
export function lineCount(text: string, ems: number): number {
  let count = 1;
  let used = 0;
  for (const word of text.split(/\s+/)) {
    const widths = lettersOf(word).map(widthOf);
    if (used > 0) {
      used += widthOf(" ");
      if (widths.reduce((sum, width) => sum + width, used) > ems) [count, used] = [count + 1, 0];
    }
    for (const width of widths) {
      if (used + width > ems) [count, used] = [count + 1, 0];
      used += width;
    }
  }
  return count;
}
