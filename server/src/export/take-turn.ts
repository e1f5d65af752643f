import { setImmediate } from "node:timers/promises";

import pLimit from "p-limit";

const oneAtATime = pLimit(1);

/** For parsing a whole article. However many exports are running, other calls are answered between any two parses. */
export function takeTurn<Result>(work: () => Result): Promise<Result> {
  return oneAtATime(() => setImmediate().then(work));
}
