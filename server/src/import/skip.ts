import { fieldProblemText } from "@tenvotes/contract";

import { RequestError } from "../request-error";

/** Why one file cannot be taken, in words for the report. The import goes on without it. */
export class Skip extends Error {}

const PICTURE_REFUSALS: Partial<Record<RequestError["code"], string>> = {
  unsupported_image: "it is not a whole JPEG, PNG or WebP picture",
  too_large: "it is past the limits for a picture",
};

/** The reason, if the error concerns only one file. Any other error is thrown on, and ends the import. */
export function skipReason(error: unknown): string {
  if (error instanceof Skip) return error.message;
  if (!(error instanceof RequestError)) throw error;
  const [problem] = Object.values(error.details.fields ?? {});
  const reason = PICTURE_REFUSALS[error.code] ?? (problem && fieldProblemText(problem, "en"));
  if (!reason) throw error;
  return reason;
}
