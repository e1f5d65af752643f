import { act } from "@testing-library/react-native";
import { AxiosError, CanceledError } from "axios";

import { http } from "@/api/http";

import { withMembers } from "../../../server/src/testing/members";

/** The line between the app and the server. */
class Network {
  up = true;
  calls = [];
  held = [];

  /** Keeps back the answers to calls that begin so. `ready` says that the server has given one. */
  holdAnswer(match) {
    let onReady, release;
    const ready = new Promise((resolve) => (onReady = resolve));
    const released = new Promise((resolve) => (release = resolve));
    this.held.push({ match, wait: () => (onReady(), released) });
    async function deliver() {
      release();
      await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
    }
    return { ready, deliver };
  }
}

/** Carries the app's calls to Fastify's `inject`. With `network.up` false, none gets through. */
function adapterOnto(app, network) {
  return async (config) => {
    if (!network.up) throw new AxiosError("Network Error", "ERR_NETWORK", config);
    const url = http.getUri(config).replace("http://stand-in", "");
    const call = `${config.method.toUpperCase()} ${url}`;
    network.calls.push(call);
    const aborted = new Promise((_, reject) =>
      config.signal?.addEventListener("abort", () => reject(new CanceledError())),
    );
    const reply = await Promise.race([
      app.inject({ method: config.method, url, headers: { ...config.headers.toJSON() }, payload: config.data }),
      aborted,
    ]);
    await network.held.find(({ match }) => call.startsWith(match))?.wait();
    const response = { data: reply.body, status: reply.statusCode, statusText: "", headers: reply.headers, config };
    if (response.status >= 400) throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response);
    return response;
  };
}

/** A fresh stand-in that the app's client talks to. Close it after the test. */
export async function openCommunity(options?) {
  const standIn = await globalThis.startStandIn(options);
  const network = new Network();
  http.defaults.adapter = adapterOnto(standIn.app, network);
  return { ...withMembers(standIn), network };
}

export { PASSWORD } from "../../../server/src/testing/members";
