import { type Collection, COLLECTIONS, type Dataset, perCollection, type RecordOf } from "./model";
import { createTable, type Table } from "./table";

export type Records = { readonly [C in Collection]: Table<RecordOf[C]> };

export function createRecords(data: Dataset): Records {
  return perCollection(name => createTable<RecordOf[Collection]>(data[name])) as unknown as Records;
}

export function toDataset(records: Records): Dataset {
  return perCollection(name => records[name].all()) as Dataset;
}

export function isBlank(records: Records): boolean {
  return COLLECTIONS.every(name => records[name].size === 0);
}
