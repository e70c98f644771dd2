import type { ReactElement } from "react";
import { StaffForm } from "@/components/staff/StaffForm";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRouteRecord } from "@/hooks/useRouteRecord";

export default function EditStaff(): ReactElement {
  const person = useRouteRecord("staff");
  return person ? <StaffForm person={person} /> : <MissingPage />;
}
