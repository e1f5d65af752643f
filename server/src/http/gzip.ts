import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyRequest } from "fastify";

/** Compresses on another thread. */
export const gzipAside = promisify(gzip);

export function acceptsGzip({ headers }: FastifyRequest): boolean {
  return Boolean(negotiate(headers["accept-encoding"] ?? "", ["gzip"]));
}
