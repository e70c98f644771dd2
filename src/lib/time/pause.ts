/** Work between two pauses, in records. It takes a few frames on a slow phone. */
export const SLICE = 2000;

/** Lets the screen draw and answer taps in the middle of long work. */
export function pause(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Goes through a list, and pauses only if it is long. */
export async function eachInSlices<T>(
  items: readonly T[],
  visit: (item: T) => void
): Promise<void> {
  for (let first = 0; first < items.length; first += 4 * SLICE) {
    if (items.length > SLICE) await pause();
    items.slice(first, first + 4 * SLICE).forEach(visit);
  }
}
