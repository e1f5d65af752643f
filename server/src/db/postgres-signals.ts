import { randomUUID } from "node:crypto";

import type pg from "pg";

import { SECOND } from "../time";
import { Signals } from "./signals";

const CHANNEL = "tenvotes";

interface SignalRelay {
  signals: Signals;
  close(): Promise<void>;
}

/** Carries signals between processes with LISTEN and NOTIFY, and listens again after a lost connection. */
export async function relaySignals(config: pg.ClientConfig, pool: pg.Pool): Promise<SignalRelay> {
  const { Client } = await import("pg");
  const ownName = randomUUID();
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  const signals = new Signals((topic) => {
    // The write is committed either way, and whoever waits for it looks again at their time-out.
    pool.query("select pg_notify($1, $2)", [CHANNEL, `${ownName} ${topic}`]).catch(() => {});
  });

  async function listen(): Promise<void> {
    listener = new Client(config);
    listener.on("error", () => {});
    listener.on("notification", ({ payload = "" }) => {
      const [sender, topic = ""] = payload.split(" ");
      if (sender !== ownName) signals.wake(topic);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    listener.once("end", listenAgain);
    // Signals sent while nobody listened are gone.
    signals.wakeAll();
  }

  function listenAgain(): void {
    if (!isClosed) retry = setTimeout(() => listen().catch(listenAgain), SECOND);
  }

  await listen();
  return {
    signals,
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await listener.end();
    },
  };
}
