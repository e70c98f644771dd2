import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { PickedFile } from "./pickedFileTypes";

async function clearCacheFolders(...names: string[]): Promise<void> {
  for (const name of names) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) await folder.delete();
    } catch {
      // The system empties the cache in its own time.
    }
  }
}

/** Any file can be picked, because Android's providers often give a ZIP the wrong type. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    release() {
      handle.close();
      return clearCacheFolders("DocumentPicker");
    },
  };
}

/** Deletes the copies of backups and photos that Expo's pickers leave in the cache. */
export function clearPickedFiles(): Promise<void> {
  return clearCacheFolders("DocumentPicker", "ImagePicker", "ImageManipulator");
}
