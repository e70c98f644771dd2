import { useNamer } from "@/hooks/useNamer";
import { useRecords } from "@/hooks/useRecords";

export function usePersonName(staffId: string | null | undefined): string | undefined {
  const nameOf = useNamer();
  const person = useRecords(records => records.staff.get(staffId));
  return person && nameOf(person);
}
