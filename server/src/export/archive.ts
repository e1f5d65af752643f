import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";

import { makeZip } from "client-zip";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { articleFiles, type ZipEntry } from "./article-files";
import { personalFiles } from "./personal-files";

/** The zip of all that a person has here. It is made only as fast as it is read. */
export function streamArchive(context: Context, user: UserRow): Readable {
  const closed = new AbortController();
  async function* entries(): AsyncGenerator<ZipEntry> {
    yield* personalFiles(context, user);
    yield* articleFiles(context, user.id, closed.signal);
  }
  return Readable.fromWeb(makeZip(entries()) as ReadableStream).on("close", () => closed.abort());
}
