import type { Assignment, Attendance } from "@/lib/records/model";
import type { Phase } from "@/lib/time/span";

export type Tally = Record<Attendance, number>;

export function tally(assignments: readonly Assignment[]): Tally {
  const counts: Tally = { Scheduled: 0, Confirmed: 0, Absent: 0 };
  for (const { status } of assignments) counts[status] += 1;
  return counts;
}

/** Confirmed over Confirmed plus Absent. Null when nothing is marked. */
export function attendanceRate({
  Confirmed,
  Absent,
}: Pick<Tally, "Confirmed" | "Absent">): number | null {
  return Confirmed + Absent === 0 ? null : Confirmed / (Confirmed + Absent);
}

export type ShownStatus = Attendance | "Unmarked";

/** Someone still Scheduled on a shift that has ended is unmarked. */
export function shownStatus(status: Attendance, phase: Phase): ShownStatus {
  return status === "Scheduled" && phase === "ended" ? "Unmarked" : status;
}
