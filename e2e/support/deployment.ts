import { once } from "node:events";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createServer, type RequestListener } from "node:http";
import path from "node:path";

import { writeServiceWorker } from "../../scripts/service-worker";
import { startStandIn } from "../../server/src/stand-in";
import { withMembers } from "../../server/src/testing/members";

const BUILD = path.resolve("dist/web");

/** A copy of the build in which every script has another name, and sets `window.release` to "next". */
async function makeNextRelease(folder: string) {
  const rename = (text: string) => text.replace(/(-[0-9a-f]{32})\.js/g, "$1-next.js");
  await cp(BUILD, folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  for (const name of await readdir(folder, { recursive: true })) {
    if (!/\.(js|html)$/.test(name)) continue;
    const file = path.join(folder, name);
    const text = rename(await readFile(file, "utf8"));
    await rm(file);
    await writeFile(rename(file), name.endsWith(".js") ? `${text}\n;window.release="next"` : text);
  }
  await writeServiceWorker(folder);
}

/** A community whose server can be stopped, broken and upgraded, at one address and with its data kept. */
export async function deploy(scratch: string) {
  const env = { DATA_DIR: path.join(scratch, "data") };
  const first = await startStandIn({ webRoot: BUILD, env });
  const origin = await first.listen();
  const port = Number(new URL(origin).port);
  let running: { close(): unknown } | undefined = first;

  async function stop() {
    await running?.close();
    running = undefined;
  }

  return {
    ...withMembers(first),
    origin,
    stop,
    /** Leaves only a proxy, which treats every request in this way. */
    async replaceWith(answer: RequestListener) {
      await stop();
      const proxy = createServer(answer).listen(port, "127.0.0.1");
      await once(proxy, "listening");
      running = { close: () => proxy.close().closeAllConnections() };
    },
    async upgrade() {
      const webRoot = path.join(scratch, "next");
      await makeNextRelease(webRoot);
      await stop();
      const next = await startStandIn({ webRoot, env });
      await next.listen(port);
      running = next;
    },
  };
}
