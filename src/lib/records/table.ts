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
  /** Does a moment's worth of the indexing that `get` would otherwise do. False once none is left. */
  prepare(): boolean;
}

type Index<T> = Map<unknown, T[]>;

const PREPARE_AT_ONCE = 2000;

const NONE: readonly never[] = Object.freeze([]);

export function groupInto<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  let lastKey: K | undefined;
  let group: T[] | undefined;
  for (const item of items) {
    const key = keyOf(item);
    // A shift's assignments lie side by side, and comparing two ids is cheaper than hashing one.
    if (!group || key !== lastKey) {
      lastKey = key;
      group = groups.get(key);
      if (!group) groups.set(key, (group = []));
    }
    group.push(item);
  }
  return groups;
}

function reindex<T extends Identified>(
  index: Index<T>,
  field: keyof T,
  before: Map<string, T>,
  after: (id: string) => T | undefined,
  put: readonly T[]
): void {
  const left = new Set<unknown>();
  for (const record of before.values()) left.add(record[field]);
  for (const key of left) {
    const kept: T[] = [];
    for (const record of index.get(key) ?? NONE) {
      const current = after(record.id);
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

/**
 * Each index is built on first use, so start-up pays only for what Home reads. Ids are indexed from
 * the newest back and only as far as needed, so today's tap never waits for earlier years.
 */
export function createTable<T extends Identified>(initial: readonly T[]): Table<T> {
  /** A removed record leaves a hole, so that the others keep their places. */
  const rows: (T | undefined)[] = initial.slice();
  const places = new Map<string, number>();
  let unplaced = rows.length;
  let size = rows.length;
  let list: readonly T[] | null = initial;
  const indexes = new Map<keyof T, Index<T>>();

  function placeNext(): string | undefined {
    const id = rows[--unplaced]?.id;
    if (id !== undefined) places.set(id, unplaced);
    return id;
  }

  function placeOf(id: string): number | undefined {
    const place = places.get(id);
    if (place !== undefined) return place;
    while (unplaced > 0) if (placeNext() === id) return unplaced;
    return undefined;
  }

  function get(id: string | null | undefined): T | undefined {
    const place = id ? placeOf(id) : undefined;
    return place === undefined ? undefined : rows[place];
  }

  function prepare(): boolean {
    for (let step = 0; step < PREPARE_AT_ONCE && unplaced > 0; step += 1) placeNext();
    return unplaced > 0;
  }

  const all = (): readonly T[] => (list ??= rows.filter(row => row !== undefined));

  function by(field: keyof T, value: string): readonly T[] {
    let index = indexes.get(field);
    if (!index) indexes.set(field, (index = groupInto(all(), record => record[field])));
    return index.get(value) ?? NONE;
  }

  function apply(put: readonly T[], remove: readonly string[]): Table<T> {
    const before = new Map<string, T>();
    const write = (id: string, record: T | undefined): void => {
      const place = placeOf(id) ?? rows.length;
      const old = rows[place];
      if (old) before.set(id, old);
      size += Number(Boolean(record)) - Number(Boolean(old));
      rows[place] = record;
      if (record) places.set(id, place);
      else places.delete(id);
    };
    for (const id of remove) write(id, undefined);
    for (const record of put) write(record.id, record);
    list = null;
    for (const [field, index] of indexes) reindex(index, field, before, get, put);
    return handle();
  }

  const handle = (): Table<T> => ({ size, get, all, by, apply, prepare });
  return handle();
}
