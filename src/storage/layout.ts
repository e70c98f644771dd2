import type { KeyValueStore } from "@/device/keyValueTypes";
import { type Dataset, perCollection, type Settings } from "@/lib/records/model";
import type { Day } from "@/lib/time/days";
import {
  DOCUMENTS,
  type DocumentName,
  type Manifest,
  MANIFEST_KEY,
  perDocument,
  readManifest,
  UnreadableStorage,
} from "./manifest";
import type { Part, StoredRecord } from "./parts";

/** Each document's parts, in order. */
export type Layout = Record<DocumentName, readonly Part[]>;

export interface Stored {
  readonly data: Dataset;
  readonly settings: Settings | null;
}

/** A look at the data before its history has been read. */
export interface Preview {
  /** The preview has every shift from this day on, with its people, and perhaps earlier ones. */
  readonly since: Day;
  /** Not called when there is no history to wait for. */
  readonly show: (recent: Stored) => Promise<void>;
}

/** Few enough that the screen can draw and answer taps between one lot and the next. */
const OLD_PARTS_AT_ONCE = 3;

export function storedIn(layout: Layout): Stored {
  const join = (name: DocumentName): StoredRecord[] =>
    ([] as StoredRecord[]).concat(...layout[name].map(part => part.records));
  return {
    data: perCollection(join) as unknown as Dataset,
    settings: (join("settings")[0] as Settings | undefined) ?? null,
  };
}

export function manifestOf(layout: Layout): Manifest {
  const dated = Object.values(layout).flatMap(parts =>
    parts.flatMap(({ key, lastDay }) => (lastDay === undefined ? [] : [[key, lastDay] as const]))
  );
  return {
    parts: perDocument(name => layout[name].map(part => part.key)),
    lastDays: Object.fromEntries(dated),
  };
}

export async function readLayout(
  store: KeyValueStore,
  { parts, lastDays }: Manifest,
  preview?: Preview
): Promise<Layout> {
  const read = new Map<string, Part>();
  const soFar = (): Layout => perDocument(name => parts[name].flatMap(key => read.get(key) ?? []));

  async function readPart(key: string): Promise<void> {
    const records: unknown = JSON.parse((await store.getItem(key)) ?? "null");
    if (!Array.isArray(records) || !records.every(record => record && typeof record === "object")) {
      throw new UnreadableStorage("damaged");
    }
    read.set(key, { key, records, lastDay: lastDays[key] });
  }

  // A collection's last part is always read, so that the preview never looks like a first run.
  const since = preview?.since ?? "";
  const old = DOCUMENTS.flatMap(name => parts[name].slice(0, -1)).filter(
    key => (lastDays[key] ?? since) < since
  );
  const keys = Object.values(parts).flat();
  await Promise.all(keys.filter(key => !old.includes(key)).map(readPart));
  if (old.length > 0) await preview?.show(storedIn(soFar()));
  while (old.length > 0) await Promise.all(old.splice(0, OLD_PARTS_AT_ONCE).map(readPart));
  return soFar();
}

/** The settings outlive damage to the records, unless they or the manifest are damaged too. */
export async function salvageSettings(store: KeyValueStore): Promise<Settings | null> {
  try {
    const { settings } = readManifest((await store.getItem(MANIFEST_KEY)) ?? "").parts;
    const parts = { ...perDocument(() => []), settings };
    return storedIn(await readLayout(store, { parts, lastDays: {} })).settings;
  } catch {
    return null;
  }
}
