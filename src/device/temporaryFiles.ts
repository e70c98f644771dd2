import { File, Paths } from "expo-file-system";

/** Deletes a copy that a picker left in the cache. Anything elsewhere is the user's own. */
export async function discardTemporary(uri: string): Promise<void> {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) await file.delete();
}
