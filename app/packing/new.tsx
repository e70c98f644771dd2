import type { ReactElement } from "react";
import { PackingForm } from "@/components/operations/packing/PackingForm";

export default function NewPackingPage(): ReactElement {
  return <PackingForm />;
}
