import type { Profile } from "@tenvotes/contract";

import type { Viewer } from "../accounts/sessions";
import type { Context } from "../context";
import { prepared } from "../db/prepared";
import { found } from "../http/refusal";
import { isoTime } from "../time";
import { activeBanEnd } from "../writes/write-as";
import { AUTHOR_COLUMNS, livingAuthorOf } from "./authors";

const selectProfile = prepared((db, { key, viewerId }: { key: string; viewerId: string }) =>
  db
    .selectFrom("users")
    .leftJoin("follows", (join) => join.onRef("follows.author_id", "=", "users.id").on("follower_id", "=", viewerId))
    .where("username_key", "=", key)
    .where("username", "is not", null)
    .select([...AUTHOR_COLUMNS, "users.created_at", "follower_count", "banned_until", "follower_id"]),
);

export async function readProfile({ db, clock }: Context, viewer: Viewer | null, username: string): Promise<Profile> {
  const row = found(await selectProfile.first(db, { key: username.toLowerCase(), viewerId: viewer?.id ?? "" }));
  return {
    ...livingAuthorOf(row),
    createdAt: isoTime(row.created_at),
    followerCount: row.follower_count,
    following: row.follower_id !== null,
    ...(viewer?.role === "moderator" && { bannedUntil: activeBanEnd(row, clock.now()) }),
  };
}
