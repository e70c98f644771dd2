import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CheckForm } from "@/components/operations/inventory/CheckForm";
import { checkPage } from "@/components/operations/pages";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";

export default function EditCheckPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const check = useRecords(records => records.checks.get(id));
  if (check?.status === "Closed") return <Redirect href={checkPage(id)} />;
  return check ? <CheckForm key={id} check={check} /> : <MissingPage />;
}
