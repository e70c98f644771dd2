import { createStore, del, get, keys, set } from "idb-keyval";

const store = createStore("warehouse-photos", "photos");
const addresses = new Map<string, string | Promise<string | null>>();

export function writePhoto(name: string, jpeg: Uint8Array): Promise<void> {
  addresses.delete(name);
  // A view would be stored with the whole buffer behind it.
  return set(name, jpeg.slice(), store);
}

export async function readPhoto(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get<Uint8Array<ArrayBuffer>>(name, store)) ?? null;
}

export function listPhotos(): Promise<string[]> {
  return keys<string>(store);
}

export async function deletePhoto(name: string): Promise<void> {
  await del(name, store);
  const address = await addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

async function loadAddress(name: string): Promise<string | null> {
  const jpeg = await readPhoto(name).catch(() => null);
  if (!jpeg) return null;
  const address = URL.createObjectURL(new Blob([jpeg], { type: "image/jpeg" }));
  addresses.set(name, address);
  return address;
}

export function photoAddress(name: string): string | Promise<string | null> {
  const address = addresses.get(name) ?? loadAddress(name);
  addresses.set(name, address);
  return address;
}
