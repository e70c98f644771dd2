import { Platform } from "react-native";

/** expo-file-system in memory. As on a phone, a write to a full disk leaves half a file. */
export const disk = {
  files: new Map(),
  folders: new Set(),
  full: false,
  reset() {
    disk.files.clear();
    disk.folders = new Set(["file:///documents", "file:///cache"]);
    disk.full = false;
  },
  /** The names of the files under a folder, such as "documents/photos" or "cache". */
  namesIn(folder) {
    const prefix = `file:///${folder}/`;
    return [...disk.files.keys()]
      .filter(uri => uri.startsWith(prefix))
      .map(uri => uri.slice(prefix.length));
  },
};
disk.reset();

const parentOf = uri => uri.slice(0, uri.lastIndexOf("/"));

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => (part.uri ?? part).replace(/\/$/, "")).join("/");
  }
  get name() {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error("Folder already exists");
    disk.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error("No such folder");
    const inside = uris => [...uris].filter(uri => parentOf(uri) === this.uri);
    return [
      ...inside(disk.folders).map(uri => new Directory(uri)),
      ...inside(disk.files.keys()).map(uri => new File(uri)),
    ];
  }
  delete() {
    for (const entry of this.list()) entry.delete();
    disk.folders.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error("File already exists");
    this.write("");
  }
  /** Android does not notice a short write of bytes, unless it goes through a handle. */
  write(content, { append, checked = Platform.OS === "ios" || !content.buffer } = {}) {
    if (!disk.folders.has(parentOf(this.uri))) throw new Error("No such folder");
    const bytes = Buffer.from(content);
    const written = disk.full ? bytes.subarray(0, bytes.length >> 1) : bytes;
    disk.files.set(
      this.uri,
      append && this.exists ? Buffer.concat([this.bytesSync(), written]) : written
    );
    if (checked && disk.full && bytes.length > 0) throw new Error("No space left on device");
  }
  bytesSync() {
    if (!this.exists) throw new Error("No such file");
    return new Uint8Array(disk.files.get(this.uri));
  }
  async bytes() {
    return this.bytesSync();
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error("No such file");
  }
  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error("File already exists");
    new File(target).write("");
    disk.files.set(target.uri, Buffer.from(this.bytesSync()));
    this.delete();
    this.uri = target.uri;
  }
  open() {
    const file = new File(this);
    return {
      offset: 0,
      size: file.size,
      readBytes(length) {
        const bytes = file.bytesSync().slice(this.offset, this.offset + length);
        this.offset += bytes.length;
        return bytes;
      },
      writeBytes: bytes => file.write(bytes, { append: true, checked: true }),
      close() {},
    };
  }
}

export const FileMode = {
  ReadWrite: "rw",
  ReadOnly: "r",
  WriteOnly: "w",
  Append: "wa",
  Truncate: "wt",
};
export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
};
