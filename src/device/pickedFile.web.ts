import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./pickedFileTypes";

// Each read is a round trip to the browser, which costs far more than the bytes do.
const READ_AHEAD = 4 * 1024 * 1024;

export async function pickFile(): Promise<PickedFile | null> {
  // By default the picker reads the whole file into a string.
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  const asset = assets?.[0];
  const file = asset?.file;
  if (!file) return null;
  let held = { start: 0, bytes: new Uint8Array(0) };
  return {
    size: file.size,
    async read(offset, length) {
      if (offset < held.start || offset + length > held.start + held.bytes.length) {
        const ahead = file.slice(offset, offset + Math.max(length, READ_AHEAD));
        held = { start: offset, bytes: new Uint8Array(await ahead.arrayBuffer()) };
      }
      return held.bytes.slice(offset - held.start, offset - held.start + length);
    },
    release: async () => URL.revokeObjectURL(asset.uri),
  };
}

/** A browser reads a picked file where it lies, and makes no copy. */
export function clearPickedFiles(): Promise<void> {
  return Promise.resolve();
}
