import type { KeyValueStore } from "@/device/keyValueTypes";
import { type Change, touches } from "@/lib/records/change";
import { COLLECTIONS, type Dataset, type Settings } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { daysAfter, withLastDays, withMovedCrews } from "./lastDays";
import { type Layout, manifestOf, type Preview, readLayout, type Stored, storedIn } from "./layout";
import {
  DOCUMENTS,
  type DocumentName,
  type Manifest,
  MANIFEST_KEY,
  partKey,
  perDocument,
  readManifest,
  SWEEP_KEY,
  UnreadableStorage,
  writeManifest,
} from "./manifest";
import {
  type Draft,
  draftParts,
  editOf,
  editParts,
  isDraft,
  type Part,
  type StoredRecord,
} from "./parts";

/** Called with the share of the work that is done, from 0 to 1. */
export type OnProgress = (done: number) => void;

/** Each write is all or nothing, even if the app is killed. Calls must not overlap. */
export interface Repository {
  /** Rejects with UnreadableStorage, after which only `replaceAll` may write. */
  open(preview?: Preview): Promise<Stored>;
  /** `records` is the data before the change. */
  save(change: Change, records: Records, onProgress?: OnProgress): Promise<void>;
  /** What is stored now, without reading it again. */
  stored(): Stored;
  saveSettings(settings: Settings): Promise<void>;
  replaceAll(data: Dataset, settings: Settings, onProgress?: OnProgress): Promise<void>;
}

type Plan = Record<DocumentName, readonly (Part | Draft)[]>;

// iOS keeps a value of up to 1,024 characters in a shared index, where a kill can lose it.
const OWN_FILE_LENGTH = 1025;

/** More parts than the largest backup makes, so a run of this many unused keys is the end. */
const PROBE_RUN = 1500;

const keysIn = (manifest: Manifest): Set<string> => new Set(Object.values(manifest.parts).flat());

export function createRepository(store: KeyValueStore): Repository {
  /** Null until the stored data has been read whole. */
  let layout: Layout | null = null;
  let hasManifest = false;
  /** What the stored manifest names, known even when one of those parts is unreadable. */
  let liveKeys = new Set<string>();
  let unswept: string[] = [];

  const write = (key: string, json: string): Promise<void> =>
    store.setItem(key, json.padEnd(OWN_FILE_LENGTH));
  const exists = (key: string): Promise<boolean> =>
    store.getItem(key).then(
      value => value !== null,
      () => true
    );

  async function read(preview?: Preview): Promise<Layout> {
    const text = await store.getItem(MANIFEST_KEY);
    hasManifest = text !== null;
    if (text === null) {
      // The manifest is written before any part, so a part without one means that it was lost.
      const likely = DOCUMENTS.flatMap(name => [partKey(name, 0), partKey(name, 1)]);
      if ((await Promise.all(likely.map(exists))).includes(true))
        throw new UnreadableStorage("damaged");
      return perDocument(() => []);
    }
    const manifest = readManifest(text);
    liveKeys = keysIn(manifest);
    return readLayout(store, manifest, preview);
  }

  /** A failed sweep costs only space, and is tried again after the next switch or start. */
  async function sweep(): Promise<void> {
    try {
      for (const key of unswept) if (!liveKeys.has(key)) await store.removeItem(key);
      await store.removeItem(SWEEP_KEY);
      unswept = [];
    } catch {
      return;
    }
  }

  async function resumeSweep(): Promise<void> {
    try {
      const listed = await store.getItem(SWEEP_KEY);
      if (listed === null) return;
      unswept = [...(JSON.parse(listed) as string[])];
    } catch {
      return;
    }
    await sweep();
  }

  /** With no manifest to name them, the old parts are found by trying keys: storage has no listing. */
  async function probeKeys(): Promise<Set<string>> {
    const found = new Set<string>();
    for (const name of DOCUMENTS) {
      for (let first = 0, before = -1; found.size > before; first += PROBE_RUN) {
        before = found.size;
        const keys = Array.from({ length: PROBE_RUN }, (_, step) => partKey(name, first + step));
        await Promise.all(keys.map(async key => (await exists(key)) && found.add(key)));
      }
    }
    return found;
  }

  /** Gives each draft a key that is not in use. */
  function placeDrafts(plan: Plan): [Layout, Map<string, string>] {
    const writes = new Map<string, string>();
    const next = perDocument((): Part[] => []);
    for (const name of DOCUMENTS) {
      let number = 0;
      for (const part of plan[name]) {
        if (!isDraft(part)) {
          next[name].push(part);
          continue;
        }
        let key = partKey(name, number++);
        while (liveKeys.has(key)) key = partKey(name, number++);
        writes.set(key, part.json);
        next[name].push({ key, records: part.records, lastDay: part.lastDay });
      }
    }
    return [next, writes];
  }

  /** Writes the drafts under spare keys, then switches the manifest: the one commit point. */
  async function switchTo(plan: Plan, onProgress?: OnProgress): Promise<void> {
    if (!layout && liveKeys.size === 0) liveKeys = await probeKeys();
    const [next, writes] = placeDrafts(plan);
    const manifest = manifestOf(next);
    const nextKeys = keysIn(manifest);
    const retired = [...liveKeys].filter(key => !nextKeys.has(key));
    if (layout && !hasManifest) {
      await write(MANIFEST_KEY, writeManifest(manifestOf(layout)));
      hasManifest = true;
    }
    unswept = [...new Set([...unswept, ...writes.keys(), ...retired])];
    try {
      await write(SWEEP_KEY, JSON.stringify(unswept));
      let written = 0;
      for (const [key, json] of writes) {
        await write(key, json);
        onProgress?.(++written / writes.size);
      }
      await write(MANIFEST_KEY, writeManifest(manifest));
      [layout, liveKeys, hasManifest] = [next, nextKeys, true];
    } finally {
      await sweep();
    }
  }

  async function commit(current: Layout, plan: Plan, onProgress?: OnProgress): Promise<void> {
    const [name, ...others] = DOCUMENTS.filter(one => plan[one] !== current[one]);
    if (!name) return;
    const place = plan[name].findIndex(isDraft);
    const [draft, old] = [plan[name][place], current[name][place]];
    const onePart =
      others.length === 0 &&
      plan[name].length === current[name].length &&
      plan[name].every((part, at) => at === place || part === current[name][at]);
    if (!onePart || !old || !draft || !isDraft(draft)) return switchTo(plan, onProgress);
    // The manifest vouches for the part's last day, so a later one must be written with it.
    if ((draft.lastDay ?? "") > (old.lastDay ?? "")) return switchTo(plan, onProgress);
    await write(old.key, draft.json);
    const saved = { ...old, records: draft.records };
    layout = { ...current, [name]: current[name].map(part => (part === old ? saved : part)) };
  }

  function opened(): Layout {
    if (!layout) throw new UnreadableStorage("damaged");
    return layout;
  }

  return {
    async open(preview) {
      layout = null;
      layout = await read(preview).catch((error: unknown) => {
        throw error instanceof UnreadableStorage ? error : new UnreadableStorage("damaged", error);
      });
      await resumeSweep();
      return storedIn(layout);
    },

    async save(asked, records, onProgress) {
      const change = withMovedCrews(asked, records);
      const current = opened();
      const plan: Plan = { ...current };
      const dayOfShift = daysAfter(change, records);
      for (const name of COLLECTIONS.filter(collection => touches(change, collection))) {
        const parts = await editParts(current[name], await editOf(change, records, name));
        plan[name] = withLastDays(name, parts, dayOfShift);
      }
      await commit(current, plan, onProgress);
    },

    stored: () => storedIn(opened()),

    async saveSettings(settings) {
      const current = opened();
      await commit(current, { ...current, settings: await draftParts([settings as StoredRecord]) });
    },

    async replaceAll(data, settings, onProgress) {
      const plan: Plan = perDocument(() => []);
      const days = new Map(data.shifts.map(shift => [shift.id, shift.date]));
      for (const name of COLLECTIONS)
        plan[name] = withLastDays(name, await draftParts(data[name]), id => days.get(id));
      plan.settings = await draftParts([settings as StoredRecord]);
      await switchTo(plan, onProgress);
    },
  };
}
