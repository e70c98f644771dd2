import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./pickedFileTypes";

export async function pickFile(): Promise<PickedFile | null> {
  // By default the picker reads the whole file into a string.
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  const asset = assets?.[0];
  const file = asset?.file;
  if (!file) return null;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: async () => URL.revokeObjectURL(asset.uri),
  };
}

/** A browser reads a picked file where it lies, and makes no copy. */
export function clearPickedFiles(): Promise<void> {
  return Promise.resolve();
}
