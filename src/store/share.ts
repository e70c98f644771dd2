import { discardExport } from "@/device/exportFiles";
import type { ExportedFile } from "@/device/exportFilesTypes";
import { canOfferFiles, offerFile, offerText } from "@/device/sharing";
import { i18n } from "@/i18n/setup";
import { showError, showToast } from "./toast";

/**
 * Makes a PDF, CSV or ZIP and opens the share sheet with it; a browser downloads it. Any failure
 * shows a toast and leaves no file. Resolves to whether it was offered, which is not to say sent:
 * cancelling looks the same.
 */
export async function shareFile(
  make: () => Promise<ExportedFile>,
  cannotMake: string = i18n.t("sharing.cannotMake")
): Promise<boolean> {
  let file: ExportedFile;
  try {
    if (!(await canOfferFiles())) {
      showError(i18n.t("sharing.unavailable"));
      return false;
    }
    file = await make();
  } catch {
    showError(cannotMake);
    return false;
  }
  try {
    await offerFile(file);
    return true;
  } catch {
    showError(i18n.t("sharing.refused"));
    await discardExport(file).catch(() => undefined);
    return false;
  }
}

/** Opens the share sheet with plain text, or copies it where a browser cannot share. */
export async function shareText(text: string): Promise<void> {
  try {
    if ((await offerText(text)) === "copied") showToast(i18n.t("sharing.copied"));
  } catch {
    showError(i18n.t("sharing.refused"));
  }
}
