import type { Day } from "@/lib/time/days";
import type { Dice } from "./dice";
import type { SampleOptions } from "./plan";
import type { Words } from "./words/types";

/** What every part of the generator works from. */
export interface Scene {
  readonly options: SampleOptions;
  readonly dice: Dice;
  readonly words: Words;
  readonly now: Date;
  readonly today: Day;
  /** The Monday that the history starts on. */
  readonly firstDay: Day;
}

export function minutesAgo({ now }: Scene, minutes: number): string {
  return new Date(now.getTime() - minutes * 60_000).toISOString();
}

/** A moment in the working hours of a day that is over. */
export function momentOn(day: Day, time = "13:20"): string {
  return new Date(`${day}T${time}`).toISOString();
}
