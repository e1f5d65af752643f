import type { Author, Page } from "@tenvotes/contract";

import { findExistingUser, selectUser } from "../accounts/users";
import type { Context } from "../context";
import { newId, PAST_EVERY_KEY } from "../db/ids";
import { prepared, preparedInsertIfNew, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { idPosition, PAGE_LIMIT, pageOf, readCursor } from "../http/paging";
import { AUTHOR_COLUMNS, existingAuthorOf } from "../people/authors";
import { orNotFound, invalidField } from "../request-error";
import type { Viewer } from "../viewer";
import { writeAs } from "../writes/write-as";

const LIST = "mutes";

const insertMute = preparedInsertIfNew("mutes");

const selectMuted = prepared((db, param: Params<{ userId: string; beforeId: string }>) =>
  db
    .selectFrom("mutes")
    .innerJoin("users", "users.id", "mutes.muted_id")
    .where("user_id", "=", param("userId"))
    .where("mutes.id", "<", param("beforeId"))
    .where("username", "is not", null)
    .orderBy("mutes.id", "desc")
    .limit(PAGE_LIMIT)
    .select([...AUTHOR_COLUMNS, "mutes.id"]),
);

export async function mute(context: Context, viewer: Viewer, mutedId: string): Promise<void> {
  if (mutedId === viewer.id) throw invalidField("userId", "is_oneself");
  await writeAs(context, viewer, async ({ db, now }) => {
    orNotFound(await findExistingUser(db, mutedId));
    await insertMute.run(db, { user_id: viewer.id, muted_id: mutedId, id: newId(now) });
  });
}

export async function unmute(db: Db, userId: string, mutedId: string): Promise<void> {
  orNotFound(await selectUser.first(db, { id: mutedId }));
  await db.deleteFrom("mutes").where("user_id", "=", userId).where("muted_id", "=", mutedId).execute();
}

export async function listMuted(db: Db, userId: string, cursor?: string): Promise<Page<Author>> {
  const [beforeId] = readCursor(LIST, idPosition, cursor) ?? [PAST_EVERY_KEY];
  return pageOf(LIST, await selectMuted.all(db, { userId, beforeId }), existingAuthorOf, (row) => [row.id]);
}
