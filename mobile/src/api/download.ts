import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { fetch } from "expo/fetch";

import { http } from "./http";

/** A GET whose answer is never in memory whole, which a phone's XMLHttpRequest cannot do. It fails as any call does. */
export async function download(url: string, signal: AbortSignal, onChunk: (chunk: Uint8Array) => void): Promise<void> {
  let saveError: unknown;

  async function adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const answer = await fetch(http.getUri(config), { headers: config.headers.toJSON(true) as HeadersInit, signal });
    const response = { status: answer.status, statusText: "", headers: {}, config };
    if (!answer.ok || !answer.body) {
      throw new AxiosError("Refused", undefined, config, null, { ...response, data: await answer.text() });
    }
    const reader = answer.body.getReader();
    for (let step = await reader.read(); !step.done; step = await reader.read()) {
      try {
        onChunk(step.value);
      } catch (error) {
        saveError = error;
        await reader.cancel();
      }
    }
    return { ...response, data: null };
  }

  await http.get(url, { adapter, signal });
  // Thrown in the adapter, a full disk would be reported as a lost connection.
  if (saveError) throw saveError;
}
