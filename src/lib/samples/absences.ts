import { groupInto } from "@/lib/records/table";
import { mondayOf, plusDays, weekdayOf } from "@/lib/time/days";
import { minutesWorked, type Phase, phaseOf, wallMinute } from "@/lib/time/span";
import { type Worker, worksOn } from "./crew";
import { cycled } from "./dice";
import { offDuty, onDuty, type Turn } from "./rota";
import type { Scene } from "./scene";

export interface Absence {
  readonly worker: Worker;
  readonly cover?: Worker;
}

/** What did not go to plan. A turn has at most one absence. */
export interface Mishaps {
  readonly absences: ReadonlyMap<Turn, Absence>;
  /** The ended turn whose roll call nobody took. */
  readonly unmarked: Turn | undefined;
}

const MOST_MINUTES_A_WEEK = 48 * 60;

/** About 3% of duties, at two or three missed for each spell. */
const DUTIES_PER_SPELL = 75;

interface Ledger {
  readonly scene: Scene;
  readonly absences: Map<Turn, Absence>;
  /** The days on which each person was off sick or covering. */
  readonly eventful: Map<Worker, number[]>;
}

/** A week between events keeps the sick from covering, and cover from taking both days off. */
function hasQuietWeek({ eventful }: Ledger, worker: Worker, day: number): boolean {
  return (eventful.get(worker) ?? []).every(other => Math.abs(other - day) >= 7);
}

function note({ eventful }: Ledger, worker: Worker, day: number): void {
  eventful.set(worker, [...(eventful.get(worker) ?? []), day]);
}

function minutesWithCover({ options }: Scene, worker: Worker, { shift, day }: Turn): number {
  const monday = mondayOf(shift.date);
  const mondayNumber = day - weekdayOf(shift.date);
  let minutes = minutesWorked(shift);
  for (let weekday = 0; weekday < 7; weekday += 1) {
    if (!worksOn(worker, mondayNumber + weekday, options.pattern)) continue;
    minutes += minutesWorked({ ...shift, date: plusDays(monday, weekday) });
  }
  return minutes;
}

/** A teammate on a day off keeps their usual hours of rest, and must stay within the week's limit. */
function findCover(ledger: Ledger, turn: Turn): Worker | undefined {
  const { scene } = ledger;
  return scene.dice
    .shuffled(offDuty(scene, turn))
    .find(
      worker =>
        hasQuietWeek(ledger, worker, turn.day) &&
        minutesWithCover(scene, worker, turn) <= MOST_MINUTES_A_WEEK
    );
}

/** One person has called in sick, for a shift as near as can be that a teammate could cover. */
function callInSick(ledger: Ledger, running: readonly Turn[], coming: readonly Turn[]): void {
  const { scene } = ledger;
  const laterToday = coming.filter(turn => turn.shift.date === scene.today);
  const nearestFirst = [...laterToday, ...running, ...coming.slice(laterToday.length)];
  const turn = nearestFirst.find(one => findCover(ledger, one)) ?? nearestFirst[0];
  if (!turn) return;
  const [worker] = scene.dice.shuffled(onDuty(scene, turn));
  if (!worker) return;
  ledger.absences.set(turn, { worker });
  note(ledger, worker, turn.day);
  const kept = findCover(ledger, turn);
  if (kept) note(ledger, kept, turn.day);
}

/** Takes one person off for a run of their team's turns, if anyone was due on all of them. */
function fallIll(ledger: Ledger, run: readonly Turn[], mustBeCovered: boolean): boolean {
  const { scene, absences } = ledger;
  const [first] = run;
  if (!first || run.length < 2 || run.some(turn => absences.has(turn))) return false;
  const worker = scene.dice
    .shuffled(onDuty(scene, first))
    .find(one =>
      run.every(
        ({ day }) => worksOn(one, day, scene.options.pattern) && hasQuietWeek(ledger, one, day)
      )
    );
  // The first day of an illness comes without warning; the last has had time to be covered.
  const last = cycled(run, run.length - 1);
  const cover = worker && findCover(ledger, last);
  if (!worker || (mustBeCovered && !cover)) return false;
  for (const turn of run) {
    absences.set(turn, turn === last ? { worker, cover } : { worker });
    note(ledger, worker, turn.day);
  }
  if (cover) note(ledger, cover, last.day);
  return true;
}

/** Plans the absences of `turns`, which are in order. Yields now and then, to be resumed. */
export function* planMishaps(scene: Scene, turns: readonly Turn[]): Generator<void, Mishaps> {
  const { dice, options, today } = scene;
  const now = wallMinute(scene.now);
  const yesterday = plusDays(today, -1);
  // Comparing dates spares working out the times of a year of shifts in one go.
  const phases = groupInto(turns, ({ shift }) =>
    shift.date < yesterday ? "ended" : phaseOf(shift, now)
  );
  const inPhase = (phase: Phase): Turn[] => phases.get(phase) ?? [];
  const ledger: Ledger = { scene, absences: new Map(), eventful: new Map() };
  callInSick(ledger, inPhase("running"), inPhase("coming"));

  const ended = inPhase("ended");
  const unmarked = ended.filter(turn => turn.shift.date < today).at(-1);
  const marked = ended.filter(turn => turn !== unmarked);
  const duties = (options.crew * 5 * options.history * marked.length) / turns.length;
  const wanted = Math.ceil(duties / DUTIES_PER_SPELL);
  const teamCount = new Set(turns.map(turn => turn.team)).size;
  let spells = 0;
  for (const start of dice.shuffled(marked.map((_, index) => index))) {
    if (spells >= wanted) break;
    const run = marked
      .slice(start, start + teamCount * dice.between(2, 3))
      .filter(turn => turn.team === marked[start]?.team);
    if (fallIll(ledger, run, spells === 0)) spells += 1;
    yield;
  }
  return { absences: ledger.absences, unmarked };
}
