import { queueForEachKey } from "../writes/queues";

// Hashing has few threads, so each caller first waits in a queue of their own. Their flood then delays only them.

const LONGEST_QUEUE = 500;
/** One more than the hashing threads, which keeps them busy while a call commits. */
const CALLS_PER_NETWORK = 3;

const networkQueue = queueForEachKey(CALLS_PER_NETWORK, LONGEST_QUEUE);

/** Many people may share a network, so a flood of one kind of call leaves them the other kinds. */
export function inNetworkQueue<Result>(
  kind: "sign-up" | "sign-in" | "password",
  network: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return networkQueue(`${kind} ${network}`, work);
}

/** One at a time, so that each try sees the count of wrong passwords that the one before it left. */
export const inAccountQueue = queueForEachKey(1, LONGEST_QUEUE);
