import { buf as crc32 } from "crc-32";
import { Inflate } from "fflate";
import { BackupRefused, type ByteSource } from "./format";
import { findContent, type ZipEntry } from "./zipDirectory";

// Deflate can expand a thousandfold, so this also bounds what a false size can cost in memory.
const SLICE = 64 * 1024;

/** Hands an entry to `take` in pieces. They are sound only once this resolves. */
export async function unpack(
  file: ByteSource,
  entry: ZipEntry,
  take: (piece: Uint8Array) => void | Promise<void>
): Promise<void> {
  if (entry.packing === "locked") throw new BackupRefused("locked");
  const start = await findContent(file, entry);
  const pieces: Uint8Array[] = [];
  const inflate = entry.packing === "deflated" ? new Inflate(piece => pieces.push(piece)) : null;
  let size = 0;
  let crc = 0;
  for (let at = 0; at < entry.packedSize; at += SLICE) {
    const packed = await file.read(start + at, Math.min(SLICE, entry.packedSize - at));
    try {
      if (inflate) inflate.push(packed, at + SLICE >= entry.packedSize);
      else pieces.push(packed);
    } catch {
      throw new BackupRefused("damaged");
    }
    for (const piece of pieces.splice(0)) {
      size += piece.length;
      if (size > entry.size) throw new BackupRefused("damaged");
      crc = crc32(piece, crc);
      await take(piece);
    }
  }
  if (size !== entry.size || crc >>> 0 !== entry.crc) throw new BackupRefused("damaged");
}

export async function unpackWhole(file: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const whole = new Uint8Array(entry.size);
  let filled = 0;
  await unpack(file, entry, piece => {
    whole.set(piece, filled);
    filled += piece.length;
  });
  return whole;
}
