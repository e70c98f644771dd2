import { printToFileAsync } from "expo-print";
import { PAPER } from "@/lib/sharing/paper";
import { adoptExport, clearPrintDrafts } from "./exportFiles";
import type { ExportedFile } from "./exportFilesTypes";

const { width, height, margin } = PAPER;

/** Prints HTML to a named PDF in the cache. If that fails, it rejects and leaves nothing behind. */
export async function printToExport(name: string, html: string): Promise<ExportedFile> {
  try {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // For iOS. Android takes its margins from the HTML.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would apply the phone's text size, and the pages would overflow.
      textZoom: 100,
    });
    return await adoptExport(name, uri);
  } catch (error) {
    await clearPrintDrafts();
    throw error;
  }
}
