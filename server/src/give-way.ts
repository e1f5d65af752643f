import { setImmediate } from "node:timers/promises";

/** Milliseconds for which work waits while connections keep arriving. */
export const LONGEST_HOLD = 50;

let connections = 0;

export function noteConnection(): void {
  connections++;
}

/**
 * Lets other calls in between two steps of long work. Node accepts one connection a pass of the event loop, so after a
 * single pass a newcomer would still wait one step for each connection that a flood has put ahead of it.
 */
export async function giveWay(): Promise<void> {
  const deadline = performance.now() + LONGEST_HOLD;
  let seen: number;
  do {
    seen = connections;
    await setImmediate();
  } while (connections !== seen && performance.now() < deadline);
}
