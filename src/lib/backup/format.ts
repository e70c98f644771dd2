import type { Collection, Dataset, Settings } from "@/lib/records/model";

export const DATA_FILE = "data.json";
export const PHOTO_FOLDER = "photos/";

export const MEGABYTE = 1024 * 1024;

export const BACKUP_LIMITS = {
  /** For the ZIP, for its data.json unpacked, and for its photos unpacked together. */
  bytes: 200 * MEGABYTE,
  entries: 10_000,
  photoBytes: 20 * MEGABYTE,
};

/** What data.json holds. */
export interface Snapshot {
  readonly exportedAt: string;
  readonly data: Dataset;
  readonly settings: Settings;
}

/** A file that is read piece by piece, because a phone cannot spare 200 MB to hold it. */
export interface ByteSource {
  readonly size: number;
  /** Gives fewer bytes where the file ends. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type FileFault =
  | "notZip"
  | "notBackup"
  | "severalBackups"
  | "cutShort"
  | "damaged"
  | "locked"
  | "notJson"
  | "newer"
  | "tooBig"
  | "tooManyEntries";

export type RecordFault = "invalid" | "repeatedId" | "brokenLink";

export class BackupRefused extends Error {
  /** `place` names the value in data.json that is at fault, such as `staff[3].role`. */
  constructor(
    readonly reason: FileFault | RecordFault,
    readonly place?: string
  ) {
    super(place ? `${reason} at ${place}` : reason);
  }
}

export function placeOf(list: Collection | "settings", index: number, field?: PropertyKey): string {
  return `${list}[${index}]${field === undefined ? "" : `.${String(field)}`}`;
}
