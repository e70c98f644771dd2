import { z } from "zod";
import {
  ANNOUNCEMENT_TYPES,
  ATTENDANCE,
  CHECK_STATUSES,
  ID_LENGTH,
  LANGUAGES,
  LIMITS,
  PRIORITIES,
  RECEIPT_STATUSES,
  ROLES,
  THEME_CHOICES,
} from "@/lib/records/model";
import { isStoredPhone } from "@/lib/staff/phone";
import { isDay } from "@/lib/time/days";

const id = z.string().length(ID_LENGTH);
const day = z.string().refine(isDay);
const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const moment = z.iso.datetime({ offset: true });
const required = (max: number): z.ZodString => z.string().min(1).max(max);
const text = z.string().max(LIMITS.text).nullish();
const notes = z.string().max(LIMITS.notes).nullish();
const quantity = (min: number): z.ZodInt => z.int().min(min).max(LIMITS.quantity);
const isSample = z.boolean();

export const staff = z.object({
  id,
  name: required(LIMITS.name),
  phone: z.string().refine(isStoredPhone),
  role: z.enum(ROLES),
  active: z.boolean(),
  photoFile: z
    .string()
    .regex(/^[\w-][\w.-]{0,99}$/)
    .nullish(),
  isSample,
  createdAt: moment,
  updatedAt: moment,
});

export const shift = z
  .object({
    id,
    date: day,
    start: time,
    end: time,
    label: z.string().max(LIMITS.label),
    notes,
    isSample,
    updatedAt: moment,
  })
  .refine(({ start, end }) => start !== end, { path: ["end"] });

export const assignment = z.object({
  id,
  shiftId: id,
  staffId: id,
  status: z.enum(ATTENDANCE),
  coversAssignmentId: id.nullish(),
  updatedAt: moment,
});

export const receipt = z.object({
  id,
  supplierName: required(LIMITS.text),
  supplierContact: text,
  referenceNo: required(LIMITS.text),
  receivedDate: day,
  status: z.enum(RECEIPT_STATUSES),
  completedAt: moment.nullish(),
  notes,
  isSample,
});

export const receiptLine = z.object({
  id,
  receiptId: id,
  sku: required(LIMITS.text),
  productName: text,
  quantity: quantity(1),
});

export const check = z.object({
  id,
  zone: required(LIMITS.text),
  date: day,
  counterStaffId: id.nullish(),
  status: z.enum(CHECK_STATUSES),
  closedAt: moment.nullish(),
  isSample,
});

export const checkItem = z.object({
  id,
  checkId: id,
  sku: required(LIMITS.text),
  name: text,
  expectedQty: quantity(0),
  actualQty: quantity(0).nullish(),
});

export const packingOrder = z.object({
  id,
  orderNo: required(LIMITS.text),
  destination: text,
  priority: z.enum(PRIORITIES),
  assigneeStaffId: id.nullish(),
  dueDate: day.nullish(),
  isSample,
  createdAt: moment,
});

export const packingItem = z
  .object({
    id,
    orderId: id,
    sku: required(LIMITS.text),
    name: text,
    requiredQty: quantity(1),
    packedQty: quantity(0),
  })
  .refine(item => item.packedQty <= item.requiredQty, { path: ["packedQty"] });

export const announcement = z.object({
  id,
  title: required(LIMITS.title),
  body: z.string().max(LIMITS.notes),
  type: z.enum(ANNOUNCEMENT_TYPES),
  createdAt: moment,
  isSample,
});

export const settings = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_CHOICES),
  analyticsOptIn: z.boolean(),
  lastBackupAt: moment.nullish(),
  installId: z.string().min(1).max(LIMITS.text),
});

export const recordSchemas = {
  staff,
  shifts: shift,
  assignments: assignment,
  receipts: receipt,
  receiptLines: receiptLine,
  checks: check,
  checkItems: checkItem,
  packingOrders: packingOrder,
  packingItems: packingItem,
  announcements: announcement,
};
