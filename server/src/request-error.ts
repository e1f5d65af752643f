import type { ErrorAnswer, ErrorCode, FieldProblem } from "@tenvotes/contract";

import { secondsUntil } from "./time";

export interface ErrorDetails extends Pick<ErrorAnswer, "bannedUntil" | "retryAfterSeconds" | "existingId"> {
  fields?: Record<string, FieldProblem>;
}

/** An expected "no". Thrown inside a transaction it rolls everything back, so a refused action costs nothing. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export function invalidField(field: string, problem: FieldProblem): RequestError {
  return new RequestError("invalid", { fields: { [field]: problem } });
}

export function rateLimited(allowedAt: number, now: number): RequestError {
  return new RequestError("rate_limited", { retryAfterSeconds: Math.max(1, secondsUntil(allowedAt, now)) });
}

export function orNotFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new RequestError("not_found");
  return row;
}
