import { ERROR_STATUS } from "@tenvotes/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { isOutage } from "../db/outage";
import { RequestError } from "../request-error";
import { errorAnswerOf } from "./error-messages";
import { languageOf } from "./language";

function toRequestError(error: FastifyError, request: FastifyRequest): RequestError {
  if (error instanceof RequestError) return error;
  if (error.statusCode === ERROR_STATUS.too_large) return new RequestError("too_large");
  if (error.statusCode && error.statusCode < 500) return new RequestError("invalid");
  request.log.error({ err: error, req: request }, "A call failed");
  return new RequestError(isOutage(error) ? "unavailable" : "internal");
}

export function sendError(error: RequestError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { retryAfterSeconds } = error.details;
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  return reply.code(ERROR_STATUS[error.code]).send(errorAnswerOf(error, languageOf(request)));
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendError(toRequestError(error, request), request, reply);
}

export function answerNotFound(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendError(new RequestError("not_found"), request, reply);
}
