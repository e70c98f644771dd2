import { getRandomValues } from "expo-crypto";
import { customRandom, urlAlphabet } from "nanoid";
import { ID_LENGTH } from "@/lib/records/model";

// Hermes has no crypto of its own.
const generate = customRandom(urlAlphabet, ID_LENGTH, size =>
  getRandomValues(new Uint8Array(size))
);

export function newId(): string {
  return generate();
}
