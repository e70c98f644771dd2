import { unparse } from "papaparse";
import { shownStatus } from "@/lib/attendance/tally";
import type { Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { crewOf } from "@/lib/schedule/shifts";
import { exportName } from "@/lib/sharing/fileName";
import { createNamer } from "@/lib/staff/namesakes";
import { minutesWorked, phaseOf } from "@/lib/time/span";
import type { Report, ReportRow } from "./report";

export type CsvKind = "summary" | "details";

export interface CsvRequest {
  readonly records: Records;
  readonly report: Report;
  /** The report's rows, in the order they are written. */
  readonly rows: readonly ReportRow[];
  readonly decimalComma: boolean;
}

export interface CsvFile {
  readonly name: string;
  /** The text, a part at a time, so that a long file need not hold up the screen. */
  readonly pieces: Iterable<string>;
}

type Line = readonly (string | number)[];

const BOM = "\ufeff";
const LINE_END = "\r\n";
const LINES_A_PIECE = 1000;

// What a spreadsheet would not keep as text: a formula, a label such as 6-2 (a date), or 007.
// papaparse's own pattern misses full-width signs and text with a line break.
const NOT_KEPT_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^\d\d?[-/]\d\d?$|^0\d+$/;

function decimal(value: number, places: number, decimalComma: boolean): string {
  const text = String(Number(value.toFixed(places)));
  return decimalComma ? text.replace(".", ",") : text;
}

const englishNamer = (records: Records): ((person: Staff) => string) =>
  createNamer(records.staff.all(), role => role);

function* summaryLines({ records, rows, decimalComma }: CsvRequest): Generator<Line> {
  const nameOf = englishNamer(records);
  yield ["Name", "Role", "Shifts", "Confirmed", "Absent", "Unmarked", "Days", "Hours", "Rate"];
  for (const { person, shifts, Confirmed, Absent, Unmarked, days, minutes, rate } of rows) {
    const hours = decimal(minutes / 60, 2, decimalComma);
    const percent = rate === null ? "" : `${decimal(rate * 100, 1, decimalComma)}%`;
    yield [nameOf(person), person.role, shifts, Confirmed, Absent, Unmarked, days, hours, percent];
  }
}

function* detailLines({ records, report, rows, decimalComma }: CsvRequest): Generator<Line> {
  const nameOf = englishNamer(records);
  const places = new Map(rows.map((row, place) => [row.person.id, place]));
  const placeOf = (person: Staff): number => places.get(person.id) ?? -1;
  yield ["Date", "Start", "End", "Shift", "Name", "Role", "Status", "Hours", "Covering for"];
  for (const { shift } of report.shifts) {
    const phase = phaseOf(shift, report.now);
    // Four places, so that a month of 7 h 20 still adds up to the summary's hours.
    const hours = decimal(minutesWorked(shift) / 60, 4, decimalComma);
    const crew = crewOf(records, shift.id)
      .filter(({ person }) => places.has(person.id))
      .sort((a, b) => placeOf(a.person) - placeOf(b.person));
    for (const { assignment, person } of crew) {
      const absence = records.assignments.get(assignment.coversAssignmentId);
      const covered = records.staff.get(absence?.staffId);
      yield [
        shift.date,
        shift.start,
        shift.end,
        shift.label,
        nameOf(person),
        person.role,
        shownStatus(assignment.status, phase),
        assignment.status === "Confirmed" ? hours : 0,
        covered ? nameOf(covered) : "",
      ];
    }
  }
}

function* piecesOf(lines: Iterable<Line>, decimalComma: boolean): Generator<string> {
  const write = (batch: Line[]): string =>
    unparse(batch, {
      delimiter: decimalComma ? ";" : ",",
      newline: LINE_END,
      escapeFormulae: NOT_KEPT_AS_TEXT,
      // A spreadsheet set to another separator must not find a cell, or a formula, inside a name.
      quotes: (cell: unknown) => /[;\t]|,\D/.test(String(cell)),
    }) + LINE_END;
  yield BOM;
  let batch: Line[] = [];
  for (const line of lines) {
    if (batch.push(line) < LINES_A_PIECE) continue;
    yield write(batch);
    batch = [];
  }
  if (batch.length > 0) yield write(batch);
}

const KINDS = {
  summary: { subject: "Attendance", lines: summaryLines },
  details: { subject: "Attendance-details", lines: detailLines },
};

/** Made for a double click in a spreadsheet. Headings, roles and statuses are always English. */
export function reportCsv(kind: CsvKind, request: CsvRequest): CsvFile {
  const { subject, lines } = KINDS[kind];
  const { range, role, samples } = request.report;
  return {
    name: exportName(role ? `${subject}-${role}` : subject, range, samples, "csv"),
    pieces: piecesOf(lines(request), request.decimalComma),
  };
}
