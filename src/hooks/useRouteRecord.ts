import { useLocalSearchParams } from "expo-router";
import type { Collection, RecordOf } from "@/lib/records/model";
import { useRecords } from "./useRecords";

/** The record that the route's `id` names, if there is one. */
export function useRouteRecord<C extends Collection>(collection: C): RecordOf[C] | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRecords(records => records[collection].get(id) as RecordOf[C] | undefined);
}
