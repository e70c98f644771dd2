import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "./keyValueTypes";

export const keyValue: KeyValueStore = AsyncStorage;
