import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CheckDetail } from "@/components/operations/inventory/CheckDetail";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";

export default function CheckPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const check = useRecords(records => records.checks.get(id));
  return check ? <CheckDetail key={id} check={check} /> : <MissingPage />;
}
