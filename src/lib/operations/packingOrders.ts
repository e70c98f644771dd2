import { type Change, GONE, type Gone, idsOf, type RuleContext } from "@/lib/records/change";
import type { PackingOrder, Priority } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { Day } from "@/lib/time/days";
import {
  type FormTarget,
  kindWithPerson,
  type LineDraft,
  NO_LINES,
  type NoLines,
  type PersonRefusal,
  reviseLines,
} from "./drafts";
import { clampPacked } from "./packingProgress";

export interface PackingDraft {
  readonly orderNo: string;
  readonly destination: string;
  readonly priority: Priority;
  readonly staffId: string | null;
  readonly dueDate: Day | null;
  readonly lines: readonly LineDraft[];
}

export function savePackingOrder(
  records: Records,
  draft: PackingDraft & FormTarget,
  context: RuleContext
): Change | Gone | NoLines | PersonRefusal {
  const { id, staffId, lines } = draft;
  const saved = records.packingOrders.get(id);
  if (!saved && !draft.isNew) return GONE;
  if (lines.length === 0) return NO_LINES;
  const kind = kindWithPerson(
    records,
    staffId,
    saved && { ...saved, staffId: saved.assigneeStaffId }
  );
  if ("refused" in kind) return kind;
  const order: PackingOrder = {
    id,
    orderNo: draft.orderNo,
    destination: draft.destination || null,
    priority: draft.priority,
    assigneeStaffId: staffId,
    dueDate: draft.dueDate,
    ...kind,
    createdAt: saved?.createdAt ?? context.now.toISOString(),
  };
  const items = reviseLines(
    records.packingItems.by("orderId", id),
    lines,
    context,
    (itemId, line, old) => ({
      id: itemId,
      orderId: id,
      sku: line.sku,
      name: line.name || null,
      requiredQty: line.quantity,
      packedQty: clampPacked(old?.packedQty ?? 0, line.quantity),
    })
  );
  return {
    put: { packingOrders: [order], packingItems: items.put },
    remove: { packingItems: items.remove },
  };
}

export function recordPacked(
  records: Records,
  { itemId, quantity }: { readonly itemId: string; readonly quantity: number }
): Change | Gone {
  const item = records.packingItems.get(itemId);
  if (!item) return GONE;
  const packedQty = clampPacked(quantity, item.requiredQty);
  return packedQty === item.packedQty ? {} : { put: { packingItems: [{ ...item, packedQty }] } };
}

/** Steps from the stored quantity, not the one on screen, so that quick taps all count. */
export function stepPacked(
  records: Records,
  { itemId, step }: { readonly itemId: string; readonly step: 1 | -1 }
): Change | Gone {
  const quantity = (records.packingItems.get(itemId)?.packedQty ?? 0) + step;
  return recordPacked(records, { itemId, quantity });
}

export function deletePackingOrder(records: Records, id: string): Change | Gone {
  if (!records.packingOrders.get(id)) return GONE;
  return {
    remove: { packingOrders: [id], packingItems: idsOf(records.packingItems.by("orderId", id)) },
  };
}
