import { readFileSync } from "node:fs";
import { join } from "node:path";
import { strToU8, zipSync } from "fflate";
import { readBackup, writeBackup } from "../../lib/backup";
import { aDataset, someSettings } from "./builders";

export const EXPORTED_AT = "2027-02-26T16:30:00.000Z";

export const fixture = name => readFileSync(join(__dirname, "../fixtures", name));

/** The least that passes for a photo. Each shade gives other bytes. */
export const jpeg = shade => Uint8Array.of(0xff, 0xd8, shade, shade, shade, 0xff, 0xd9);

export const sourceOf = bytes => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

/** The file that Backup makes. `photos` maps names to bytes. */
export async function backupOf(data, photos = {}, settings = someSettings()) {
  const pieces = [];
  await writeBackup(
    { exportedAt: EXPORTED_AT, data: aDataset(data), settings },
    { readPhoto: async name => photos[name] ?? null, write: bytes => pieces.push(bytes.slice()) }
  );
  return Buffer.concat(pieces);
}

/** A data.json that no check has seen. */
export const jsonOf = fields =>
  JSON.stringify({
    schemaVersion: 1,
    exportedAt: EXPORTED_AT,
    settings: [someSettings()],
    ...aDataset(fields),
  });

export const zipOf = files =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([name, content]) => [
          name,
          typeof content === "string" ? strToU8(content) : content,
        ])
      )
    )
  );

/** All that a restore would take from the file, as plain values. */
export async function contentsOf(bytes) {
  const backup = await readBackup(sourceOf(bytes));
  const photos = {};
  for (const [name, read] of backup.photos) photos[name] = await read();
  return { ...backup, photos, withoutPhoto: backup.withoutPhoto.map(person => person.name) };
}
