import { z } from "zod";
import type { CheckDraft } from "@/lib/operations/checks";
import type { LineDraft, TypedLine } from "@/lib/operations/drafts";
import type { PackingDraft } from "@/lib/operations/packingOrders";
import { readQuantity } from "@/lib/operations/quantity";
import type { ReceiptDraft } from "@/lib/operations/receipts";
import { ANNOUNCEMENT_TYPES, LIMITS, PRIORITIES } from "@/lib/records/model";
import { optionalText, requiredText } from "./fields";

type FormWithLines<Draft> = z.ZodType<Draft, Omit<Draft, "lines"> & { lines: TypedLine[] }>;

/** A line left wholly blank is dropped, but only after checking, so that errors keep their rows. */
function lines(groupMark: string, least: 0 | 1): z.ZodType<LineDraft[], TypedLine[]> {
  const line = z.object({
    lineId: z.string().nullable(),
    sku: requiredText(LIMITS.text, "operations.skuMissing"),
    name: optionalText(LIMITS.text),
    quantity: z.string().transform((text, context) => {
      const reading = readQuantity(text, groupMark, least);
      if (reading.problem === undefined) return reading.quantity;
      context.addIssue({ code: "custom", message: reading.problem });
      return z.NEVER;
    }),
  });
  const unlessBlank = z
    .custom<TypedLine>()
    .transform(typed => ((typed.sku + typed.name + typed.quantity).trim() === "" ? null : typed));
  return z
    .array(unlessBlank.pipe(line.nullable()))
    .transform(all => all.filter(one => one !== null));
}

export function receiptForm(groupMark: string): FormWithLines<ReceiptDraft> {
  return z.object({
    supplierName: requiredText(LIMITS.text, "receiving.supplierMissing"),
    supplierContact: optionalText(LIMITS.text),
    referenceNo: requiredText(LIMITS.text, "receiving.referenceMissing"),
    receivedDate: z.string(),
    notes: optionalText(LIMITS.notes),
    lines: lines(groupMark, 1),
  });
}

export function checkForm(groupMark: string): FormWithLines<CheckDraft> {
  return z.object({
    zone: requiredText(LIMITS.text, "inventory.zoneMissing"),
    date: z.string(),
    staffId: z.string().nullable(),
    lines: lines(groupMark, 0),
  });
}

export function packingForm(groupMark: string): FormWithLines<PackingDraft> {
  return z.object({
    orderNo: requiredText(LIMITS.text, "packing.orderNoMissing"),
    destination: optionalText(LIMITS.text),
    priority: z.enum(PRIORITIES),
    staffId: z.string().nullable(),
    dueDate: z.string().nullable(),
    lines: lines(groupMark, 1),
  });
}

export const announcementForm = z.object({
  title: requiredText(LIMITS.title, "announcements.titleMissing"),
  body: optionalText(LIMITS.notes),
  type: z.enum(ANNOUNCEMENT_TYPES),
});
