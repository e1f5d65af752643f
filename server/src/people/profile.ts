import type { Profile } from "@tenvotes/contract";

import type { Context } from "../context";
import { prepared, type Params } from "../db/prepared";
import { orNotFound } from "../request-error";
import { isoTime } from "../time";
import type { Viewer } from "../viewer";
import { activeBanEnd } from "../writes/write-as";
import { AUTHOR_COLUMNS, existingAuthorOf } from "./authors";

const selectProfile = prepared((db, param: Params<{ key: string; viewerId: string }>) =>
  db
    .selectFrom("users")
    .leftJoin("follows", (join) =>
      join.onRef("follows.author_id", "=", "users.id").on("follower_id", "=", param("viewerId")),
    )
    .where("username_key", "=", param("key"))
    .where("username", "is not", null)
    .select([...AUTHOR_COLUMNS, "users.created_at", "follower_count", "banned_until", "follower_id"]),
);

export async function readProfile({ db, clock }: Context, viewer: Viewer | null, username: string): Promise<Profile> {
  const row = orNotFound(await selectProfile.first(db, { key: username.toLowerCase(), viewerId: viewer?.id ?? "" }));
  return {
    ...existingAuthorOf(row),
    createdAt: isoTime(row.created_at),
    followerCount: row.follower_count,
    following: row.follower_id !== null,
    ...(viewer?.role === "moderator" && { bannedUntil: activeBanEnd(row, clock.now()) }),
  };
}
