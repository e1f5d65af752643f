import { expressionBuilder } from "kysely";

import { updateUser } from "../accounts/users";
import type { Context } from "../context";
import { BATCH_ROWS, deleteRows, inSteps, lockedBatch, type Condition } from "../db/batches";
import type { Tables, UserRow } from "../db/tables";
import { dropFollowsOf, someFollowedBy } from "../follows/follow";
import { deletePictureFiles } from "../images/files";
import type { NamedImage } from "../images/names";
import { deleteUnusedImages } from "../images/usage";
import { touchInboxes } from "../mentions/inbox-version";
import { withdrawNotifications } from "../mentions/withdraw";
import type { Viewer } from "../viewer";
import { lockUserForDeletion } from "../writes/locks";
import { writeAs, type UserWrite } from "../writes/write-as";

function personalRows(user: UserRow, { tokenHash }: Viewer): [keyof Tables, Condition][] {
  const eb = expressionBuilder<Tables, "sessions" | "mutes" | "outbox">();
  const isOwn = eb("user_id", "=", user.id);
  // Sign-in links belong to an address, not to an account.
  const addresses = [user.sign_in_email, user.email_verified ? user.email : null];
  const isMailed = isOwn.or(eb("address", "in", addresses).and("user_id", "is", null));
  return [
    ["sessions", isOwn.and("token_hash", "!=", tokenHash)],
    ["mailed_tokens", isMailed],
    ["mutes", isOwn.or("muted_id", "=", user.id)],
    ["favorites", isOwn],
    ["unseen_comments", isOwn],
    ["idempotency_keys", isOwn],
    ["imported_posts", isOwn],
    // The mail about a mention goes with its notification.
    ["outbox", eb.and([isMailed, eb("notification_id", "is", null)])],
  ];
}

/** Takes a batch of each kind, and says whether that was all. */
async function deletePersonalRows(write: UserWrite, viewer: Viewer, followedIds: string[]): Promise<boolean> {
  const { db, user } = write;
  let isAll = await dropFollowsOf(db, user.id, followedIds);
  for (const [table, where] of personalRows(user, viewer)) {
    if ((await deleteRows(db, table, lockedBatch(db, table, where))) === BATCH_ROWS) isAll = false;
  }
  return (await withdrawNotifications(write, "user_id", user.id)) && isAll;
}

async function eraseUser(write: UserWrite): Promise<NamedImage[]> {
  const { db, user } = write;
  await updateUser(db, user, {
    username: null,
    sign_in_email: null,
    password_hash: null,
    email: null,
    email_verified: 0,
    role: "user",
    follower_count: 0,
  });
  await db.deleteFrom("sessions").where("user_id", "=", user.id).execute();
  await touchInboxes(write, [user.id]);
  return deleteUnusedImages(db, user.id);
}

/**
 * Articles, comments, votes and reports stay, with no author. So does the lowercase name, which nobody else may take.
 * A large account goes in steps, and itself last, so that a deletion that was cut short can be asked for again.
 */
export async function deleteAccount(context: Context, viewer: Viewer): Promise<void> {
  let unusedImages: NamedImage[] = [];
  await inSteps(async () => {
    const followedIds = await someFollowedBy(context.db, viewer.id);
    async function step(write: UserWrite): Promise<boolean> {
      await lockUserForDeletion(write.db, viewer.id);
      const isEmptied = await deletePersonalRows(write, viewer, followedIds);
      if (isEmptied) unusedImages = await eraseUser(write);
      return isEmptied;
    }
    return writeAs(context, viewer, step, followedIds);
  });
  for (const image of unusedImages) await deletePictureFiles(context.settings, image);
}
