import type { RouteHandlerCallbackOptions } from "workbox-core";
import { matchPrecache } from "workbox-precaching";
import { NetworkOnly } from "workbox-strategies";

/** The app with no content in it, which can draw any screen. */
const SHELL = "/index.html";
const NETWORK_WAIT_MS = 4000;

const network = new NetworkOnly();

/** The server's page, a 404 included. The stored shell stands in when that is late, or the server or its proxy fails. */
export async function openScreen(navigation: RouteHandlerCallbackOptions): Promise<Response> {
  const page = network.handle(navigation);
  const timeout = new Promise<undefined>((resolve) => setTimeout(resolve, NETWORK_WAIT_MS));
  const answer = await Promise.race([page, timeout]).catch(() => undefined);
  if (answer && answer.status < 500) return answer;
  // If the cache has been emptied, a late page is better than none.
  return (await matchPrecache(SHELL)) ?? page;
}
