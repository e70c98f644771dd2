import type { ReactElement } from "react";
import { CheckForm } from "@/components/operations/inventory/CheckForm";

export default function NewCheckPage(): ReactElement {
  return <CheckForm />;
}
