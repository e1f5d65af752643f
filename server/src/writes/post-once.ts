import { digest } from "../accounts/secrets";
import type { Viewer } from "../accounts/sessions";
import type { Context } from "../context";
import { prepared, preparedInsert } from "../db/prepared";
import { Refusal } from "../http/refusal";
import { refuseIfBanned, writeAs, type UserWrite } from "./write-as";

/** Who posts, and the `Idempotency-Key` that they sent. */
export interface Poster {
  viewer: Viewer;
  key: string | undefined;
}

interface Posting<Result> {
  /** The kind of action and its input, which tell a retry from another use of the key. */
  content: unknown[];
  perform(write: UserWrite): Promise<{ targetId: string; result: Result }>;
  /** The answer to a retry: the target as it now stands. */
  recall(write: UserWrite, targetId: string): Promise<Result>;
}

const insertKey = preparedInsert("idempotency_keys");
const selectKey = prepared((db, { userId, key }: { userId: string; key: string }) =>
  db
    .selectFrom("idempotency_keys")
    .select(["fingerprint", "target_id"])
    .where("user_id", "=", userId)
    .where("key", "=", key),
);

/** An action that a ban refuses and that a retry must not repeat. The key commits with what the action made. */
export function postOnce<Result>(context: Context, { viewer, key }: Poster, posting: Posting<Result>): Promise<Result> {
  const fingerprint = key ? digest(JSON.stringify(posting.content)) : "";
  return writeAs(context, viewer, async (write) => {
    const earlier = key && (await selectKey.first(write.db, { userId: viewer.id, key }));
    if (earlier) {
      if (earlier.fingerprint === fingerprint) return posting.recall(write, earlier.target_id);
      throw new Refusal("idempotency_mismatch", { existingId: earlier.target_id });
    }
    refuseIfBanned(write.user, write.now);
    const { targetId, result } = await posting.perform(write);
    if (key) await insertKey.run(write.db, { user_id: viewer.id, key, fingerprint, target_id: targetId });
    return result;
  });
}
