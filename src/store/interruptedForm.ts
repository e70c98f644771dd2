import { Platform } from "react-native";
import { keyValue } from "@/device/keyValue";
import { interruptedPhoto, type PickedPhoto } from "@/device/photoPicker";
import type { StaffDraft } from "@/lib/staff/rules";

// Android may destroy the app while its camera is open, so the staff form waits in storage.
const KEY = "formBehindCamera";

export interface InterruptedForm {
  readonly draft: StaffDraft;
  readonly photo: PickedPhoto | null;
}

let recovered: InterruptedForm | undefined;

export async function keepingForm<T>(draft: StaffDraft, pick: () => Promise<T>): Promise<T> {
  if (Platform.OS !== "android") return pick();
  await keyValue.setItem(KEY, JSON.stringify(draft));
  try {
    return await pick();
  } finally {
    await keyValue.removeItem(KEY);
  }
}

/** Resolves to the form that should be opened again, if there is one. */
export async function recoverForm(): Promise<InterruptedForm | undefined> {
  const stored = Platform.OS === "android" ? await keyValue.getItem(KEY) : null;
  if (stored === null) return undefined;
  await keyValue.removeItem(KEY);
  const photo = await interruptedPhoto().catch(() => null);
  return (recovered = { draft: JSON.parse(stored) as StaffDraft, photo });
}

export function takeRecoveredForm(): InterruptedForm | undefined {
  const form = recovered;
  recovered = undefined;
  return form;
}
