import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import { MINUTE } from "../time";
import { passThrottle, refuseIfThrottled } from "../writes/throttles";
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

/** Whether the password is the user's. After too many wrong ones it refuses, without hashing. */
export async function tryPassword(context: Context, user: UserRow, password: string): Promise<boolean> {
  await refuseIfThrottled(context, WRONG_PASSWORDS, user.id);
  const stored = user.password_hash;
  return stored !== null && inTurn(() => verify(stored, password.normalize("NFC")));
}

/**
 * Counts a wrong password. It checks the count again, so that of simultaneous guesses in several processes only ten
 * learn their result. The caller must commit before it refuses a wrong one.
 */
export async function recordPasswordTry(write: Write, userId: string, isRight: boolean): Promise<void> {
  const countWrong = await passThrottle(write, WRONG_PASSWORDS, userId);
  if (!isRight) await countWrong();
}
