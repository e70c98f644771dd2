import type { Staff } from "@/lib/records/model";
import portraits from "./portraits.json";

/**
 * Gives four people in every six a portrait, until each has been used once. They are handed out in
 * pairs because the portraits, like the names, alternate between women and men.
 */
export function withPortraits(crew: readonly Staff[]): {
  staff: Staff[];
  photos: Map<string, Uint8Array>;
} {
  const photos = new Map<string, Uint8Array>();
  const staff = crew.map((person, index) => {
    const portrait = index % 6 < 4 && portraits[photos.size];
    if (!portrait) return person;
    const photoFile = `${person.id}.jpg`;
    const text = atob(portrait);
    photos.set(
      photoFile,
      new Uint8Array(text.length).map((_, place) => text.charCodeAt(place))
    );
    return { ...person, photoFile };
  });
  return { staff, photos };
}
