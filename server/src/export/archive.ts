import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";

import { makeZip } from "client-zip";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { giveWay } from "../give-way";
import { articleFiles, type ZipEntry } from "./article-files";
import { personalFiles } from "./personal-files";

const PACKET_BYTES = 32 * 1024;

/** The zip comes in tiny pieces, thousands at its end. Sent one by one with no pause, they would hold up the server. */
async function* inPackets(pieces: AsyncIterable<Uint8Array>): AsyncGenerator<Buffer> {
  const packet: Uint8Array[] = [];
  let bytes = 0;
  for await (const piece of pieces) {
    packet.push(piece);
    bytes += piece.length;
    if (bytes < PACKET_BYTES) continue;
    yield Buffer.concat(packet.splice(0));
    bytes = 0;
    await giveWay();
  }
  yield Buffer.concat(packet);
}

/** The zip of all that a person has here. It is made only as fast as it is read. */
export function streamArchive(context: Context, user: UserRow): Readable {
  const closed = new AbortController();
  async function* entries(): AsyncGenerator<ZipEntry> {
    yield* personalFiles(context, user);
    yield* articleFiles(context, user.id, closed.signal);
  }
  const packets = inPackets(makeZip(entries()) as ReadableStream);
  return Readable.from(packets, { objectMode: false }).on("close", () => closed.abort());
}
