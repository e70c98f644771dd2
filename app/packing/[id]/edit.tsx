import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PackingForm } from "@/components/operations/packing/PackingForm";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";

export default function EditPackingPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useRecords(records => records.packingOrders.get(id));
  return order ? <PackingForm key={id} order={order} /> : <MissingPage />;
}
