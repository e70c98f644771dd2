import { type Change, GONE, type Gone, idsOf, type RuleContext } from "@/lib/records/change";
import type { InventoryCheck } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { Day } from "@/lib/time/days";
import { tallyResults } from "./discrepancy";
import {
  type FormTarget,
  kindWithPerson,
  type LineDraft,
  LOCKED,
  type Locked,
  type PersonRefusal,
  reviseLines,
} from "./drafts";

export interface CheckDraft {
  readonly zone: string;
  readonly date: Day;
  readonly staffId: string | null;
  readonly lines: readonly LineDraft[];
}

export function saveCheck(
  records: Records,
  { id, isNew, zone, date, staffId, lines }: CheckDraft & FormTarget,
  context: RuleContext
): Change | Gone | Locked | PersonRefusal {
  const saved = records.checks.get(id);
  if (!saved && !isNew) return GONE;
  if (saved?.status === "Closed") return LOCKED;
  const kind = kindWithPerson(
    records,
    staffId,
    saved && { ...saved, staffId: saved.counterStaffId }
  );
  if ("refused" in kind) return kind;
  const check: InventoryCheck = {
    id,
    zone,
    date,
    counterStaffId: staffId,
    status: "Open",
    closedAt: null,
    ...kind,
  };
  const items = reviseLines(
    records.checkItems.by("checkId", id),
    lines,
    context,
    (itemId, line, old) => ({
      id: itemId,
      checkId: id,
      sku: line.sku,
      name: line.name || null,
      expectedQty: line.quantity,
      actualQty: old?.actualQty ?? null,
    })
  );
  return { put: { checks: [check], checkItems: items.put }, remove: { checkItems: items.remove } };
}

/** A null quantity makes the item Uncounted again. */
export function recordCount(
  records: Records,
  { itemId, quantity }: { readonly itemId: string; readonly quantity: number | null }
): Change | Gone | Locked {
  const item = records.checkItems.get(itemId);
  if (!item) return GONE;
  if (records.checks.get(item.checkId)?.status === "Closed") return LOCKED;
  if ((item.actualQty ?? null) === quantity) return {};
  return { put: { checkItems: [{ ...item, actualQty: quantity }] } };
}

export function closeCheck(
  records: Records,
  { id, evenIfUncounted }: { readonly id: string; readonly evenIfUncounted: boolean },
  { now }: RuleContext
): Change | Gone | { readonly refused: "uncounted"; readonly count: number } {
  const check = records.checks.get(id);
  if (!check) return GONE;
  if (check.status === "Closed") return {};
  const count = tallyResults(records.checkItems.by("checkId", id)).Uncounted;
  if (count > 0 && !evenIfUncounted) return { refused: "uncounted", count };
  return { put: { checks: [{ ...check, status: "Closed", closedAt: now.toISOString() }] } };
}

export function deleteCheck(records: Records, id: string): Change | Gone {
  if (!records.checks.get(id)) return GONE;
  return { remove: { checks: [id], checkItems: idsOf(records.checkItems.by("checkId", id)) } };
}
