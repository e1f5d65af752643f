import { finished } from "node:stream/promises";

import { LIMITS } from "@tenvotes/contract";
import type { FastifyReply, FastifyRequest } from "fastify";

import { invalidField, RequestError } from "../request-error";

/** The plugin cuts a file short in silence, so the size is counted here instead. */
export const FORM_LIMITS = { fileSize: Infinity, parts: 10, fieldSize: 1024 };
/** Ample for a form's boundaries, headers and other fields. */
const FORM_OVERHEAD = 100 * 1024;

export function refuseIfDeclaredTooLarge({ headers }: FastifyRequest): void {
  if (Number(headers["content-length"]) > LIMITS.pictureBytes + FORM_OVERHEAD) throw new RequestError("too_large");
}

/** The bytes of the form's `file`, as they arrive. */
export async function* fileChunksOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    // The form of a client that left while waiting would never end.
    const part = request.raw.destroyed ? undefined : await request.file();
    if (part?.fieldname !== "file") throw new Error("The form has no file");
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (bytes > LIMITS.pictureBytes) throw new RequestError("too_large");
      yield chunk;
    }
  } catch (error) {
    // Any other failure means that the form is missing or cut short.
    throw error instanceof RequestError ? error : invalidField("file", "required");
  }
}

/** Many clients read no answer until they have sent everything, and lose it if the connection closes before that. */
export async function discardUnread({ raw }: FastifyRequest, reply: FastifyReply): Promise<void> {
  raw.unpipe().resume();
  if (!reply.raw.shouldKeepAlive) await finished(raw).catch(() => {});
}
