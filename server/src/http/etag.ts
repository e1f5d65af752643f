import { hash } from "node:crypto";

import type { FastifyReply } from "fastify";

export function etagOf(bytes: Buffer): string {
  return `"${hash("sha256", bytes, "base64url").slice(0, 22)}"`;
}

/** Puts the tag on the reply, and tells whether the client holds that version already. */
export function revalidate(reply: FastifyReply, etag: string, cacheControl: string): boolean {
  // Weak, because the plain and the compressed form have the same tag.
  reply.headers({ etag: `W/${etag}`, "cache-control": cacheControl });
  return reply.request.headers["if-none-match"]?.includes(etag) ?? false;
}
