import { useFormat } from "@/hooks/useSettings";
import { groupMarkOf } from "@/lib/operations/quantity";

export function useGroupMark(): string {
  return groupMarkOf(useFormat().number(1_000_000));
}
