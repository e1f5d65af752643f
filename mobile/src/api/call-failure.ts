import { errorAnswerSchema, type ErrorAnswer, type ErrorCode } from "@tenvotes/contract";
import type { AxiosError } from "axios";

import { i18n } from "@/i18n";
import { dateAndClockText } from "@/i18n/time";

type Details = Omit<ErrorAnswer, "code" | "message">;

/** The one shape in which a call fails. `status` is 0 when our server gave no answer. */
export class CallFailure extends Error {
  constructor(
    readonly code: ErrorCode | "offline" | "timeout",
    message: string,
    readonly status = 0,
    readonly details: Details = {},
  ) {
    super(message);
  }

  /** The write may have been carried out, so a retry must repeat its idempotency key. */
  get outcomeUnknown(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function toCallFailure({ response, code }: AxiosError): CallFailure {
  const answer = errorAnswerSchema.safeParse(response?.data);
  if (response && answer.success) {
    return new CallFailure(answer.data.code, answer.data.message, response.status, answer.data);
  }
  // What is left did not come from our server: a proxy's page, or nothing at all.
  if (response?.status === 413) return new CallFailure("too_large", i18n.t("common.tooLarge"), 413);
  const silence = code === "ETIMEDOUT" ? "timeout" : "offline";
  const reason = response?.status ? "unavailable" : silence;
  return new CallFailure(reason, i18n.t(`common.${reason}`));
}

export function failedWith(error: unknown, ...codes: CallFailure["code"][]): error is CallFailure {
  return error instanceof CallFailure && codes.includes(error.code);
}

export function blockedText(bannedUntil: string): string {
  return i18n.t("common.blockedUntil", { time: dateAndClockText(bannedUntil) });
}

/** A sentence for people about anything that was thrown. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof CallFailure)) return i18n.t("common.unexpected");
  if (error.details.bannedUntil) return blockedText(error.details.bannedUntil);
  return Object.values(error.details.fields ?? {})[0] ?? error.message;
}
