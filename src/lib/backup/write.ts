import { Zip, ZipDeflate } from "fflate";
import { COLLECTIONS, SCHEMA_VERSION, type Staff } from "@/lib/records/model";
import { checkDocument, countRecords } from "./check";
import { BACKUP_LIMITS, BackupRefused, DATA_FILE, PHOTO_FOLDER, type Snapshot } from "./format";
import { isSoundPhoto, lackingPhotos, photoNames } from "./photos";
import { meter, PHOTO_BYTES, RECORD_BYTES, RECORDS_A_STEP, type Report, stage } from "./progress";

interface Outlets {
  readonly readPhoto: (name: string) => Promise<Uint8Array | null>;
  readonly write: (bytes: Uint8Array) => void;
  readonly report?: Report;
}

/** data.json in pieces, so that it is never whole in memory. */
function* jsonPieces({ exportedAt, data, settings }: Snapshot): Generator<string> {
  const head = { schemaVersion: SCHEMA_VERSION, exportedAt, settings: [settings] };
  yield JSON.stringify(head).slice(0, -1);
  for (const name of COLLECTIONS) {
    yield `,\n"${name}":[`;
    for (let first = 0; first < data[name].length; first += RECORDS_A_STEP) {
      const records = JSON.stringify(data[name].slice(first, first + RECORDS_A_STEP));
      yield (first > 0 ? ",\n" : "") + records.slice(1, -1);
    }
    yield "]";
  }
  yield "}\n";
}

/** Counts bytes, and refuses once they pass the limit. */
function sizeGuard(): (bytes: Uint8Array) => Uint8Array {
  let size = 0;
  return bytes => {
    size += bytes.length;
    if (size > BACKUP_LIMITS.bytes) throw new BackupRefused("tooBig");
    return bytes;
  };
}

/**
 * Streams a backup to `write`, and resolves to the people whose photo could not be read. It holds
 * the data to the checks and limits of a restore, and rejects instead of finishing a useless file.
 */
export async function writeBackup(
  snapshot: Snapshot,
  { readPhoto, write, report }: Outlets
): Promise<Staff[]> {
  const { data, exportedAt, settings } = snapshot;
  const names = photoNames(data.staff);
  if (names.length + 1 > BACKUP_LIMITS.entries) throw new BackupRefused("tooManyEntries");
  const document = { ...data, schemaVersion: SCHEMA_VERSION, exportedAt, settings };
  await checkDocument(document, stage(report, 0, 0.25));

  const work = countRecords(data) * RECORD_BYTES + names.length * PHOTO_BYTES;
  const advance = meter(work, stage(report, 0.25, 1));
  const [zipSize, jsonSize] = [sizeGuard(), sizeGuard()];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) write(zipSize(bytes));
  });

  // Higher levels take several times as long on Hermes, for a file that is only a little smaller.
  const json = new ZipDeflate(DATA_FILE, { level: 1 });
  zip.add(json);
  const encoder = new TextEncoder();
  for (const piece of jsonPieces(snapshot)) {
    json.push(jsonSize(encoder.encode(piece)));
    await advance(piece.length);
  }
  json.push(new Uint8Array(0), true);

  const written = new Set<string>();
  for (const name of names) {
    const bytes = await readPhoto(name).catch(() => null);
    if (bytes && isSoundPhoto(bytes)) {
      // Level 0 only copies. A streamed entry that is plainly stored defeats some unzip tools.
      const photo = new ZipDeflate(PHOTO_FOLDER + name, { level: 0 });
      zip.add(photo);
      photo.push(bytes, true);
      written.add(name);
    }
    await advance(PHOTO_BYTES);
  }
  zip.end();
  return lackingPhotos(data.staff, written);
}
