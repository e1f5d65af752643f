import { idSchema, LIMITS } from "@tenvotes/contract";
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, RawServerDefault } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { IncomingMessage, ServerResponse } from "node:http";
import * as z from "zod";

export const API_PATH = "/api";

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id: idSchema });

export const retryHeaders = z.looseObject({ "idempotency-key": z.string().max(LIMITS.idempotencyKey).optional() });

export const NO_CONTENT = { 204: z.null().describe("Done") };

export async function noContent(reply: FastifyReply, work: Promise<unknown>): Promise<void> {
  await work;
  await reply.code(204).send();
}
