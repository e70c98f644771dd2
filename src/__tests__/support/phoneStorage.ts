const READ_LIMIT = 2 * 1024 * 1024;
const INLINE_LENGTH = 1024;

/**
 * AsyncStorage with the faults of both phones. Android cannot read back a value over 2 MB and caps
 * the total. iOS serves a failed write from its cache, and loses a value that is killed while
 * shrinking to 1,024 characters or fewer.
 */
export class PhoneStorage {
  disk = new Map();
  cache = new Map();
  capacity = 512 * 1024 * 1024;
  /** Every key set or removed, in order. */
  writes = [];
  fault = null;

  /** From the nth write on (0 is the next): "full" fails every set, "kill" fails everything. */
  failFrom(nth, kind = "full") {
    this.fault = { from: this.writes.length + nth, kind };
  }

  /** What the next launch finds. */
  restart() {
    const next = new PhoneStorage();
    next.disk = new Map(this.disk);
    return next;
  }

  reset() {
    Object.assign(this, new PhoneStorage());
  }

  faultAt(key) {
    this.writes.push(key);
    return this.fault && this.writes.length > this.fault.from ? this.fault.kind : null;
  }

  async getItem(key) {
    const value = this.cache.get(key) ?? this.disk.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > READ_LIMIT)
      throw new Error("Row too big to fit into CursorWindow");
    return value;
  }

  async setItem(key, value) {
    const fault = this.faultAt(key);
    const shrinks = value.length <= INLINE_LENGTH && this.disk.get(key)?.length > INLINE_LENGTH;
    if (fault === "kill" && shrinks) this.disk.delete(key);
    this.cache.set(key, value);
    let total = value.length;
    for (const [other, stored] of this.disk) if (other !== key) total += stored.length;
    if (fault || total > this.capacity) throw new Error("database or disk is full");
    this.disk.set(key, value);
  }

  async removeItem(key) {
    if (this.faultAt(key) === "kill") throw new Error("killed");
    this.cache.delete(key);
    this.disk.delete(key);
  }
}

/** The one that stands in for AsyncStorage under the phone presets. */
export const phoneStorage = new PhoneStorage();
