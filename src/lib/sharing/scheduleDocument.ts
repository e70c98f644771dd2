import type { ShownStatus } from "@/lib/attendance/tally";
import { ATTENDANCE } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { realFirst, shiftsIn } from "@/lib/schedule/shifts";
import { type Day, daysIn, weekOf } from "@/lib/time/days";
import { wallMinute } from "@/lib/time/span";
import { exportName } from "./fileName";
import { layOut, type RowPart } from "./pages";
import { pageStyle } from "./pageStyle";
import type { ScheduleDocument } from "./paper";
import { type Entry, weekRows } from "./weekTable";
import { samplesNote, weekTitle, type Wording } from "./wording";

export interface DocumentOptions {
  /** Any day of the week. */
  readonly day: Day;
  readonly statuses: boolean;
  readonly madeAt: Date;
}

// Shapes, not colours, and none that a phone draws as an emoji.
const MARKS: Record<ShownStatus, string> = {
  Scheduled: "○",
  Confirmed: "✓",
  Absent: "✕",
  Unmarked: "?",
};

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

const escape = (text: string): string => text.replace(/[&<>"]/g, sign => ENTITIES[sign] ?? sign);

function rowHtml(row: RowPart, statuses: boolean, { t }: Wording): string {
  const entryHtml = ({ name, status }: Entry): string =>
    statuses
      ? `<p class="marked ${status}"><b>${MARKS[status]}</b><bdi>${escape(name)}</bdi></p>`
      : `<p class="plain"><bdi>${escape(name)}</bdi></p>`;
  const cells = row.cells.map(cell => {
    if (!cell) return `<td class="off"></td>`;
    if (cell.length === 0) return `<td class="note">${escape(t("sharing.nobody"))}</td>`;
    return `<td>${cell.map(entryHtml).join("")}</td>`;
  });
  const continued = row.continued ? `<p class="note">${escape(t("sharing.continued"))}</p>` : "";
  const heading = `${escape(row.label)}<p>${escape(row.times)}</p>${continued}`;
  return `<tr><th scope="row">${heading}</th>${cells.join("")}</tr>`;
}

/** One week as a table to print, with the title, the stamp and the days on every page. */
export function scheduleDocument(
  records: Records,
  { day, statuses, madeAt }: DocumentOptions,
  wording: Wording
): ScheduleDocument {
  const { t, format, language } = wording;
  const week = weekOf(day);
  const days = daysIn(week);
  const { shifts, samples } = realFirst(shiftsIn(records, week));
  const rows = weekRows(records, shifts, days, wallMinute(madeAt), wording);
  const { size, pages } = layOut(rows);

  const title = escape(weekTitle(wording, week));
  const made = escape(t("sharing.made", { moment: format.moment(madeAt) }));
  const note = escape(samplesNote(t, samples) ?? "");
  const anyUnmarked = rows.some(row => row.cells.flat().some(one => one?.status === "Unmarked"));
  const explained: readonly ShownStatus[] = anyUnmarked ? [...ATTENDANCE, "Unmarked"] : ATTENDANCE;
  const legend = (statuses && rows.length > 0 ? explained : [])
    .map(status => `<span>${MARKS[status]} ${escape(t(`statuses.${status}`))}</span>`)
    .join(" ");
  const headings = days.map(one => `<th scope="col">${escape(format.day(one, "short"))}</th>`);
  const empty = `<tr><td class="empty" colspan="8">${escape(t("sharing.noShifts"))}</td></tr>`;

  const sections = pages.map((page, place) => {
    const number = escape(t("sharing.page", { page: place + 1, pages: pages.length }));
    return `<section>
<header>
<div><h1>${title}</h1><p><span>${made}</span> <span>${number}</span></p></div>
<div><p>${legend}</p><strong>${note}</strong></div>
</header>
<table>
<thead><tr><td></td>${headings.join("")}</tr></thead>
<tbody>${page.map(row => rowHtml(row, statuses, wording)).join("\n") || empty}</tbody>
</table>
</section>`;
  });
  return {
    fileName: exportName("Schedule", week, samples, "pdf"),
    pageCount: pages.length,
    html: `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${title}</title><style>${pageStyle(size)}</style></head>
<body>${sections.join("\n")}</body>
</html>`,
  };
}
