import type { Shift } from "@/lib/records/model";
import { type Day, dayNumber, plusDays } from "@/lib/time/days";
import { type Team, type Worker, worksOn } from "./crew";
import { workingDaysAWeek } from "./plan";
import { momentOn, type Scene } from "./scene";

/** A shift, with the team whose turn it is. */
export interface Turn {
  readonly shift: Shift;
  readonly team: Team;
  /** The number of the shift's day. */
  readonly day: number;
}

/** One week's turns, earliest first. */
export function planWeek(scene: Scene, teams: readonly Team[], monday: Day): Turn[] {
  const { options, dice, words, today } = scene;
  const updatedAt = momentOn(plusDays(monday, -3));
  return Array.from({ length: workingDaysAWeek(options.pattern) }, (_, weekday) => {
    const date = plusDays(monday, weekday);
    const day = dayNumber(date);
    return teams.map((team, index): Turn => {
      const { period, area, start, end } = team.post;
      const label = words.shiftLabel(words.periods[period], words.areas[area]);
      const hasNote = dice.between(1, 12) === 1 || (date === today && index === 0);
      const notes = hasNote ? { notes: words.shiftNotes[area] } : {};
      const shift = { id: dice.id(), date, start, end, label, ...notes, isSample: true, updatedAt };
      return { shift, team, day };
    });
  }).flat();
}

export function onDuty({ options }: Scene, { team, day }: Turn): Worker[] {
  return team.workers.filter(worker => worksOn(worker, day, options.pattern));
}

export function offDuty({ options }: Scene, { team, day }: Turn): Worker[] {
  return team.workers.filter(one => day <= one.lastDay && !worksOn(one, day, options.pattern));
}
