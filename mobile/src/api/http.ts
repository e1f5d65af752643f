import { create, isCancel, type AxiosError, type AxiosRequestConfig } from "axios";

import { API_URL } from "@/config/server-address";
import { currentLanguage } from "@/i18n";
import { currentSession } from "@/storage/session-store";
import { observable } from "@/utils/observable";

import { toCallFailure, type CallFailure } from "./call-failure";

const CALL_TIMEOUT_MS = 15_000;

export const http = create({
  baseURL: API_URL,
  timeout: CALL_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** The latest refusal of a call made with the current session. It can tell of a ban, or of the session's end. */
export const sessionRefusal = observable<CallFailure | null>(null);

function bearer(): string | undefined {
  const session = currentSession.get();
  return session ? `Bearer ${session.token}` : undefined;
}

http.interceptors.request.use((request) => {
  request.headers.set("Accept-Language", currentLanguage());
  request.headers.Authorization ??= bearer();
  return request;
});

http.interceptors.response.use(undefined, (error: AxiosError) => {
  const sentAs = error.config?.headers.Authorization;
  const failure = toCallFailure(error);
  if (!isCancel(error) && sentAs && sentAs === bearer()) sessionRefusal.set(failure);
  throw failure;
});

export async function call<Answer = void>(
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE",
  url: string,
  options: AxiosRequestConfig & { idempotencyKey?: string } = {},
): Promise<Answer> {
  const { idempotencyKey, headers, ...rest } = options;
  // Android labels a missing body as a form, so writes without input send an empty object.
  const data: unknown = rest.data ?? (method === "POST" || method === "PUT" ? {} : undefined);
  const response = await http.request<Answer>({
    ...rest,
    method,
    url,
    data,
    headers: { ...headers, "Idempotency-Key": idempotencyKey },
  });
  return response.data;
}

/** Builds a path whose values stay single segments, whatever they hold. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw({ raw: parts }, ...values.map(encodeURIComponent));
}
