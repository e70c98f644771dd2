import { use } from "react";
import { SurroundingsContext } from "./surroundings";

/** Whether text is so large for the screen that side-by-side parts should stack. */
export function useCramped(): boolean {
  return use(SurroundingsContext).room < 300;
}

/** Whether the phone is small enough that a row should drop what it can spare. */
export function useNarrow(): boolean {
  return use(SurroundingsContext).room < 360;
}
