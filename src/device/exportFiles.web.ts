import type { ExportedFile, Fill } from "./exportFilesTypes";
import { fileTypeOf } from "./sharingTypes";

const addresses = new Set<string>();

export async function discardExport({ uri }: Pick<ExportedFile, "uri">): Promise<void> {
  URL.revokeObjectURL(uri);
  addresses.delete(uri);
}

export async function clearExports(): Promise<void> {
  for (const uri of addresses) await discardExport({ uri });
}

export async function writeExport(name: string, fill: Fill): Promise<ExportedFile> {
  const pieces: Uint8Array<ArrayBuffer>[] = [];
  // The writer may use its buffer again for the next piece.
  await fill(bytes => void pieces.push(bytes.slice()));
  // A download that has begun keeps its own hold on the bytes.
  await clearExports();
  const uri = URL.createObjectURL(new Blob(pieces, { type: fileTypeOf(name).mimeType }));
  addresses.add(uri);
  return { name, uri };
}
