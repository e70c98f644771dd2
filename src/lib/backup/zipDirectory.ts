// fflate neither checks an entry's CRC-32 nor tells it, so the ZIP's directory is read here.
import { strFromU8 } from "fflate";
import { BACKUP_LIMITS, BackupRefused, type ByteSource } from "./format";

export interface ZipEntry {
  /** With forward slashes. Only ever compared, never used as a path. */
  readonly name: string;
  readonly packing: "stored" | "deflated" | "locked";
  readonly crc: number;
  readonly size: number;
  readonly packedSize: number;
  readonly offset: number;
}

const LOCAL_HEADER = { mark: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { mark: 0x02014b50, length: 46 };
const END = { mark: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { mark: 0x07064b50, length: 20 };
const ZIP64_END_LENGTH = 56;
const LONGEST_COMMENT = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;
const PACKINGS: Record<number, ZipEntry["packing"]> = { 0: "stored", 8: "deflated" };

/** A little-endian number. Bytes past the end count as zero. */
function numberAt(bytes: Uint8Array, at: number, length: number): number {
  let value = 0;
  for (let place = at + length - 1; place >= at; place -= 1) {
    value = value * 256 + (bytes[place] ?? 0);
  }
  return value;
}

/** Some Windows tools write backslashes. Our own names are ASCII, so no encoding matters. */
const entryName = (bytes: Uint8Array): string => strFromU8(bytes, true).replace(/\\/g, "/");

async function readExactly(file: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.size) throw new BackupRefused("damaged");
  return file.read(offset, length);
}

async function findDirectory(
  file: ByteSource
): Promise<{ count: number; length: number; offset: number }> {
  const start = Math.max(0, file.size - ZIP64_LOCATOR.length - END.length - LONGEST_COMMENT);
  const tail = await file.read(start, file.size - start);
  let end = tail.length - END.length;
  while (end >= 0 && numberAt(tail, end, 4) !== END.mark) end -= 1;
  if (end < 0) {
    const startsAsZip = numberAt(await file.read(0, 4), 0, 4) === LOCAL_HEADER.mark;
    throw new BackupRefused(startsAsZip ? "cutShort" : "notZip");
  }
  const locator = end - ZIP64_LOCATOR.length;
  if (numberAt(tail, locator, 4) !== ZIP64_LOCATOR.mark) {
    return {
      count: numberAt(tail, end + 10, 2),
      length: numberAt(tail, end + 12, 4),
      offset: numberAt(tail, end + 16, 4),
    };
  }
  const wide = await readExactly(file, numberAt(tail, locator + 8, 8), ZIP64_END_LENGTH);
  return {
    count: numberAt(wide, 32, 8),
    length: numberAt(wide, 40, 8),
    offset: numberAt(wide, 48, 8),
  };
}

/** Reads the 32-bit fields of a header, which must be asked for in the order ZIP64 lists them. */
function widener(header: Uint8Array, extra: Uint8Array): (at: number) => number {
  let next = 0;
  while (next < extra.length && numberAt(extra, next, 2) !== 1) {
    next += 4 + numberAt(extra, next + 2, 2);
  }
  next += 4;
  return at => {
    const value = numberAt(header, at, 4);
    if (value !== IN_ZIP64_FIELD) return value;
    next += 8;
    return numberAt(extra, next - 8, 8);
  };
}

/** Lists a ZIP's entries without unpacking any. */
export async function listEntries(file: ByteSource): Promise<ZipEntry[]> {
  if (file.size > BACKUP_LIMITS.bytes) throw new BackupRefused("tooBig");
  const { count, length, offset } = await findDirectory(file);
  if (count > BACKUP_LIMITS.entries) throw new BackupRefused("tooManyEntries");
  let rest = await readExactly(file, offset, length);
  const entries: ZipEntry[] = [];
  while (entries.length < count) {
    if (numberAt(rest, 0, 4) !== DIRECTORY_HEADER.mark) throw new BackupRefused("damaged");
    const nameEnd = DIRECTORY_HEADER.length + numberAt(rest, 28, 2);
    const extraEnd = nameEnd + numberAt(rest, 30, 2);
    const encrypted = numberAt(rest, 8, 2) & 1;
    const wide = widener(rest, rest.subarray(nameEnd, extraEnd));
    entries.push({
      name: entryName(rest.subarray(DIRECTORY_HEADER.length, nameEnd)),
      packing: encrypted ? "locked" : (PACKINGS[numberAt(rest, 10, 2)] ?? "locked"),
      crc: numberAt(rest, 16, 4),
      size: wide(24),
      packedSize: wide(20),
      offset: wide(42),
    });
    rest = rest.subarray(extraEnd + numberAt(rest, 32, 2));
  }
  return entries;
}

/** Where an entry's packed bytes begin. */
export async function findContent(file: ByteSource, entry: ZipEntry): Promise<number> {
  const nameEnd = LOCAL_HEADER.length + entry.name.length;
  const header = await readExactly(file, entry.offset, nameEnd);
  const start = entry.offset + nameEnd + numberAt(header, 28, 2);
  // No CRC covers a name: one flipped bit could pass a photo off as someone else's.
  const sameName = entryName(header.subarray(LOCAL_HEADER.length)) === entry.name;
  if (!sameName || start + entry.packedSize > file.size) throw new BackupRefused("damaged");
  return start;
}
