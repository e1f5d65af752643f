import { prepared, type Params } from "../db/prepared";
import { rateLimited } from "../request-error";
import { digest } from "../secrets";
import type { Write } from "./transaction";

/** At most `limit` events in any `window` milliseconds. */
export interface Rate {
  limit: number;
  window: number;
}

export interface Throttle extends Rate {
  name: string;
}

/** Drops the times that have aged out, in place, and refuses if those left fill the rate. */
export function refuseIfFull(times: number[], { limit, window }: Rate, now: number): void {
  while (times[0] !== undefined && times[0] + window <= now) times.shift();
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

/** Refuses if the subject has used up the throttle. Otherwise gives the function that counts one more event. */
export async function passThrottle(
  { db, now }: Write,
  throttle: Throttle,
  subject: string,
): Promise<() => Promise<void>> {
  // Hashed, because the subject may be a mail address.
  const key = digest(`${throttle.name} ${subject}`);
  const row = await lockThrottle.first(db, { key });
  const times = JSON.parse(row?.times ?? "[]") as number[];
  refuseIfFull(times, throttle, now);
  return async () => {
    await saveThrottle.run(db, { key, times: JSON.stringify([...times, now]), expiresAt: now + throttle.window });
  };
}
