import type { Change } from "@/lib/records/change";
import type { Collection, RecordOf } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { Day } from "@/lib/time/days";
import { eachInSlices, pause } from "@/lib/time/pause";

// Android cannot read back a value over about 2 MB. At three bytes a character these stay under
// 500 KB, and the gap between the two lets a full part's records grow without splitting it.
const FILL_TO = 140_000;
const SPLIT_OVER = 160_000;

/** No record is shorter than this, so a longer list needs splitting without being measured. */
const MOST_RECORDS = SPLIT_OVER / 80;

// Parts between two pauses.
const DRAFT_AT_ONCE = 4;
const SEARCH_AT_ONCE = 12;

export interface StoredRecord {
  readonly id?: string;
}

interface Contents {
  readonly records: readonly StoredRecord[];
  /** Of shifts and assignments: none of them is on a later day. */
  readonly lastDay?: Day;
}

export interface Part extends Contents {
  readonly key: string;
}

/** A part that has yet to be written. */
export interface Draft extends Contents {
  readonly json: string;
}

export function isDraft(part: Part | Draft): part is Draft {
  return "json" in part;
}

export async function draftParts(records: readonly StoredRecord[]): Promise<Draft[]> {
  if (records.length === 0) return [];
  if (records.length <= MOST_RECORDS) {
    const json = JSON.stringify(records);
    if (json.length <= SPLIT_OVER) return [{ json, records }];
  }
  const drafts: Draft[] = [];
  for (let next = 0; next < records.length;) {
    const first = next;
    const texts: string[] = [];
    for (let length = 0; next < records.length && length < FILL_TO; next += 1) {
      const text = JSON.stringify(records[next]);
      texts.push(text);
      length += text.length + 1;
    }
    drafts.push({ json: `[${texts.join(",")}]`, records: records.slice(first, next) });
    if (drafts.length % DRAFT_AT_ONCE === 0) await pause();
  }
  return drafts;
}

interface Edit {
  /** Stored records by id, each with its new value, or null to remove it. */
  readonly replace: ReadonlyMap<string, StoredRecord | null>;
  readonly append: readonly StoredRecord[];
}

export async function editOf(change: Change, records: Records, name: Collection): Promise<Edit> {
  const replace = new Map<string, StoredRecord | null>();
  const append: StoredRecord[] = [];
  await eachInSlices(change.remove?.[name] ?? [], id => replace.set(id, null));
  await eachInSlices<RecordOf[Collection]>(change.put?.[name] ?? [], record => {
    if (records[name].get(record.id)) replace.set(record.id, record);
    else append.push(record);
  });
  return { replace, append };
}

/** A record stays in its part and new ones go last, so only the parts it touched become drafts. */
export async function editParts(
  parts: readonly Part[],
  { replace, append }: Edit
): Promise<(Part | Draft)[]> {
  const edited = new Map<number, StoredRecord[]>();
  let unfound = replace.size;
  // Newest first: today's records are found without looking through the years before.
  for (let place = parts.length - 1; place >= 0 && unfound > 0; place -= 1) {
    const before = unfound;
    const kept: StoredRecord[] = [];
    for (const record of parts[place]?.records ?? []) {
      const next = replace.get(record.id ?? "");
      if (next !== undefined) unfound -= 1;
      if (next !== null) kept.push(next ?? record);
    }
    if (unfound < before) edited.set(place, kept);
    if ((parts.length - place) % SEARCH_AT_ONCE === 0) await pause();
  }
  const last = Math.max(parts.length - 1, 0);
  if (append.length > 0) {
    edited.set(last, (edited.get(last) ?? parts[last]?.records ?? []).concat(append));
  }
  const result: (Part | Draft)[] = [];
  let drafted = 0;
  for (let place = 0; place <= last; place += 1) {
    const records = edited.get(place);
    result.push(...(records ? await draftParts(records) : parts.slice(place, place + 1)));
    if (records && ++drafted % DRAFT_AT_ONCE === 0) await pause();
  }
  return result;
}
