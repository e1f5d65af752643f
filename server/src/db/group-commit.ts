import { CompiledQuery } from "kysely";

import { giveWay } from "../give-way";
import type { Atomically } from "./engine";
import { keptPrepared } from "./prepared";
import type { Db } from "./tables";

/** Reads wait while a group is open, so a long queue is taken in parts. */
const LARGEST_GROUP = { actions: 64, milliseconds: 20 };

const SAVE = keptPrepared(CompiledQuery.raw("savepoint action"));
const UNDO = keptPrepared(CompiledQuery.raw("rollback to action"));
const RELEASE = keptPrepared(CompiledQuery.raw("release action"));

interface Action {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Gives the function that tells the action's caller how it ended. */
async function perform(db: Db, { work, resolve, reject }: Action): Promise<() => void> {
  await db.executeQuery(SAVE);
  let tell: () => void;
  try {
    const result = await work(db);
    tell = () => resolve(result);
  } catch (error) {
    // After a fault like a full disk SQLite has undone the whole transaction, and the group fails with that fault.
    await db.executeQuery(UNDO).catch(() => Promise.reject(error));
    tell = () => reject(error);
  }
  await db.executeQuery(RELEASE);
  return tell;
}

/**
 * Actions that arrive together share one SQLite transaction, and so one wait for the disk. Each can fail alone, and
 * no caller hears of the outcome, and no reader sees it, until it is durable.
 */
export function groupCommits(database: Db): Atomically {
  const waiting: Action[] = [];

  async function commitGroup(): Promise<void> {
    const group = waiting.slice(0, LARGEST_GROUP.actions);
    const end = performance.now() + LARGEST_GROUP.milliseconds;
    try {
      const outcomes: (() => void)[] = [];
      await database.transaction().execute(async (db) => {
        for (const action of group) {
          outcomes.push(await perform(db, action));
          if (performance.now() > end) group.length = outcomes.length;
        }
      });
      for (const tell of outcomes) tell();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    waiting.splice(0, group.length);
    if (waiting.length > 0) void giveWay().then(commitGroup);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      // After the event loop has read every request that is already here.
      if (waiting.push({ work, resolve, reject }) === 1) void giveWay().then(commitGroup);
    });
}
