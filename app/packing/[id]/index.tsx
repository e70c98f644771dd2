import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PackingDetail } from "@/components/operations/packing/PackingDetail";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";

export default function PackingPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useRecords(records => records.packingOrders.get(id));
  return order ? <PackingDetail key={id} order={order} /> : <MissingPage />;
}
