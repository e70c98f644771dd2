import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { ExportedFile, Fill } from "./exportFilesTypes";

const folder = (): Directory => new Directory(Paths.cache, "exports");

export async function discardExport({ uri }: Pick<ExportedFile, "uri">): Promise<void> {
  const file = new File(uri);
  if (file.exists) await file.delete();
}

/** Moves a finished file in among the exports, under its real name. */
export async function adoptExport(name: string, uri: string): Promise<ExportedFile> {
  try {
    folder().create({ idempotent: true, intermediates: true });
    const file = new File(folder(), name);
    await new File(uri).move(file, { overwrite: true });
    return { name, uri: file.uri };
  } catch (error) {
    await discardExport({ uri });
    throw error;
  }
}

/** Streams a file into the cache. If that fails, it rejects and leaves nothing behind. */
export async function writeExport(name: string, fill: Fill): Promise<ExportedFile> {
  folder().create({ idempotent: true, intermediates: true });
  const draft = new File(folder(), `.${name}.part`);
  try {
    await draft.create({ overwrite: true });
    const handle = draft.open(FileMode.WriteOnly);
    try {
      await fill(bytes => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
  } catch (error) {
    await discardExport(draft);
    throw error;
  }
  return adoptExport(name, draft.uri);
}

async function clear(old: Directory): Promise<void> {
  try {
    if (old.exists) await old.delete();
  } catch {
    // The next launch tries again.
  }
}

/** expo-print writes here, and does not name the file that a failed print leaves. */
export function clearPrintDrafts(): Promise<void> {
  return clear(new Directory(Paths.cache, "Print"));
}

/** Another app may read a file long after the share sheet closes, so exports wait for this. */
export async function clearExports(): Promise<void> {
  await Promise.all([clear(folder()), clearPrintDrafts()]);
}
