import { type Change, GONE, type Gone, idsOf, type RuleContext } from "@/lib/records/change";
import type { Receipt } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { Day } from "@/lib/time/days";
import {
  type FormTarget,
  type LineDraft,
  LOCKED,
  type Locked,
  NO_LINES,
  type NoLines,
  reviseLines,
} from "./drafts";

export interface ReceiptDraft {
  readonly supplierName: string;
  readonly supplierContact: string;
  readonly referenceNo: string;
  readonly receivedDate: Day;
  readonly notes: string;
  readonly lines: readonly LineDraft[];
}

const caseless = (text: string): string => text.trim().toLowerCase();

function repeatsReference(records: Records, receipt: Receipt): boolean {
  const reference = caseless(receipt.referenceNo);
  // Keyboards differ in whether an accent is its own character.
  const supplier = caseless(receipt.supplierName).normalize("NFC");
  return records.receipts
    .all()
    .some(
      other =>
        other.id !== receipt.id &&
        other.isSample === receipt.isSample &&
        caseless(other.referenceNo) === reference &&
        caseless(other.supplierName).normalize("NFC") === supplier
    );
}

export function saveReceipt(
  records: Records,
  draft: ReceiptDraft & FormTarget,
  context: RuleContext
): Change | Gone | Locked | { readonly refused: "referenceTaken" } {
  const { id } = draft;
  const saved = records.receipts.get(id);
  if (!saved && !draft.isNew) return GONE;
  if (saved?.status === "Completed") return LOCKED;
  const receipt: Receipt = {
    id,
    supplierName: draft.supplierName,
    supplierContact: draft.supplierContact || null,
    referenceNo: draft.referenceNo,
    receivedDate: draft.receivedDate,
    status: "Pending",
    completedAt: null,
    notes: draft.notes || null,
    isSample: saved?.isSample ?? false,
  };
  if (repeatsReference(records, receipt)) return { refused: "referenceTaken" };
  const lines = reviseLines(
    records.receiptLines.by("receiptId", id),
    draft.lines,
    context,
    (lineId, { sku, name, quantity }) => ({
      id: lineId,
      receiptId: id,
      sku,
      productName: name || null,
      quantity,
    })
  );
  return {
    put: { receipts: [receipt], receiptLines: lines.put },
    remove: { receiptLines: lines.remove },
  };
}

export function completeReceipt(
  records: Records,
  id: string,
  { now }: RuleContext
): Change | Gone | NoLines {
  const receipt = records.receipts.get(id);
  if (!receipt) return GONE;
  if (receipt.status === "Completed") return {};
  if (records.receiptLines.by("receiptId", id).length === 0) return NO_LINES;
  return {
    put: { receipts: [{ ...receipt, status: "Completed", completedAt: now.toISOString() }] },
  };
}

export function reopenReceipt(records: Records, id: string): Change | Gone {
  const receipt = records.receipts.get(id);
  if (!receipt) return GONE;
  return { put: { receipts: [{ ...receipt, status: "Pending", completedAt: null }] } };
}

export function deleteReceipt(records: Records, id: string): Change | Gone | Locked {
  const receipt = records.receipts.get(id);
  if (!receipt) return GONE;
  if (receipt.status === "Completed") return LOCKED;
  return {
    remove: { receipts: [id], receiptLines: idsOf(records.receiptLines.by("receiptId", id)) },
  };
}
