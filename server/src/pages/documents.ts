import { hash } from "node:crypto";

import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";

import type { Cacheable } from "../http/cache";
import { etagOf, revalidate } from "../http/etag";
import { acceptsGzip, gzipAside } from "../http/gzip";
import { stepsOf, type Step } from "./steps";

const MOST_BYTES = 32 * 1024 * 1024;

/** A page, feed or picture, in two parts: the cheap reading of its data, and the costly drawing from that data alone. */
export interface DocumentSource<Data extends object> {
  type: string;
  read(step: Step): Promise<Cacheable<Data>>;
  draw(data: Data, step: Step): Buffer | Promise<Buffer>;
}

export type SendDocument = <Data extends object>(reply: FastifyReply, source: DocumentSource<Data>) => Promise<unknown>;

interface Drawn {
  bytes: Buffer;
  gzipped: Buffer;
  etag: string;
}

async function compress(bytes: Buffer): Promise<Drawn> {
  const gzipped = await gzipAside(bytes);
  return { bytes, gzipped, etag: etagOf(gzipped) };
}

function bodyFor(reply: FastifyReply, type: string, { bytes, gzipped, etag }: Drawn): Buffer | FastifyReply {
  reply.header("vary", "Accept-Encoding");
  if (revalidate(reply, etag, "no-cache")) return reply.code(304).send();
  reply.header("content-type", type);
  if (type === "image/png" || !acceptsGzip(reply.request)) return bytes;
  reply.header("content-encoding", "gzip");
  return gzipped;
}

/**
 * Data comes through the API's kind of cache, so it is exactly as fresh. Drawn bytes are held under a digest of their
 * data, so they cannot go stale, and a write elsewhere does not have them drawn again.
 */
export function createDocumentSender(): SendDocument {
  const digests = new WeakMap<object, string>();
  const held = new LRUCache<string, Drawn>({
    maxSize: MOST_BYTES,
    sizeCalculation: ({ bytes, gzipped }) => bytes.length + gzipped.length,
  });

  return async (reply, { type, read, draw }) => {
    const { request } = reply;
    const step = stepsOf(request);
    const data = await request.server.cached(request, () => read(step));
    const digest =
      digests.get(data) ??
      (await step(() => hash("sha256", request.routeOptions.url + JSON.stringify(data), "base64")));
    digests.set(data, digest);
    let drawn = held.get(digest);
    if (!drawn) held.set(digest, (drawn = await compress(await draw(data, step))));
    return bodyFor(reply, type, drawn);
  };
}
