import { Directory, File, Paths } from "expo-file-system";

// Records hold bare names, because iOS moves the document folder at each update.
const folder = (): Directory => new Directory(Paths.document, "photos");

/** A photo never changes once written: a new picture gets a new name. */
export async function writePhoto(name: string, jpeg: Uint8Array): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  // File writes are not atomic, so the real name appears only once the bytes are all there.
  const draft = new File(folder(), `.${name}.part`);
  try {
    await draft.write(jpeg);
    // On Android, a write that fills the disk stops short without an error.
    if (draft.size !== jpeg.length) throw new Error("The photo was not written whole");
    await draft.move(new File(folder(), name), { overwrite: true });
  } catch (error) {
    if (draft.exists) await draft.delete();
    throw error;
  }
}

export async function readPhoto(name: string): Promise<Uint8Array | null> {
  const file = new File(folder(), name);
  return file.exists ? file.bytes() : null;
}

export async function listPhotos(): Promise<string[]> {
  return folder().exists ? (await folder().list()).map(file => file.name) : [];
}

export async function deletePhoto(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) await file.delete();
}

/** An address for an Image, at once where the platform can. */
export function photoAddress(name: string): string | Promise<string | null> {
  return new File(folder(), name).uri;
}
