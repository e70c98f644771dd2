import type { ByteSource } from "@/lib/backup/format";

export interface PickedFile extends ByteSource {
  /** Lets go of the app's copy. The user's own file is never touched. */
  release(): Promise<void>;
}
