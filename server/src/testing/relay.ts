import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

import { onTestFinished } from "vitest";

/** A way to a database that can be cut and restored, which looks like a restart to its clients alone. */
export async function startRelay(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const relay = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.add(socket.setNoDelay().on("error", () => socket.destroy()));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const ownPort = (relay.address() as AddressInfo).port;

  function down() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(down);
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${ownPort}` }).href,
    down,
    up: () => once(relay.listen(ownPort, "127.0.0.1"), "listening"),
  };
}
