import type { Assignment, Attendance } from "@/lib/records/model";
import { instantsOf, phaseOf, type WallMinute } from "@/lib/time/span";
import type { Mishaps } from "./absences";
import type { Worker } from "./crew";
import { onDuty, type Turn } from "./rota";
import type { Scene } from "./scene";

/** A turn's assignments, marked as they would stand at `now`. */
export function markTurn(
  scene: Scene,
  turn: Turn,
  mishaps: Mishaps,
  now: WallMinute
): Assignment[] {
  const { shift } = turn;
  const phase = phaseOf(shift, now);
  const absence = mishaps.absences.get(turn);
  const markedAt = new Date(Math.min(instantsOf(shift).from * 60_000, scene.now.getTime()));
  const markedAtText = markedAt.toISOString();
  const assign = ({ person }: Worker, status: Attendance): Assignment => ({
    id: scene.dice.id(),
    shiftId: shift.id,
    staffId: person.id,
    status,
    updatedAt: status === "Scheduled" ? shift.updatedAt : markedAtText,
  });

  const present = onDuty(scene, turn).filter(worker => worker !== absence?.worker);
  // A running shift is caught halfway through its roll call, so that there is some left to take.
  const share = turn === mishaps.unmarked ? 0 : { ended: 1, running: 0.5, coming: 0 }[phase];
  const confirmed = Math.floor(present.length * share);
  const assignments = present.map((worker, place) =>
    assign(worker, place < confirmed ? "Confirmed" : "Scheduled")
  );
  if (!absence) return assignments;
  const absent = assign(absence.worker, "Absent");
  if (!absence.cover) return [...assignments, absent];
  const cover = { ...assign(absence.cover, "Confirmed"), coversAssignmentId: absent.id };
  return [...assignments, absent, cover];
}
