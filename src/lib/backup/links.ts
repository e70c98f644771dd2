import type { Collection, RecordOf } from "@/lib/records/model";

export type Link = readonly [field: string, target: Collection];

/** The fields that hold the id of another record. */
const LINKS: { [C in Collection]?: readonly (readonly [keyof RecordOf[C], Collection])[] } = {
  assignments: [
    ["shiftId", "shifts"],
    ["staffId", "staff"],
    ["coversAssignmentId", "assignments"],
  ],
  receiptLines: [["receiptId", "receipts"]],
  checks: [["counterStaffId", "staff"]],
  checkItems: [["checkId", "checks"]],
  packingOrders: [["assigneeStaffId", "staff"]],
  packingItems: [["orderId", "packingOrders"]],
};

export function linksOf(collection: Collection): readonly Link[] {
  return LINKS[collection] ?? [];
}
