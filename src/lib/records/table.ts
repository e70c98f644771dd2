interface Identified {
  readonly id: string;
}

type TextField<T> = {
  [K in keyof T]-?: T[K] extends string | null | undefined ? K : never;
}[keyof T];

export interface Table<T extends Identified> {
  readonly size: number;
  get(id: string | null | undefined): T | undefined;
  /** In the order of creation. Costs as much as the table is long: prefer `by` for history. */
  all(): readonly T[];
  /** The records whose `field` is `value`. The array keeps its identity until one of them changes. */
  by(field: TextField<T>, value: string): readonly T[];
  /**
   * Updates the records and indexes in place, and returns a new handle so that React sees a change.
   * Earlier handles are not snapshots.
   */
  apply(put: readonly T[], remove: readonly string[]): Table<T>;
}

type Index<T> = Map<unknown, T[]>;

const NONE: readonly never[] = Object.freeze([]);

export function groupInto<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function reindex<T extends Identified>(
  index: Index<T>,
  field: keyof T,
  before: Map<string, T>,
  after: Map<string, T>,
  put: readonly T[]
): void {
  const left = new Set<unknown>();
  for (const record of before.values()) left.add(record[field]);
  for (const key of left) {
    const kept: T[] = [];
    for (const record of index.get(key) ?? NONE) {
      const current = after.get(record.id);
      if (current && current[field] === key) kept.push(current);
    }
    if (kept.length > 0) index.set(key, kept);
    else index.delete(key);
  }
  const arrivals = put.filter(record => {
    const old = before.get(record.id);
    return !old || old[field] !== record[field];
  });
  for (const [key, records] of groupInto(arrivals, record => record[field])) {
    index.set(key, (index.get(key) ?? []).concat(records));
  }
}

/** The id map and each index are built on first use, so start-up pays only for what Home reads. */
export function createTable<T extends Identified>(initial: readonly T[]): Table<T> {
  let list: readonly T[] | null = initial;
  let byId: Map<string, T> | null = null;
  const indexes = new Map<keyof T, Index<T>>();

  function ids(): Map<string, T> {
    if (!byId) {
      byId = new Map();
      for (const record of list ?? NONE) byId.set(record.id, record);
    }
    return byId;
  }

  const all = (): readonly T[] => (list ??= [...ids().values()]);

  function by(field: keyof T, value: string): readonly T[] {
    let index = indexes.get(field);
    if (!index) indexes.set(field, (index = groupInto(all(), record => record[field])));
    return index.get(value) ?? NONE;
  }

  function apply(put: readonly T[], remove: readonly string[]): Table<T> {
    const records = ids();
    const before = new Map<string, T>();
    for (const id of remove.concat(put.map(record => record.id))) {
      const old = records.get(id);
      if (old) before.set(id, old);
    }
    for (const id of remove) records.delete(id);
    for (const record of put) records.set(record.id, record);
    list = null;
    for (const [field, index] of indexes) reindex(index, field, before, records, put);
    return handle(records.size);
  }

  function handle(size: number): Table<T> {
    return { size, get: id => (id == null ? undefined : ids().get(id)), all, by, apply };
  }

  return handle(initial.length);
}
