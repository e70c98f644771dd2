import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { List } from "@/components/ui/List";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { shiftTitle } from "@/i18n/shiftWording";
import type { Shift } from "@/lib/records/model";
import type { CountedShift } from "@/lib/report/report";
import { present } from "@/store/overlays";

interface Props {
  readonly shifts: readonly CountedShift[];
  readonly onChoose: (shift: Shift) => void;
}

/** More than these would fill the sheet, and are drawn as they scroll into view. */
const FEW = 6;

function UnmarkedSheet({ shifts, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const row = ({ shift, Unmarked: count }: CountedShift): ReactElement => (
    <ActionRow
      key={shift.id}
      title={shiftTitle(t, shift)}
      detail={`${format.day(shift.date, "short")} · ${format.times(shift)}`}
      status={<Pill tone="caution" label={t("report.unmarkedPeople", { count })} />}
      onPress={() => onChoose(shift)}
    />
  );
  const tall = shifts.length > FEW;
  return (
    <Sheet title={t("report.unmarkedTitle")} tall={tall}>
      {tall ? <List items={shifts} keyOf={one => one.shift.id} renderRow={row} /> : shifts.map(row)}
    </Sheet>
  );
}

/** Leads to the roll call of one of them: at once, if there is only one. */
export async function openUnmarked(shifts: readonly CountedShift[]): Promise<void> {
  const shift =
    shifts.length === 1
      ? shifts[0]?.shift
      : await present<Shift>(close => <UnmarkedSheet shifts={shifts} onChoose={close} />);
  if (shift) router.push(`/shift/${shift.id}`);
}
