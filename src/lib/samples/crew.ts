import type { Role, Staff } from "@/lib/records/model";
import { type Day, dayNumber, mondayOf, plusDays } from "@/lib/time/days";
import { cycled } from "./dice";
import { createNamer, fictionalPhone } from "./names";
import { type Area, type Pattern, type Post, postsOf } from "./plan";
import { momentOn, type Scene } from "./scene";

export interface Worker {
  readonly person: Staff;
  /** Their place in the team, which sets their role and days off. */
  readonly seat: number;
  /** The number of their last day. Infinity unless they have left. */
  readonly lastDay: number;
}

/** The people who usually work one post. */
export interface Team {
  readonly post: Post;
  readonly workers: readonly Worker[];
}

const SUPERVISOR_SEAT = 3;

// The first two seats never rest on the same day, so a dock always has a receiver.
const ROLES_BY_SEAT: Record<Area, readonly Role[]> = {
  dock: ["Receiving", "Receiving", "General", "Receiving", "Inventory"],
  packing: ["Packing", "Packing", "Packing", "Packing", "General"],
  stock: ["Inventory", "Inventory", "General", "Inventory", "General"],
};

/** The first of each seat's two days off, from Monday as 0. They leave the weekend the quietest. */
const FIRST_DAY_OFF = [4, 6, 1, 5, 2, 5, 0, 3];

const RESTS: Record<Pattern, (seat: number, weekday: number, day: number) => boolean> = {
  // Every third seat works four days, which leaves someone to call on for cover.
  weekdays: (seat, weekday) => weekday > 4 || (seat % 3 === 2 && weekday === seat % 5),
  roundTheClock: (seat, weekday) => (weekday + 7 - cycled(FIRST_DAY_OFF, seat)) % 7 < 2,
  fourOnFourOff: (seat, _weekday, day) => Math.floor(day / 4) % 2 === seat % 2,
};

/** `day` is a day number: this runs for each person on each day. */
export function worksOn(worker: Worker, day: number, pattern: Pattern): boolean {
  return day <= worker.lastDay && !RESTS[pattern](worker.seat, (day + 3) % 7, day);
}

/** Leavers are gone before this week, so that a copy of it has nobody to leave out. */
function leavingDays({ options, dice, today }: Scene): Day[] {
  const pastWeeks = options.history - 1;
  const count = Math.min(Math.floor(options.crew / 12), Math.ceil(pastWeeks / 6));
  return Array.from({ length: count }, () =>
    plusDays(mondayOf(today), -7 * dice.between(1, pastWeeks) + 4)
  );
}

/** Everyone, in the order they were named, and the teams they make up. */
export function makeCrew(scene: Scene): { crew: Staff[]; teams: Team[] } {
  const { options, dice, firstDay } = scene;
  const nameOf = createNamer(scene);
  const teams = postsOf(options).map(post => ({ post, workers: [] as Worker[] }));
  const leaving = leavingDays(scene);
  const staying = options.crew - leaving.length;
  const crew = Array.from({ length: options.crew }, (_, index): Staff => {
    const left = leaving[index - staying];
    // Leavers come last and skip a team, so that they hold no seat that a dock relies on.
    const { post, workers } = cycled(teams, left ? index - staying + 1 : index);
    const seat = workers.length;
    const createdAt = momentOn(plusDays(firstDay, -dice.between(7, 400)));
    const person: Staff = {
      id: dice.id(),
      name: nameOf(index),
      phone: fictionalPhone(index),
      role: seat === SUPERVISOR_SEAT ? "Supervisor" : cycled(ROLES_BY_SEAT[post.area], seat),
      active: !left,
      isSample: true,
      createdAt,
      updatedAt: left ? momentOn(plusDays(left, 1)) : createdAt,
    };
    workers.push({ person, seat, lastDay: left ? dayNumber(left) : Infinity });
    return person;
  });
  return { crew, teams };
}
