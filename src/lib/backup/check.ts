import type { z } from "zod";
import {
  type Collection,
  COLLECTIONS,
  type Dataset,
  perCollection,
  SCHEMA_VERSION,
} from "@/lib/records/model";
import { BackupRefused, placeOf, type Snapshot } from "./format";
import { linksOf } from "./links";
import { meter, RECORD_BYTES, RECORDS_A_STEP, type Report, stage } from "./progress";

type Fields = Readonly<Record<string, unknown>>;
type Lists = Record<Collection, readonly unknown[]>;

export function countRecords(lists: Lists): number {
  return COLLECTIONS.reduce((sum, name) => sum + lists[name].length, 0);
}

async function eachRecord(
  lists: Lists,
  report: Report,
  visit: (record: unknown, name: Collection, index: number) => void
): Promise<void> {
  const advance = meter(countRecords(lists) * RECORD_BYTES, report);
  for (const name of COLLECTIONS) {
    const list = lists[name];
    for (let index = 0; index < list.length; index += 1) {
      visit(list[index], name, index);
      if ((index + 1) % RECORDS_A_STEP === 0) await advance(RECORDS_A_STEP * RECORD_BYTES);
    }
  }
}

function parse<T>(
  schema: z.ZodType<T>,
  record: unknown,
  list: Collection | "settings",
  index: number
): T {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  throw new BackupRefused("invalid", placeOf(list, index, result.error.issues[0]?.path[0]));
}

/** Checks the version, every record, and that ids are unique and links resolve. */
export async function checkDocument(document: unknown, report?: Report): Promise<Snapshot> {
  const fields = (document ?? {}) as Fields;
  const version = fields.schemaVersion;
  // Other apps have a data.json with a schemaVersion too.
  const marks = [version, fields.exportedAt, fields.assignments].filter(one => one !== undefined);
  if (marks.length < 2) throw new BackupRefused("notBackup");
  if (typeof version === "number" && version > SCHEMA_VERSION) throw new BackupRefused("newer");
  if (version !== SCHEMA_VERSION) throw new BackupRefused("invalid", "schemaVersion");

  const { momentSchema, recordSchemas, settingsSchema } = await import("@/lib/schemas");
  const exportedAt = momentSchema.safeParse(fields.exportedAt).data;
  if (!exportedAt) throw new BackupRefused("invalid", "exportedAt");
  const settings = parse(settingsSchema, [fields.settings].flat()[0], "settings", 0);
  const lists = perCollection((name): unknown[] => {
    const list = fields[name];
    if (!Array.isArray(list)) throw new BackupRefused("invalid", name);
    return list;
  });

  const data = perCollection((): Fields[] => []);
  const ids = perCollection(() => new Set<unknown>());
  await eachRecord(lists, stage(report, 0, 0.8), (unchecked, name, index) => {
    const record = parse<Fields>(recordSchemas[name], unchecked, name, index);
    if (ids[name].has(record.id)) throw new BackupRefused("repeatedId", placeOf(name, index, "id"));
    ids[name].add(record.id);
    data[name].push(record);
  });
  await eachRecord(data, stage(report, 0.8, 1), (record, name, index) => {
    for (const [field, target] of linksOf(name)) {
      const id = (record as Fields)[field];
      if (id != null && !ids[target].has(id)) {
        throw new BackupRefused("brokenLink", placeOf(name, index, field));
      }
    }
  });
  return { exportedAt, settings, data: data as unknown as Dataset };
}
