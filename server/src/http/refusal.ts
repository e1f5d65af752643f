import type { ErrorAnswer, ErrorCode, FieldProblem } from "@tenvotes/contract";

import { secondsUntil } from "../time";

export interface RefusalDetails extends Pick<ErrorAnswer, "bannedUntil" | "retryAfterSeconds" | "existingId"> {
  fields?: Record<string, FieldProblem>;
}

/** An expected "no". Thrown inside a transaction it rolls everything back, so a refused action costs nothing. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export function invalidField(field: string, problem: FieldProblem): Refusal {
  return new Refusal("invalid", { fields: { [field]: problem } });
}

export function tooSoon(allowedAt: number, now: number): Refusal {
  return new Refusal("rate_limited", { retryAfterSeconds: Math.max(1, secondsUntil(allowedAt, now)) });
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal("not_found");
  return row;
}
