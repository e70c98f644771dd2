import { createStore, del, get, set } from "idb-keyval";
import type { KeyValueStore } from "./keyValueTypes";

// AsyncStorage's own web build uses localStorage, which holds only about 5 MB.
const store = createStore("warehouse-records", "values");

export const keyValue: KeyValueStore = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: key => del(key, store),
};
