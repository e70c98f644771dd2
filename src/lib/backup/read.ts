import type { Staff } from "@/lib/records/model";
import { checkDocument } from "./check";
import {
  BACKUP_LIMITS,
  BackupRefused,
  type ByteSource,
  DATA_FILE,
  PHOTO_FOLDER,
  type Snapshot,
} from "./format";
import { isSoundPhoto, lackingPhotos, photoNames } from "./photos";
import { meter, type Report, stage } from "./progress";
import { unpack, unpackWhole } from "./unpack";
import { listEntries, type ZipEntry } from "./zipDirectory";

export interface CheckedBackup extends Snapshot {
  /** The sound photos by name. Each is read again when wanted, so that none waits in memory. */
  readonly photos: ReadonlyMap<string, () => Promise<Uint8Array>>;
  /** The people whose photo is missing or damaged. */
  readonly withoutPhoto: readonly Staff[];
}

const depthOf = (entry: ZipEntry): number => entry.name.split("/").length;

/** A desktop that zips a folder puts everything under that folder's name. */
function findData(entries: readonly ZipEntry[]): ZipEntry {
  const [nearest, rival] = entries
    .filter(({ name }) => `/${name}`.endsWith(`/${DATA_FILE}`))
    .sort((a, b) => depthOf(a) - depthOf(b));
  if (!nearest) throw new BackupRefused("notBackup");
  if (rival && depthOf(rival) === depthOf(nearest)) throw new BackupRefused("severalBackups");
  return nearest;
}

async function readJson(file: ByteSource, entry: ZipEntry, report: Report): Promise<unknown> {
  if (entry.size > BACKUP_LIMITS.bytes) throw new BackupRefused("tooBig");
  const advance = meter(entry.size, report);
  // Drops a BOM, and throws on another encoding instead of spoiling the names.
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const texts: string[] = [];
  let isText = true;
  await unpack(file, entry, piece => {
    try {
      if (isText) texts.push(decoder.decode(piece, { stream: true }));
    } catch {
      // The CRC has yet to tell damage from a wrong encoding.
      isText = false;
    }
    return advance(piece.length);
  });
  try {
    if (isText) return JSON.parse(texts.splice(0).join(""));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
  }
  throw new BackupRefused("notJson");
}

async function checkPhotos(
  file: ByteSource,
  wanted: ReadonlyMap<string, ZipEntry>,
  report: Report
): Promise<CheckedBackup["photos"]> {
  const total = [...wanted.values()].reduce((sum, entry) => sum + entry.size, 0);
  if (total > BACKUP_LIMITS.bytes) throw new BackupRefused("tooBig");
  const advance = meter(total, report);
  const sound = new Map<string, () => Promise<Uint8Array>>();
  for (const [name, entry] of wanted) {
    const read = (): Promise<Uint8Array> => unpackWhole(file, entry);
    try {
      if (isSoundPhoto(await read())) sound.set(name, read);
    } catch (error) {
      if (!(error instanceof BackupRefused)) throw error;
    }
    await advance(entry.size);
  }
  return sound;
}

/** Reads and checks a whole backup, changing nothing. Rejects with BackupRefused if it is unfit. */
export async function readBackup(file: ByteSource, report?: Report): Promise<CheckedBackup> {
  const entries = await listEntries(file);
  const dataEntry = findData(entries);
  const snapshot = await checkDocument(
    await readJson(file, dataEntry, stage(report, 0, 0.45)),
    stage(report, 0.5, 0.9)
  );

  // Only the names that records hold are looked up, and the schema allows no path in those.
  const folder = dataEntry.name.slice(0, -DATA_FILE.length) + PHOTO_FOLDER;
  const byName = new Map(entries.map(entry => [entry.name, entry]));
  const wanted = new Map<string, ZipEntry>();
  for (const name of photoNames(snapshot.data.staff)) {
    const entry = byName.get(folder + name);
    if (entry && entry.size <= BACKUP_LIMITS.photoBytes) wanted.set(name, entry);
  }
  const photos = await checkPhotos(file, wanted, stage(report, 0.9, 1));
  return { ...snapshot, photos, withoutPhoto: lackingPhotos(snapshot.data.staff, photos) };
}
