import type { ReactElement } from "react";
import { ReceiptForm } from "@/components/operations/receiving/ReceiptForm";

export default function NewReceiptPage(): ReactElement {
  return <ReceiptForm />;
}
