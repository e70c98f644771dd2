import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { ExportedFile } from "./exportFilesTypes";
import { fileTypeOf, type TextOutcome } from "./sharingTypes";

export function canOfferFiles(): Promise<boolean> {
  return isAvailableAsync();
}

/** Opens the share sheet, and resolves when it closes. */
export function offerFile({ name, uri }: ExportedFile): Promise<void> {
  return shareAsync(uri, { ...fileTypeOf(name), dialogTitle: name });
}

export async function offerText(message: string): Promise<TextOutcome> {
  await Share.share({ message });
  return "offered";
}
