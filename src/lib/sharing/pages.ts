import { lineCount } from "./lineCount";
import type { Entry, WeekRow } from "./weekTable";

/** In CSS pixels. The width is fixed, so that each phone scales the same layout to its paper. */
export const GRID = {
  shiftColumn: 109,
  dayColumn: 133,
  padding: 3,
  /** What a page has left for rows, below its title and the days. */
  room: 628,
  /** The room for a status mark, or else the indent of a name's second line, in ems. */
  mark: 1.15,
} as const;

export interface TypeSize {
  readonly font: number;
  readonly line: number;
}

const TYPE_SIZES: readonly TypeSize[] = [
  { font: 13, line: 18 },
  { font: 11.5, line: 15 },
  { font: 10, line: 12.5 },
];
const BOLD = 1.1;
/** A cell's padding on both sides, and its border. */
const FRAME = 2 * GRID.padding + 2;

export interface RowPart extends WeekRow {
  /** The row began on an earlier page. */
  readonly continued: boolean;
}

export interface Layout {
  readonly size: TypeSize;
  readonly pages: readonly (readonly RowPart[])[];
}

function breakPages(rows: readonly WeekRow[], size: TypeSize): Layout {
  const nameEms = (GRID.dayColumn - FRAME) / size.font - GRID.mark;
  const labelEms = (GRID.shiftColumn - FRAME) / size.font / BOLD;
  const counted = new Map<string, number>();
  const linesOf = ({ name }: Entry): number => {
    const count = counted.get(name) ?? lineCount(name, nameEms);
    counted.set(name, count);
    return count;
  };
  const heightOf = ({ label, times, cells, continued }: RowPart): number => {
    const heading = lineCount(label, labelEms) + lineCount(times, labelEms) + Number(continued);
    const names = cells.map(cell => (cell ?? []).reduce((sum, one) => sum + linesOf(one), 0));
    return Math.max(heading, ...names) * size.line + FRAME;
  };
  const fitting = (cell: readonly Entry[], room: number): number => {
    let height = FRAME;
    const over = cell.findIndex(entry => (height += linesOf(entry) * size.line) > room);
    return over === -1 ? cell.length : Math.max(over, 1);
  };

  const pages: RowPart[][] = [];
  let page: RowPart[] = [];
  let room: number = GRID.room;
  const turnPage = (): void => {
    pages.push(page);
    page = [];
    room = GRID.room;
  };
  for (const row of rows) {
    let rest: RowPart = { ...row, continued: false };
    // A row is split only when no page could hold it, and not into a sliver.
    const splits = heightOf(rest) > GRID.room && room > GRID.room / 3;
    if (heightOf(rest) > room && !splits) turnPage();
    while (heightOf(rest) > room) {
      const cuts = rest.cells.map(cell => (cell ? fitting(cell, room) : 0));
      page.push({
        ...rest,
        cells: rest.cells.map((cell, day) => cell?.slice(0, cuts[day]) ?? null),
      });
      const cells = rest.cells.map((cell, day) => cell?.slice(cuts[day]));
      rest = { ...rest, continued: true, cells: cells.map(cell => (cell?.length ? cell : null)) };
      turnPage();
    }
    page.push(rest);
    room -= heightOf(rest);
  }
  turnPage();
  return { size, pages };
}

/**
 * Breaks pages here because iOS does not repeat a table's headings. Takes the largest type that
 * needs no more pages than the smallest.
 */
export function layOut(rows: readonly WeekRow[]): Layout {
  return TYPE_SIZES.map(size => breakPages(rows, size)).reduce((best, next) =>
    next.pages.length < best.pages.length ? next : best
  );
}
