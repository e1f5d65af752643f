import { gzipSync } from "node:zlib";

import type { FastifyReply, FastifyRequest } from "fastify";

import type { Api } from "./api";
import { etagOf, revalidate } from "./etag";
import { acceptsGzip, gzipAside } from "./gzip";

/** A shorter answer fits one packet anyway. */
const COMPRESSED_FROM = 1024;
/** Handing a shorter one to another thread would cost more than it spares this one. */
const COMPRESSED_ASIDE_FROM = 64 * 1024;
const GZIP = { level: 4 };

/** An answer's bytes, with the forms that have been made of them so far. */
interface Json {
  bytes: Buffer;
  gzipped?: Buffer | Promise<Buffer>;
  etag?: string;
}

const keptJson = new WeakMap<object, Json>();

function jsonOf(answer: object): Json {
  return keptJson.get(answer) ?? { bytes: Buffer.from(JSON.stringify(answer)) };
}

/** Has an answer that will never change serialised, hashed and compressed only once. Gives its size in bytes. */
export function keepJson(answer: object): number {
  const json = jsonOf(answer);
  keptJson.set(answer, json);
  return json.bytes.length;
}

/**
 * The tag is a digest of the very bytes that this caller would get, and is compared only after their access was
 * checked, so a 304 cannot leave one account with another's answer.
 */
function isUnchanged(reply: FastifyReply, json: Json): boolean {
  json.etag ??= etagOf(json.bytes);
  return revalidate(reply, json.etag, "private, no-cache");
}

function bytesFor(request: FastifyRequest, reply: FastifyReply, json: Json): Buffer | Promise<Buffer> | null {
  reply.header("vary", "Authorization, Accept-Encoding");
  if (request.method === "GET" && reply.statusCode === 200 && isUnchanged(reply, json)) {
    reply.code(304).removeHeader("content-type");
    return null;
  }
  if (json.bytes.length < COMPRESSED_FROM || !acceptsGzip(request)) return json.bytes;
  reply.header("content-encoding", "gzip");
  const compress = json.bytes.length < COMPRESSED_ASIDE_FROM ? gzipSync : gzipAside;
  return (json.gzipped ??= compress(json.bytes, GZIP));
}

/** Answers are compressed, and reads revalidate. The routes' response schemas type and describe them, but do not run. */
export function sendJson(api: Api): void {
  api.addHook("preSerialization", (request, reply, answer: object, done) => {
    const bytes = bytesFor(request, reply, jsonOf(answer));
    if (bytes instanceof Promise) bytes.then((ready) => done(null, ready), done);
    else done(null, bytes);
  });
  // Fastify sends bytes as they are, though its types expect text.
  api.setReplySerializer((bytes) => bytes as string);
}
