import type { Language } from "@tenvotes/contract";
import type { Updateable } from "kysely";

import { newId } from "../db/ids";
import { prepared, preparedInsertIfNew, type Params } from "../db/prepared";
import { flag, type Db, type UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import { digest } from "../secrets";
import type { Write } from "../writes/transaction";

const insertUser = preparedInsertIfNew("users");

/** Finds deleted accounts too. */
export const selectUser = prepared((db, param: Params<{ id: string }>) =>
  db.selectFrom("users").selectAll().where("id", "=", param("id")),
);

export const selectUserByAddress = prepared((db, param: Params<{ address: string }>) =>
  db.selectFrom("users").selectAll().where("sign_in_email", "=", param("address")),
);

export const lockUser = prepared((db, param: Params<{ id: string }>) =>
  db.selectFrom("users").selectAll().where("id", "=", param("id")).forNoKeyUpdate(),
);

const selectUsernameKey = prepared((db, param: Params<{ key: string }>) =>
  db.selectFrom("users").select("id").where("username_key", "=", param("key")),
);

export const lockUserByAddress = prepared((db, param: Params<{ address: string }>) =>
  db.selectFrom("users").selectAll().where("sign_in_email", "=", param("address")).forNoKeyUpdate(),
);

export async function findExistingUser(db: Db, id: string): Promise<UserRow | undefined> {
  const user = await selectUser.first(db, { id });
  return user?.username ? user : undefined;
}

export async function updateUser(db: Db, user: UserRow, change: Updateable<UserRow>): Promise<UserRow> {
  await db.updateTable("users").set(change).where("id", "=", user.id).execute();
  return { ...user, ...change };
}

interface NewUser {
  address: string;
  username: string;
  language: Language;
  /** Null for someone who came by a mailed link, which also proves their address. */
  passwordHash: string | null;
}

export function newUserRow({ address, username, language, passwordHash }: NewUser, now: number): UserRow {
  const id = newId(now);
  return {
    id,
    username,
    username_key: username.toLowerCase(),
    monster_seed: Buffer.from(digest(id), "base64url").toString("hex", 0, 16),
    role: "user",
    language,
    sign_in_email: address,
    sign_in_email_proven: flag(passwordHash === null),
    password_hash: passwordHash,
    email: null,
    email_verified: 0,
    email_mentions: 1,
    banned_until: 0,
    next_article_at: 0,
    next_comment_at: 0,
    votes_day: 0,
    votes_used: 0,
    uploads_day: 0,
    uploads_used: 0,
    reports_day: 0,
    reports_used: 0,
    follower_count: 0,
    latest_article_at: 0,
    created_at: now,
  };
}

export async function refuseIfTaken(
  db: Db,
  { address, username }: Pick<NewUser, "address" | "username">,
): Promise<void> {
  if (await selectUserByAddress.first(db, { address })) throw new RequestError("email_taken");
  if (await selectUsernameKey.first(db, { key: username.toLowerCase() })) throw new RequestError("username_taken");
}

export async function createUser({ db, now }: Write, account: NewUser): Promise<UserRow> {
  const user = newUserRow(account, now);
  if (await insertUser.run(db, user)) return user;
  await refuseIfTaken(db, account);
  // The address was taken a moment ago, by an account that has been deleted since.
  throw new RequestError("email_taken");
}
