// iOS appends an extension when the type differs from the name's, so the name decides.
const FILE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
} as const;

type Extension = keyof typeof FILE_TYPES;

export function fileTypeOf(name: string): (typeof FILE_TYPES)[Extension] {
  return FILE_TYPES[name.slice(-3) as Extension];
}

/** A share sheet does not tell whether anything was sent, so "offered" is all that is known. */
export type TextOutcome = "offered" | "copied";
