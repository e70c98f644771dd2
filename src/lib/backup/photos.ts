import type { Staff } from "@/lib/records/model";
import { BACKUP_LIMITS } from "./format";

export function photoNames(staff: readonly Staff[]): string[] {
  return [...new Set(staff.flatMap(person => person.photoFile ?? []))];
}

/** The people who have a photo that is not among `sound`. */
export function lackingPhotos(
  staff: readonly Staff[],
  sound: Pick<ReadonlySet<string>, "has">
): Staff[] {
  return staff.filter(({ photoFile }) => photoFile && !sound.has(photoFile));
}

/** A photo that was spoilt before it was zipped has a good CRC, but lacks a JPEG's start or end. */
export function isSoundPhoto(bytes: Uint8Array): boolean {
  if (bytes.length > BACKUP_LIMITS.photoBytes || bytes[0] !== 0xff || bytes[1] !== 0xd8) {
    return false;
  }
  for (let at = bytes.length - 2; at > 1; at -= 1) {
    if (bytes[at] === 0xff && bytes[at + 1] === 0xd9) return true;
  }
  return false;
}
