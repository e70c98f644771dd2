import { COLLECTIONS, SCHEMA_VERSION } from "@/lib/records/model";

export const MANIFEST_KEY = "manifest";

/** Lists the keys of a switch in progress, so that a kill leaves nothing unswept. */
export const SWEEP_KEY = "sweep";

export const DOCUMENTS = [...COLLECTIONS, "settings"] as const;
export type DocumentName = (typeof DOCUMENTS)[number];

/** The keys of each document's parts, in order. */
export type PartKeys = Record<DocumentName, readonly string[]>;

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

export function writeManifest(parts: PartKeys): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, parts });
}

export function readManifest(text: string): PartKeys {
  const { schemaVersion, parts } = JSON.parse(text) as { schemaVersion: number; parts: PartKeys };
  if (schemaVersion > SCHEMA_VERSION) throw new UnreadableStorage("newer");
  if (schemaVersion !== SCHEMA_VERSION || !DOCUMENTS.every(name => Array.isArray(parts[name]))) {
    throw new UnreadableStorage("damaged");
  }
  return parts;
}
