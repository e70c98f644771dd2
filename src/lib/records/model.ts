import type { z } from "zod";
import type * as schemas from "@/lib/schemas/records";

export const ROLES = ["Supervisor", "Receiving", "Inventory", "Packing", "General"] as const;
export const ATTENDANCE = ["Scheduled", "Confirmed", "Absent"] as const;
export const RECEIPT_STATUSES = ["Pending", "Completed"] as const;
export const CHECK_STATUSES = ["Open", "Closed"] as const;
export const PRIORITIES = ["Low", "Normal", "High", "Urgent"] as const;
export const ANNOUNCEMENT_TYPES = ["General", "Info", "Reminder", "Urgent"] as const;
export const LANGUAGES = ["en", "vi", "zh", "fr", "hi", "id", "ja", "ko", "ms", "es"] as const;
export const THEME_CHOICES = ["light", "dark", "system"] as const;

export const SCHEMA_VERSION = 1;
export const ID_LENGTH = 21;
export const LIMITS = { name: 60, label: 40, title: 80, text: 200, notes: 2000, quantity: 999_999 };

export type Role = (typeof ROLES)[number];
export type Attendance = (typeof ATTENDANCE)[number];
export type Priority = (typeof PRIORITIES)[number];
export type AnnouncementType = (typeof ANNOUNCEMENT_TYPES)[number];
export type Language = (typeof LANGUAGES)[number];
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export type Staff = z.infer<typeof schemas.staff>;
export type Shift = z.infer<typeof schemas.shift>;
export type Assignment = z.infer<typeof schemas.assignment>;
export type Receipt = z.infer<typeof schemas.receipt>;
export type ReceiptLine = z.infer<typeof schemas.receiptLine>;
export type InventoryCheck = z.infer<typeof schemas.check>;
export type CheckItem = z.infer<typeof schemas.checkItem>;
export type PackingOrder = z.infer<typeof schemas.packingOrder>;
export type PackingItem = z.infer<typeof schemas.packingItem>;
export type Announcement = z.infer<typeof schemas.announcement>;
export type Settings = z.infer<typeof schemas.settings>;

export interface RecordOf {
  staff: Staff;
  shifts: Shift;
  assignments: Assignment;
  receipts: Receipt;
  receiptLines: ReceiptLine;
  checks: InventoryCheck;
  checkItems: CheckItem;
  packingOrders: PackingOrder;
  packingItems: PackingItem;
  announcements: Announcement;
}

export type Collection = keyof RecordOf;

export const COLLECTIONS: readonly Collection[] = [
  "staff",
  "shifts",
  "assignments",
  "receipts",
  "receiptLines",
  "checks",
  "checkItems",
  "packingOrders",
  "packingItems",
  "announcements",
];

/** Every record as plain arrays. Lines and items keep the order they were entered in. */
export type Dataset = { readonly [C in Collection]: readonly RecordOf[C][] };

export function perCollection<T>(make: (collection: Collection) => T): Record<Collection, T> {
  const entries = COLLECTIONS.map(collection => [collection, make(collection)]);
  return Object.fromEntries(entries) as Record<Collection, T>;
}

export const EMPTY_DATASET: Dataset = perCollection(() => []);
