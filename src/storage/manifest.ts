import { COLLECTIONS, SCHEMA_VERSION } from "@/lib/records/model";
import type { Day } from "@/lib/time/days";

export const MANIFEST_KEY = "manifest";

/** Lists the keys of a switch in progress, so that a kill leaves nothing unswept. */
export const SWEEP_KEY = "sweep";

export const DOCUMENTS = [...COLLECTIONS, "settings"] as const;
export type DocumentName = (typeof DOCUMENTS)[number];

export interface Manifest {
  /** The keys of each document's parts, in order. */
  readonly parts: Record<DocumentName, readonly string[]>;
  /** Each part's `lastDay`, by its key. A part that has none is never taken for old. */
  readonly lastDays: Readonly<Record<string, Day>>;
}

export function perDocument<T>(make: (name: DocumentName) => T): Record<DocumentName, T> {
  return Object.fromEntries(DOCUMENTS.map(name => [name, make(name)])) as Record<DocumentName, T>;
}

export class UnreadableStorage extends Error {
  constructor(
    readonly reason: "damaged" | "newer",
    cause?: unknown
  ) {
    super(`Stored data is ${reason}`, { cause });
  }
}

export function partKey(name: DocumentName, number: number): string {
  return number === 0 ? name : `${name}.${number}`;
}

export function writeManifest(manifest: Manifest): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...manifest });
}

export function readManifest(text: string): Manifest {
  const {
    schemaVersion,
    parts,
    lastDays = {},
  } = JSON.parse(text) as Manifest & { schemaVersion: number };
  if (schemaVersion > SCHEMA_VERSION) throw new UnreadableStorage("newer");
  if (schemaVersion !== SCHEMA_VERSION || !DOCUMENTS.every(name => Array.isArray(parts[name]))) {
    throw new UnreadableStorage("damaged");
  }
  return { parts, lastDays };
}
