import { AxiosError, CanceledError } from "axios";

import { http } from "@/api/http";

import { withMembers } from "../../../server/src/testing/members";

/** Carries the app's calls to Fastify's `inject`. With `network.up` false, none gets through. */
function adapterOnto(app, network) {
  return async (config) => {
    if (!network.up) throw new AxiosError("Network Error", "ERR_NETWORK", config);
    const url = http.getUri(config).replace("http://stand-in", "");
    network.calls.push(`${config.method.toUpperCase()} ${url}`);
    const aborted = new Promise((_, reject) =>
      config.signal?.addEventListener("abort", () => reject(new CanceledError())),
    );
    const reply = await Promise.race([
      app.inject({ method: config.method, url, headers: { ...config.headers.toJSON() }, payload: config.data }),
      aborted,
    ]);
    const response = { data: reply.body, status: reply.statusCode, statusText: "", headers: reply.headers, config };
    if (response.status >= 400) throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response);
    return response;
  };
}

/** A fresh stand-in that the app's client talks to. Close it after the test. */
export async function openCommunity(options?) {
  const standIn = await globalThis.startStandIn(options);
  const network = { up: true, calls: [] };
  http.defaults.adapter = adapterOnto(standIn.app, network);
  return { ...withMembers(standIn), network };
}

export { PASSWORD } from "../../../server/src/testing/members";
