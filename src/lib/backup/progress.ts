import { pause } from "@/lib/time/pause";

/** Called with the share of the work that is done, from 0 to 1. */
export type Report = (done: number) => void;

// Work is counted in bytes, and these are the usual sizes.
export const PHOTO_BYTES = 60_000;
export const RECORD_BYTES = 160;

export const RECORDS_A_STEP = 1000;

const BYTES_BETWEEN_PAUSES = 300_000;

/** Counts work towards `total`, and now and then reports it and lets the screen draw. */
export function meter(total: number, report?: Report): (bytes: number) => Promise<void> {
  let done = 0;
  let reported = 0;
  return async bytes => {
    done += bytes;
    if (done - reported < BYTES_BETWEEN_PAUSES) return;
    reported = done;
    report?.(Math.min(done / total, 1));
    await pause();
  };
}

/** Reports one stage of a job as the stretch of the whole between `from` and `to`. */
export function stage(report: Report | undefined, from: number, to: number): Report {
  return done => report?.(from + done * (to - from));
}
