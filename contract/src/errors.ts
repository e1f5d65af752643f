import * as z from "zod";

export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_link: 401,
  banned: 403,
  forbidden: 403,
  own_content: 403,
  not_found: 404,
  username_taken: 409,
  email_taken: 409,
  edit_conflict: 409,
  already_voted: 409,
  no_votes_left: 409,
  too_large: 413,
  unsupported_image: 415,
  username_required: 422,
  idempotency_mismatch: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorAnswerSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  bannedUntil: z.iso.datetime().optional(),
  retryAfterSeconds: z.int().optional(),
  existingId: z.string().optional(),
});
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
