import { idsOf, type RuleContext } from "@/lib/records/change";
import type { Records } from "@/lib/records/records";

/** A form fixes its record's id when it opens, so that saving twice makes one record. */
export interface FormTarget {
  readonly id: string;
  readonly isNew: boolean;
}

/** A line as the line editor holds it. `lineId` is null until the line has been saved. */
export interface TypedLine {
  lineId: string | null;
  sku: string;
  name: string;
  quantity: string;
}

export interface LineDraft extends Omit<TypedLine, "quantity"> {
  readonly quantity: number;
}

export const LOCKED = { refused: "locked" } as const;
export type Locked = typeof LOCKED;

export const NO_LINES = { refused: "noLines" } as const;
export type NoLines = typeof NO_LINES;

/** Matches a form's lines to the stored ones, so that `build` can keep what was counted or packed. */
export function reviseLines<Line extends { readonly id: string }>(
  stored: readonly Line[],
  drafts: readonly LineDraft[],
  { newId }: RuleContext,
  build: (id: string, draft: LineDraft, old: Line | undefined) => Line
): { put: Line[]; remove: string[] } {
  const unclaimed = new Map<string | null, Line>(stored.map(line => [line.id, line]));
  const put = drafts.map(draft => {
    const old = unclaimed.get(draft.lineId);
    unclaimed.delete(draft.lineId);
    return build(old?.id ?? newId(), draft, old);
  });
  return { put, remove: idsOf([...unclaimed.values()]) };
}

export interface PersonRefusal {
  readonly refused: "personUnavailable" | "mixesSamples";
}

/**
 * Whether a check or order is a sample once `staffId` is on it. A new one follows its person, and
 * a saved one keeps its kind. Someone inactive may stay on it, but not join it.
 */
export function kindWithPerson(
  records: Records,
  staffId: string | null,
  saved: { readonly isSample: boolean; readonly staffId?: string | null } | undefined
): { readonly isSample: boolean } | PersonRefusal {
  if (staffId === null) return { isSample: saved?.isSample ?? false };
  const person = records.staff.get(staffId);
  if (!person || (!person.active && staffId !== saved?.staffId))
    return { refused: "personUnavailable" };
  if (saved && saved.isSample !== person.isSample) return { refused: "mixesSamples" };
  return { isSample: person.isSample };
}
