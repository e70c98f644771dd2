import type { Assignment, Dataset, Language } from "@/lib/records/model";
import { dayOf, mondayOf, plusDays } from "@/lib/time/days";
import { pause, SLICE } from "@/lib/time/pause";
import { wallMinute } from "@/lib/time/span";
import { planMishaps } from "./absences";
import { makeCrew } from "./crew";
import { createDice } from "./dice";
import { markTurn } from "./marks";
import { makeAnnouncements, makeChecks, makeOrders, makeReceipts } from "./operations";
import { withPortraits } from "./photos";
import { DEFAULT_OPTIONS, plannedCounts, type SampleOptions } from "./plan";
import { planWeek, type Turn } from "./rota";
import type { Scene } from "./scene";
import { WORDS } from "./words";

export interface SampleRequest extends Partial<SampleOptions> {
  readonly seed: number;
  readonly now: Date;
  readonly language: Language;
}

export interface Samples {
  readonly data: Dataset;
  /** JPEGs by file name. */
  readonly photos: Map<string, Uint8Array>;
}

/** About how many assignments could be made in the time that each of these takes. */
const COST = { person: 20, turn: 4, spell: 80, operation: 10 };

function setScene({ seed, now, language, crew, history, pattern }: SampleRequest): Scene {
  const options = {
    crew: crew ?? DEFAULT_OPTIONS.crew,
    history: history ?? DEFAULT_OPTIONS.history,
    pattern: pattern ?? DEFAULT_OPTIONS.pattern,
  };
  const today = dayOf(now);
  const firstDay = plusDays(mondayOf(today), -7 * (options.history - 1));
  return {
    options,
    dice: createDice(seed),
    words: WORDS[language],
    now,
    today,
    firstDay,
  };
}

/**
 * The same request gives the same samples in the same time zone. Long work pauses to let the
 * screen draw, and reports the share that is done; `onProgress` may throw to abandon it.
 */
export async function generateSamples(
  request: SampleRequest,
  onProgress?: (done: number) => void
): Promise<Samples> {
  const scene = setScene(request);
  const counts = plannedCounts(scene.options);
  const { crew, teams } = makeCrew(scene);
  const { staff, photos } = withPortraits(crew);
  const turns: Turn[] = [];
  const assignments: Assignment[] = [];

  let sincePause = 0;
  let turnsMarked = 0;
  const isDue = (work: number): boolean => (sincePause += work) >= SLICE;
  const breathe = async (): Promise<void> => {
    sincePause = 0;
    await pause();
    onProgress?.((turns.length + 4 * turnsMarked) / (5 * counts.shifts));
  };

  if (isDue(COST.person * staff.length)) await breathe();
  for (let week = 0; week < scene.options.history; week += 1) {
    const planned = planWeek(scene, teams, plusDays(scene.firstDay, week * 7));
    turns.push(...planned);
    if (isDue(COST.turn * planned.length)) await breathe();
  }

  const planning = planMishaps(scene, turns);
  let step = planning.next();
  for (; !step.done; step = planning.next()) if (isDue(COST.spell)) await breathe();

  const now = wallMinute(scene.now);
  for (const turn of turns) {
    const marked = markTurn(scene, turn, step.value, now);
    assignments.push(...marked);
    turnsMarked += 1;
    if (isDue(marked.length)) await breathe();
  }

  const operationsCost = COST.operation * (counts.receipts + counts.checks + counts.packingOrders);
  if (isDue(operationsCost)) await breathe();
  const data = {
    staff,
    shifts: turns.map(turn => turn.shift),
    assignments,
    ...makeReceipts(scene, counts.receipts),
    ...makeChecks(scene, counts.checks, staff),
    ...makeOrders(scene, counts.packingOrders, staff),
    announcements: makeAnnouncements(scene, counts.announcements),
  };
  if (isDue(operationsCost)) await breathe();
  return { data, photos };
}
