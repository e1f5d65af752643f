import type { Context } from "../context";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { giveWay } from "../give-way";
import { rateLimited } from "../request-error";
import { digest } from "../secrets";
import { SECOND } from "../time";
import type { Write } from "./transaction";

/** At most `limit` events in any `window` milliseconds. */
export interface Rate {
  limit: number;
  window: number;
}

export interface Throttle extends Rate {
  name: string;
}

/** How far ahead of this process's clock another's may be. */
const CLOCK_SKEW = 5 * SECOND;

/** Drops, in place, the times that have aged out or are yet to come, and refuses if those left fill the rate. */
export function refuseIfFull(times: number[], { limit, window }: Rate, now: number): void {
  while (times[0] !== undefined && times[0] + window <= now) times.shift();
  while ((times.at(-1) ?? now) > now + CLOCK_SKEW) times.pop();
  const blocking = times.at(-limit);
  if (blocking !== undefined) throw rateLimited(blocking + window, now);
}

// The upsert changes nothing, but locks the row even when it is new.
const lockThrottle = prepared((db, param: Params<{ key: string }>) =>
  db
    .insertInto("throttles")
    .values({ key: param("key"), times: "[]", expires_at: 0 })
    .onConflict((conflict) => conflict.column("key").doUpdateSet((eb) => ({ times: eb.ref("throttles.times") })))
    .returning("times"),
);

const saveThrottle = prepared((db, param: Params<{ key: string; times: string; expiresAt: number }>) =>
  db
    .updateTable("throttles")
    .set({ times: param("times"), expires_at: param("expiresAt") })
    .where("key", "=", param("key")),
);

const selectThrottle = prepared((db, param: Params<{ key: string }>) =>
  db.selectFrom("throttles").select("times").where("key", "=", param("key")),
);

/** Hashed, because the subject may be a mail address. */
function keyOf({ name }: Throttle, subject: string): string {
  return digest(`${name} ${subject}`);
}

function timesOf(row: { times: string } | undefined): number[] {
  return JSON.parse(row?.times ?? "[]") as number[];
}

/** A look ahead of costly work, which counts nothing and needs no transaction. */
export async function refuseIfThrottled({ db, clock }: Context, throttle: Throttle, subject: string): Promise<void> {
  refuseIfFull(timesOf(await selectThrottle.first(db, { key: keyOf(throttle, subject) })), throttle, clock.now());
}

/** Refuses if the subject has used up the throttle. Otherwise gives the function that counts one more event. */
export async function passThrottle(
  { db, now }: Write,
  throttle: Throttle,
  subject: string,
): Promise<() => Promise<void>> {
  const key = keyOf(throttle, subject);
  const times = timesOf(await lockThrottle.first(db, { key }));
  refuseIfFull(times, throttle, now);
  return async () => {
    await saveThrottle.run(db, { key, times: JSON.stringify([...times, now]), expiresAt: now + throttle.window });
  };
}

/** Counts events that lie in the future as happening now. A row ends one window after its last event. */
export async function pullBackThrottles(db: Db, now: number): Promise<void> {
  for (const row of await db.selectFrom("throttles").selectAll().where("expires_at", ">", now).execute()) {
    const times = timesOf(row);
    const lead = Math.max(...times) - now;
    if (lead <= 0) continue;
    const pulledBack = JSON.stringify(times.map((time) => Math.min(time, now)));
    await saveThrottle.run(db, { key: row.key, times: pulledBack, expiresAt: row.expires_at - lead });
    await giveWay();
  }
}
