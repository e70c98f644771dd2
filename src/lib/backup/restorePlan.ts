import type { Dataset, Settings } from "@/lib/records/model";
import { meter, PHOTO_BYTES, type Report } from "./progress";
import type { CheckedBackup } from "./read";

export interface PhotoFolder {
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
}

export interface RestorePlan {
  readonly data: Dataset;
  settingsFrom(current: Settings): Settings;
  /** Only adds files, so the present records keep their photos until the switch. */
  writePhotos(report?: Report): Promise<void>;
}

function sameBytes(a: Uint8Array, b: Uint8Array | null): boolean {
  if (a.length !== b?.length) return false;
  for (let at = 0; at < a.length; at += 1) if (a[at] !== b[at]) return false;
  return true;
}

/** Gives each photo a name under which it replaces no other, and points the staff at those. */
export async function planRestore(
  backup: CheckedBackup,
  folder: PhotoFolder,
  newId: () => string,
  report?: Report
): Promise<RestorePlan> {
  const present = new Set(await folder.list());
  // On some file systems A.jpg and a.jpg are one file.
  const taken = new Set([...present].map(name => name.toLowerCase()));
  const work = backup.photos.size * PHOTO_BYTES;
  const advance = meter(work, report);
  const placed = new Map<string, string>();
  for (const [name, read] of backup.photos) {
    const fits = present.has(name)
      ? sameBytes(await read(), await folder.read(name).catch(() => null))
      : !taken.has(name.toLowerCase());
    placed.set(name, fits ? name : `${newId()}.jpg`);
    taken.add(name.toLowerCase());
    if (present.has(name)) await advance(PHOTO_BYTES);
  }
  const staff = backup.data.staff.map(person =>
    person.photoFile ? { ...person, photoFile: placed.get(person.photoFile) ?? null } : person
  );
  return {
    data: { ...backup.data, staff },
    settingsFrom: ({ installId, analyticsOptIn }) => ({
      ...backup.settings,
      installId,
      analyticsOptIn,
    }),
    async writePhotos(reportWriting) {
      const advanceWriting = meter(work, reportWriting);
      // Listed again, because a sweep may have run since the plan was made.
      const there = new Set(await folder.list());
      for (const [name, read] of backup.photos) {
        const target = placed.get(name) ?? name;
        if (!there.has(target)) await folder.write(target, await read());
        await advanceWriting(PHOTO_BYTES);
      }
    },
  };
}
