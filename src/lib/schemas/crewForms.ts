import { z } from "zod";
import { LIMITS, ROLES } from "@/lib/records/model";
import { tidyPhone } from "@/lib/staff/phone";
import { problem } from "@/lib/text/problem";
import { readTime } from "@/lib/time/clockTime";
import { optionalText, requiredText, typed } from "./fields";

export const staffForm = z.object({
  name: requiredText(LIMITS.name, "staff.nameMissing"),
  phone: typed(tidyPhone, "staff.phoneInvalid"),
  role: z.enum(ROLES),
  active: z.boolean(),
  photoFile: z.string().nullable(),
});

export const shiftForm = z
  .object({
    date: z.string(),
    start: typed(text => readTime(text, "start"), "shift.timeInvalid"),
    end: typed(text => readTime(text, "end"), "shift.timeInvalid"),
    label: optionalText(LIMITS.label),
    notes: optionalText(LIMITS.notes),
    staffIds: z.array(z.string()),
    repeatOn: z.array(z.number()),
  })
  .refine(({ start, end }) => start !== end, { path: ["end"], error: problem("shift.noLength") });
