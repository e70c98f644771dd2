import type { ExportedFile } from "./exportFilesTypes";

/** A browser makes the PDF in its print dialog, so until then the file holds the HTML. */
export async function printToExport(name: string, html: string): Promise<ExportedFile> {
  return { name, uri: URL.createObjectURL(new Blob([html], { type: "text/html" })) };
}

let lastFrame: HTMLIFrameElement | undefined;
const appTitle = document.title;

/** Prints from a hidden frame, because expo-print would print the app's own page. */
export async function openPrintDialog({ name, uri }: ExportedFile): Promise<void> {
  // Some browsers return from print() while the dialog is open, so a frame stays until the next.
  lastFrame?.remove();
  const frame = (lastFrame = Object.assign(document.createElement("iframe"), { src: uri }));
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  await new Promise(resolve => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  URL.revokeObjectURL(uri);
  const page = frame.contentWindow;
  if (!page) throw new Error("The page to print did not load");
  // The dialog suggests a title as the file's name: the tab's in Chromium, the frame's in Firefox.
  document.title = page.document.title = name.replace(/\.pdf$/, "");
  page.addEventListener("afterprint", () => (document.title = appTitle));
  page.print();
}
