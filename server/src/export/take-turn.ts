import pLimit from "p-limit";

import { giveWay } from "../give-way";

const oneAtATime = pLimit(1);

/** For parsing a whole article. However many exports are running, other calls are answered between any two parses. */
export function takeTurn<Result>(work: () => Result): Promise<Result> {
  return oneAtATime(() => giveWay().then(work));
}
