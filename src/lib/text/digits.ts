/** Turns full-width and Devanagari digits, and full-width punctuation, into ASCII. */
export function asciiDigits(text: string): string {
  return text.normalize("NFKC").replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - 0x966));
}
