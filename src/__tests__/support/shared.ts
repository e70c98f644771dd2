import { shareAsync } from "expo-sharing";
import { disk } from "./phoneFiles";

/** The file that last reached the share sheet. */
export function lastShared() {
  const [uri, options] = shareAsync.mock.lastCall;
  return { name: uri.split("/").at(-1), text: disk.files.get(uri).toString(), ...options };
}
