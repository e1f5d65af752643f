import { ERROR_STATUS } from "@tenvotes/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { isOutage } from "../db/outage";
import { languageOf } from "./language";
import { Refusal } from "./refusal";
import { answerOf } from "./refusal-texts";

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === ERROR_STATUS.too_large) return new Refusal("too_large");
  if (error.statusCode && error.statusCode < 500) return new Refusal("invalid");
  request.log.error({ err: error, req: request }, "A call failed");
  return new Refusal(isOutage(error) ? "unavailable" : "internal");
}

export function sendRefusal(refusal: Refusal, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  return reply.code(ERROR_STATUS[refusal.code]).send(answerOf(refusal, languageOf(request)));
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendRefusal(refusalFor(error, request), request, reply);
}

export function answerNotFound(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendRefusal(new Refusal("not_found"), request, reply);
}
