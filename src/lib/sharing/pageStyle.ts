import { GRID, type TypeSize } from "./pages";
import { PAPER, PAPER_ON_SCREEN } from "./paper";

const WIDTH = GRID.shiftColumn + 7 * GRID.dayColumn;

/** Black on white, with nothing hidden or cut: text that does not fit takes more room instead. */
export function pageStyle({ font, line }: TypeSize): string {
  return `
@page { size: A4 landscape; margin: ${PAPER.margin}pt; }
* { box-sizing: border-box; margin: 0; }
html { color: #000; font: ${font}px/${line}px Helvetica, Roboto, Arial, sans-serif;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
section { width: ${WIDTH}px; }
section + section { page-break-before: always; }
header { padding-bottom: 4px; font-size: 11px; line-height: 16px; }
header div { display: flex; justify-content: space-between; align-items: baseline; }
h1 { font-size: 19px; line-height: 24px; }
header span + span { margin-left: 14px; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: ${GRID.padding}px; border: 1px solid #000; text-align: left; vertical-align: top;
  overflow-wrap: break-word; }
thead th, thead td { font-size: 12px; line-height: 16px; text-align: center; background: #e4e4e4; }
thead td { width: ${GRID.shiftColumn}px; }
th p { font-weight: normal; }
.off { background: #f4f4f4; }
.note { font-style: italic; }
.empty { padding: 80px 0; font-size: 20px; text-align: center; }
.marked { padding-left: ${GRID.mark}em; }
.marked b { float: left; margin-left: -${GRID.mark}em; }
.Scheduled b { font-weight: normal; }
.Absent { background: #dcdcdc; }
.plain { padding-left: ${GRID.mark}em; text-indent: -${GRID.mark}em; }
@media screen {
  section { width: ${PAPER_ON_SCREEN.width}px; min-height: ${PAPER_ON_SCREEN.height}px;
    padding: ${(PAPER_ON_SCREEN.width - WIDTH) / 2}px; background: #fff; }
  section + section { margin-top: ${PAPER_ON_SCREEN.gap}px; }
}`;
}
