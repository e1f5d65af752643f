import { sql } from "kysely";

import { prepared, type Params } from "../db/prepared";
import type { Write } from "../writes/transaction";

// Not a column of users: two people who mention each other at once would each wait for the other's locked row.
const raiseVersion = prepared((db, param: Params<{ userId: string }>) =>
  db
    .insertInto("inboxes")
    .values({ user_id: param("userId"), version: 1 })
    .onConflict((conflict) => conflict.column("user_id").doUpdateSet({ version: sql`inboxes.version + 1` })),
);

/** Marks these people's notifications as changed, and wakes their live calls, whose topic is the user's id. */
export async function touchInboxes({ db, announce }: Write, userIds: string[]): Promise<void> {
  // In one order for everyone, so that no two transactions wait for each other.
  for (const userId of [...new Set(userIds)].sort()) {
    await raiseVersion.run(db, { userId });
    announce(userId);
  }
}
