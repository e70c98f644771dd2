import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import type { ExportedFile } from "./exportFilesTypes";
import { openPrintDialog } from "./printing.web";
import type { TextOutcome } from "./sharingTypes";

export async function canOfferFiles(): Promise<boolean> {
  return true;
}

export async function offerFile({ name, uri }: ExportedFile): Promise<void> {
  if (name.endsWith(".pdf")) return openPrintDialog({ name, uri });
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

export async function offerText(message: string): Promise<TextOutcome> {
  try {
    await Share.share({ message });
    return "offered";
  } catch (error) {
    // A browser rejects when its share sheet is cancelled, too.
    if (error instanceof DOMException && error.name === "AbortError") return "offered";
    if (await setStringAsync(message)) return "copied";
    throw error;
  }
}
