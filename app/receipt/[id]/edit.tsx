import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReceiptForm } from "@/components/operations/receiving/ReceiptForm";
import { receiptPage } from "@/components/operations/pages";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";

export default function EditReceiptPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const receipt = useRecords(records => records.receipts.get(id));
  if (receipt?.status === "Completed") return <Redirect href={receiptPage(id)} />;
  return receipt ? <ReceiptForm key={id} receipt={receipt} /> : <MissingPage />;
}
