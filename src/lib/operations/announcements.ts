import { type Change, GONE, type Gone, type RuleContext } from "@/lib/records/change";
import type { Announcement } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { FormTarget } from "./drafts";
import { newestFirst } from "./newestFirst";

export type AnnouncementDraft = Pick<Announcement, "title" | "body" | "type">;

export function saveAnnouncement(
  records: Records,
  { id, isNew, title, body, type }: AnnouncementDraft & FormTarget,
  { now }: RuleContext
): Change | Gone {
  const saved = records.announcements.get(id);
  if (!saved && !isNew) return GONE;
  const createdAt = saved?.createdAt ?? now.toISOString();
  const isSample = saved?.isSample ?? false;
  return { put: { announcements: [{ id, title, body, type, createdAt, isSample }] } };
}

export function deleteAnnouncement(records: Records, id: string): Change | Gone {
  return records.announcements.get(id) ? { remove: { announcements: [id] } } : GONE;
}

export function latestFirst(announcements: readonly Announcement[]): Announcement[] {
  return newestFirst(announcements, announcement => Date.parse(announcement.createdAt));
}

/** `typeName` is the type in the display language. */
export function announcementText({ title, body }: AnnouncementDraft, typeName: string): string {
  return `[${typeName.toUpperCase()}] ${title}\n${body}`.trimEnd();
}
