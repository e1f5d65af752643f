import { setTimeout as sleep } from "node:timers/promises";

import fc from "fast-check";
import { expect, test } from "vitest";

import { expectKept, startLoad } from "../testing/load";
import { startServer } from "../testing/program";
import { expectSoundStorage } from "../testing/soundness";
import { lastingStorage } from "../testing/storage";

const seed = Number(process.env.CRASH_SEED ?? 1);
const kills = Number(process.env.CRASH_KILLS ?? 4);
const moment = fc.noBias(fc.record({ writes: fc.integer({ min: 5, max: 70 }), delay: fc.nat(15) }));

test(`every acknowledged write outlives ${kills} kills (seed ${seed})`, { timeout: kills * 45_000 }, async () => {
  const env = await lastingStorage();
  const receipts = [];
  for (const { writes, delay } of fc.sample(moment, { seed, numRuns: kills })) {
    const server = await startServer(env);
    const load = startLoad(server);
    await load.reached(writes);
    await sleep(delay);
    await server.stop("SIGKILL");
    await load.stop();
    expect(load.receipts.length).toBeGreaterThanOrEqual(writes);
    receipts.push(...load.receipts);
  }
  await expectKept(await startServer(env), receipts);
  await expectSoundStorage(env);
});
