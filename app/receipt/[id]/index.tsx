import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReceiptDetail } from "@/components/operations/receiving/ReceiptDetail";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";

export default function ReceiptPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const receipt = useRecords(records => records.receipts.get(id));
  return receipt ? <ReceiptDetail key={id} receipt={receipt} /> : <MissingPage />;
}
