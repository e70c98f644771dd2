/** A4 landscape, in points. */
export const PAPER = { width: 842, height: 595, margin: 28 } as const;

/** The same sheet as a screen shows it, in CSS pixels. */
export const PAPER_ON_SCREEN = { width: 1120, height: 792, gap: 24 } as const;

export interface ScheduleDocument {
  readonly fileName: string;
  readonly html: string;
  readonly pageCount: number;
}
