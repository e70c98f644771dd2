import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { discardTemporary } from "./temporaryFiles";

const LONGEST_EDGE = 800;
const JPEG_QUALITY = 0.7;

export type PhotoSource = "camera" | "gallery";

/** Held in memory until its form is saved, so that a discarded form leaves no file. */
export interface PickedPhoto {
  readonly base64: string;
}

async function shrink({ assets }: ImagePickerResult): Promise<PickedPhoto | null> {
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  try {
    // Measured after decoding: the picker may report the size before rotation, or none.
    const whole = await ImageManipulator.manipulate(uri).renderAsync();
    // One dimension only: two would stretch, and a small photo is never enlarged.
    const edge = whole.width >= whole.height ? { width: LONGEST_EDGE } : { height: LONGEST_EDGE };
    const fits = Math.max(whole.width, whole.height) <= LONGEST_EDGE;
    const image = fits
      ? whole
      : await ImageManipulator.manipulate(whole).resize(edge).renderAsync();
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    await discardTemporary(saved.uri);
    return saved.base64 ? { base64: saved.base64 } : null;
  } finally {
    await discardTemporary(uri);
  }
}

/** Null if cancelled. The gallery is the system's own picker, which needs no permission. */
export async function choosePicture(source: PhotoSource): Promise<PickedPhoto | "denied" | null> {
  if (source === "gallery") return shrink(await launchImageLibraryAsync({ mediaTypes: "images" }));
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  try {
    return await shrink(await launchCameraAsync({ mediaTypes: "images" }));
  } catch (error) {
    // Below Android 10 the camera also asks for storage, as it opens.
    if ((error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
    throw error;
  }
}

/** The photo that was being taken when Android destroyed the app behind the camera. */
export async function interruptedPhoto(): Promise<PickedPhoto | null> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? shrink(result) : null;
}

export function photoBytes({ base64 }: PickedPhoto): Uint8Array {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}
