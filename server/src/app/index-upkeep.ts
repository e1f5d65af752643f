import { setTimeout } from "node:timers/promises";

import { backfillStep } from "../articles/backfill";
import type { Context } from "../context";
import { compactIndex } from "../search-index/compact";
import { REMOVAL_TOPIC } from "../search-index/entries";
import { SECOND } from "../time";

const PAUSE_AFTER_FAULT = 10 * SECOND;
/** A compaction rewrites the whole index, so the next waits this many times as long as it took. */
const REST_AFTER_COMPACTION = 30;

/** Indexes what release 0.1.0 stored, then compacts the index after removals. Gives the function that stops it. */
export function startIndexUpkeep(context: Context, onFault: (error: unknown) => void): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let wake = (): void => {};
  context.signals.listen(REMOVAL_TOPIC, () => wake());

  function sleep(milliseconds: number): Promise<void> {
    return setTimeout(milliseconds, undefined, { signal });
  }

  /** Rests as long as each step took, which leaves half of the time to callers. */
  async function repeat(step: () => Promise<boolean | undefined>): Promise<void> {
    for (let start = performance.now(); !(await step()); start = performance.now()) {
      await sleep(performance.now() - start);
    }
  }

  async function round(): Promise<void> {
    await repeat(() => backfillStep(context));
    const removal = new Promise<void>((resolve) => (wake = resolve));
    const [start, compaction] = [performance.now(), compactIndex(context)];
    await repeat(async () => (await compaction.next()).done);
    await sleep(REST_AFTER_COMPACTION * (performance.now() - start));
    await removal;
  }

  async function run(): Promise<void> {
    while (!signal.aborted) {
      await round().catch(async (error: unknown) => {
        if (!signal.aborted) onFault(error);
        await sleep(PAUSE_AFTER_FAULT).catch(() => {});
      });
    }
  }

  const running = run();
  return () => {
    stopping.abort();
    wake();
    return running;
  };
}
