/** A file that is ready to be shared. */
export interface ExportedFile {
  readonly name: string;
  readonly uri: string;
}

/** Gives a file its content, in as many pieces as it likes. `write` throws when storage is full. */
export type Fill = (write: (bytes: Uint8Array) => void) => void | Promise<void>;
