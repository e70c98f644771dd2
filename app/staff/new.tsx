import type { ReactElement } from "react";
import { StaffForm } from "@/components/staff/StaffForm";

export default function NewStaff(): ReactElement {
  return <StaffForm />;
}
