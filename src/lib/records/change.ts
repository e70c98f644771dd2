import { type Collection, COLLECTIONS, type Dataset, perCollection, type RecordOf } from "./model";
import type { Records } from "./records";
import type { Table } from "./table";

/** What a rule wants saved. An id appears at most once in it, under `put` or under `remove`. */
export interface Change {
  readonly put?: Partial<Dataset>;
  readonly remove?: Partial<Record<Collection, readonly string[]>>;
}

/** Why a rule would not make its change. Each rule adds what its message needs. */
export interface Refusal {
  readonly refused: string;
}

/** The record went away between the tap and the rule's turn. */
export const GONE = { refused: "gone" } as const;
export type Gone = typeof GONE;

/** Rules have no clock and no randomness of their own. */
export interface RuleContext {
  readonly now: Date;
  readonly newId: () => string;
}

export function isRefusal<R extends Refusal>(outcome: Change | R): outcome is R {
  return "refused" in outcome;
}

export function idsOf(records: readonly { readonly id: string }[]): string[] {
  return records.map(record => record.id);
}

export function touches(change: Change, collection: Collection): boolean {
  return Boolean(change.put?.[collection]?.length || change.remove?.[collection]?.length);
}

/** How many records it puts or removes. */
export function sizeOf({ put, remove }: Change): number {
  return COLLECTIONS.reduce(
    (sum, name) => sum + (put?.[name]?.length ?? 0) + (remove?.[name]?.length ?? 0),
    0
  );
}

type AnyRecord = RecordOf[Collection];

function tableOf(records: Records, collection: Collection): Table<AnyRecord> {
  return records[collection] as unknown as Table<AnyRecord>;
}

export function applyChange(records: Records, change: Change): Records {
  return perCollection(name => {
    const table = tableOf(records, name);
    if (!touches(change, name)) return table;
    return table.apply(change.put?.[name] ?? [], change.remove?.[name] ?? []);
  }) as unknown as Records;
}

/** The change that undoes `change`. Call it before applying. */
export function invertChange(records: Records, change: Change): Change {
  const written = perCollection(name => idsOf(change.put?.[name] ?? []));
  return {
    put: perCollection(name =>
      written[name]
        .concat(change.remove?.[name] ?? [])
        .flatMap(id => tableOf(records, name).get(id) ?? [])
    ) as Dataset,
    remove: perCollection(name => written[name].filter(id => !records[name].get(id))),
  };
}

/** Joins changes that touch different records. */
export function joinChanges(...changes: readonly Change[]): Change {
  return {
    put: perCollection(name => changes.flatMap<AnyRecord>(one => one.put?.[name] ?? [])) as Dataset,
    remove: perCollection(name => changes.flatMap(one => one.remove?.[name] ?? [])),
  };
}
