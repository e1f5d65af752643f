import { updateUser } from "../accounts/users";
import type { Context } from "../context";
import { dropFollowsOf } from "../follows/follow";
import { deletePictureFiles } from "../images/files";
import { deleteUnusedImages } from "../images/usage";
import { touchInboxes } from "../mentions/inbox-version";
import type { Viewer } from "../viewer";
import { writeAs } from "../writes/write-as";

const PERSONAL_TABLES = [
  "sessions",
  "mailed_tokens",
  "outbox",
  "notifications",
  "favorites",
  "mutes",
  "idempotency_keys",
] as const;

/** Articles, comments, votes and reports stay, with no author. So does the lowercase name, which nobody else may take. */
export async function deleteAccount(context: Context, viewer: Viewer): Promise<void> {
  const unusedImages = await writeAs(context, viewer, async (write) => {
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
    for (const table of PERSONAL_TABLES) await db.deleteFrom(table).where("user_id", "=", user.id).execute();
    // Sign-in links belong to an address, not to an account.
    const addresses = [user.sign_in_email, user.email_verified ? user.email : null];
    for (const table of ["outbox", "mailed_tokens"] as const) {
      await db.deleteFrom(table).where("address", "in", addresses).where("user_id", "is", null).execute();
    }
    await db.deleteFrom("mutes").where("muted_id", "=", user.id).execute();
    await dropFollowsOf(db, user.id);
    await touchInboxes(write, [user.id]);
    return deleteUnusedImages(db, user.id);
  });
  for (const image of unusedImages) await deletePictureFiles(context.settings, image);
}
