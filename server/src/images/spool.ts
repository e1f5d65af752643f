import { randomUUID } from "node:crypto";
import { open, rm } from "node:fs/promises";
import { join } from "node:path";

import { RequestError } from "../request-error";
import { checkRoom } from "./files";
import type { ReadUpload } from "./inspect";

export interface Sender {
  chunks: AsyncIterable<Buffer>;
  /** Ends the connection, which makes `chunks` fail. */
  drop(): void;
}

/** Holds uploads on disk while they arrive and wait, so that a slow one takes no memory and no place from another. */
export class Spool {
  private readonly sizes = new Map<Sender, number>();
  /** From the longest silent. */
  private readonly arriving = new Set<Sender>();
  private bytes = 0;

  constructor(
    private readonly folder: string,
    private readonly capacity: number,
  ) {}

  async hold<Result>(sender: Sender, use: (read: ReadUpload) => Promise<Result>): Promise<Result> {
    const path = join(this.folder, `upload-${randomUUID()}`);
    const file = await open(path, "wx+", 0o600);
    this.sizes.set(sender, 0);
    try {
      // An open file with no name is freed however the process ends.
      await rm(path);
      for await (const chunk of sender.chunks) {
        this.grow(sender, chunk.length);
        await checkRoom(this.folder, chunk.length);
        await file.appendFile(chunk);
      }
      this.arriving.delete(sender);
      const { size } = await file.stat();
      return await use(async () => (await file.read(Buffer.allocUnsafe(size), 0, size, 0)).buffer);
    } finally {
      this.release(sender);
      await file.close();
    }
  }

  /** Makes room by dropping the senders that have been silent for longest. */
  private grow(sender: Sender, bytes: number): void {
    this.arriving.delete(sender);
    for (const silent of this.arriving) {
      if (this.bytes + bytes <= this.capacity) break;
      this.release(silent);
      silent.drop();
    }
    const size = this.sizes.get(sender);
    if (size === undefined || this.bytes + bytes > this.capacity) throw new RequestError("unavailable");
    this.sizes.set(sender, size + bytes);
    this.bytes += bytes;
    this.arriving.add(sender);
  }

  private release(sender: Sender): void {
    this.bytes -= this.sizes.get(sender) ?? 0;
    this.sizes.delete(sender);
    this.arriving.delete(sender);
  }
}
