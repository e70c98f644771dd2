import type { ReactElement } from "react";
import { fieldsOf } from "@/components/shift-form/shiftFields";
import { ShiftForm } from "@/components/shift-form/ShiftForm";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";
import { useRouteRecord } from "@/hooks/useRouteRecord";

export default function EditShift(): ReactElement {
  const shift = useRouteRecord("shifts");
  const crew = useRecords(records => records.assignments.by("shiftId", shift?.id ?? ""));
  if (!shift) return <MissingPage />;
  return (
    <ShiftForm
      editing={shift}
      initial={fieldsOf(
        shift,
        crew.map(one => one.staffId)
      )}
    />
  );
}
