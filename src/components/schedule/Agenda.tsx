import type { ReactElement, ReactNode } from "react";
import { List } from "@/components/ui/List";
import { useNow } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import type { Shift } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { rosterAround } from "@/lib/schedule/roster";
import { cautionsOn } from "@/lib/schedule/shiftCautions";
import { shiftsIn, shiftsOn } from "@/lib/schedule/shifts";
import { type Day, type DayRange, daysIn } from "@/lib/time/days";
import { phaseOf, type WallMinute } from "@/lib/time/span";
import { DayHeading } from "./DayHeading";
import { ShiftBlock } from "./ShiftBlock";

type Entry =
  | { readonly day: Day; readonly isEmpty: boolean }
  | { readonly shift: Shift; readonly cautions: number };

function entriesIn(records: Records, range: DayRange, now: WallMinute): Entry[] {
  // A caution matters only while the plan can still change.
  const isComing = (shift: Shift): boolean => phaseOf(shift, now) === "coming";
  const roster = shiftsIn(records, range).some(isComing) ? rosterAround(records, range) : null;
  return daysIn(range).flatMap(day => {
    const blocks = shiftsOn(records, day).map(shift => ({
      shift,
      cautions: roster && isComing(shift) ? cautionsOn(records, roster, shift).length : 0,
    }));
    return [{ day, isEmpty: blocks.length === 0 }, ...blocks];
  });
}

interface Props {
  readonly range: DayRange;
  readonly header: ReactNode;
  readonly footer?: ReactNode;
}

/** Each day's heading and shift blocks. */
export function Agenda({ range, header, footer }: Props): ReactElement {
  const entries = entriesIn(useRecords(), range, useNow());
  return (
    <List
      fab
      items={entries}
      getItemType={entry => ("shift" in entry ? "shift" : "day")}
      renderRow={entry =>
        "shift" in entry ? <ShiftBlock {...entry} /> : <DayHeading {...entry} />
      }
      header={header}
      footer={footer}
    />
  );
}
