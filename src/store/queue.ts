import { keyValue } from "@/device/keyValue";
import { createRepository } from "@/storage/repository";

export const repository = createRepository(keyValue);

let last: Promise<unknown> = Promise.resolve();

/** Runs storage work one piece at a time, in the order it was asked for. */
export function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = last.then(work);
  last = result.catch(() => undefined);
  return result;
}
