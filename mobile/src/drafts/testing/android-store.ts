const TOTAL_BYTES = 6 * 1024 * 1024;
const READABLE_BYTES = 2 * 1024 * 1024;

/** What outlives a kill of the app: the rows, and the faults that a test has switched on. */
export class AndroidDisk {
  rows = new Map<string, string>();
  capacity = TOTAL_BYTES;
  failing = false;
  /** How long each call takes on the test's fake clock. Calls run one at a time, as on Android. */
  latencyMs = 0;
  writes: { key: string; at: number }[] = [];
  /** Calls made by an earlier run of the app never complete. */
  run = 0;

  private sizes = new Map<string, [string, number]>();

  bytesOf(key: string, value: string) {
    if (this.sizes.get(key)?.[0] !== value) this.sizes.set(key, [value, Buffer.byteLength(key + value)]);
    return this.sizes.get(key)![1];
  }

  get used() {
    return [...this.rows].reduce((sum, [key, value]) => sum + this.bytesOf(key, value), 0);
  }

  keys(prefix: string) {
    return [...this.rows.keys()].filter((key) => key.startsWith(prefix));
  }
}

/** AsyncStorage with Android's limits: 6 MB in all, and a row over 2 MB can be written but not read. */
export function androidStore(disk: AndroidDisk) {
  const run = disk.run;
  let queue: Promise<unknown> = Promise.resolve();

  function call<Result>(work: () => Result): Promise<Result> {
    const answer = queue.then(async () => {
      if (disk.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, disk.latencyMs));
      return run === disk.run ? work() : new Promise<never>(() => {});
    });
    queue = answer.catch(() => {});
    return answer;
  }

  function read(key: string) {
    const value = disk.rows.get(key) ?? null;
    if (value && disk.bytesOf(key, value) > READABLE_BYTES) throw new Error("Row too big to fit into CursorWindow");
    return value;
  }

  function write(key: string, value: string) {
    if (disk.failing) throw new Error("disk I/O error (code 10 SQLITE_IOERR)");
    const old = disk.rows.get(key);
    const growth = Buffer.byteLength(key + value) - (old === undefined ? 0 : disk.bytesOf(key, old));
    if (growth > 0 && disk.used + growth > disk.capacity)
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    disk.rows.set(key, value);
    disk.writes.push({ key, at: Date.now() });
  }

  function remove(keys: readonly string[]) {
    if (disk.failing) throw new Error("disk I/O error (code 10 SQLITE_IOERR)");
    for (const key of keys) disk.rows.delete(key);
  }

  return {
    getItem: (key: string) => call(() => read(key)),
    multiGet: (keys: readonly string[]) => call(() => keys.map((key) => [key, read(key)] as [string, string | null])),
    getAllKeys: () => call(() => [...disk.rows.keys()]),
    setItem: (key: string, value: string) => call(() => write(key, value)),
    removeItem: (key: string) => call(() => remove([key])),
    multiRemove: (keys: readonly string[]) => call(() => remove(keys)),
  };
}
