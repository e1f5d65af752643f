import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

import { RequestError } from "../request-error";
import { MINUTE } from "../time";
import { passThrottle } from "../writes/throttles";
import type { Write } from "../writes/transaction";

// Argon2id is the library's default algorithm.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const WRONG_PASSWORDS = { name: "password", limit: 10, window: 15 * MINUTE };
const LONGEST_QUEUE = 500;

// Two of Node's four worker threads, which leaves one for pictures and one for files.
const hashing = pLimit(2);

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashing.pendingCount >= LONGEST_QUEUE) throw new RequestError("unavailable");
  return hashing(work);
}

// Keyboards differ in how they compose letters like й.
export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password.normalize("NFC"), COST));
}

export async function matchesPassword(passwordHash: string | null, password: string): Promise<boolean> {
  return passwordHash !== null && inTurn(() => verify(passwordHash, password.normalize("NFC")));
}

/**
 * Counts a wrong password, or refuses any try once there were too many. It runs after the comparison, so of any number
 * of simultaneous guesses only ten learn their result. The caller must commit before it refuses a wrong one.
 */
export async function recordPasswordTry(write: Write, userId: string, isRight: boolean): Promise<void> {
  const countWrong = await passThrottle(write, WRONG_PASSWORDS, userId);
  if (!isRight) await countWrong();
}
