import { deletePhoto, listPhotos } from "@/device/photoStore";
import { recordsStore } from "./records";

/** Deletes the photos that nobody has and that undo could not bring back. Call it in turn. */
export async function sweepPhotos(): Promise<void> {
  const { status, records, undoable } = recordsStore.getState();
  if (status !== "ready") return;
  const people = [...records.staff.all(), ...(undoable?.inverse.put?.staff ?? [])];
  const wanted = new Set(people.map(person => person.photoFile));
  try {
    for (const name of await listPhotos()) if (!wanted.has(name)) await deletePhoto(name);
  } catch {
    // What is left costs only space, and the next sweep takes it.
  }
}
