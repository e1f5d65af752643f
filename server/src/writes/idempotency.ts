import type { Context } from "../context";
import { prepared, preparedInsert, type Params } from "../db/prepared";
import { RequestError } from "../request-error";
import { digest } from "../secrets";
import type { Viewer } from "../viewer";
import { refuseIfBanned, writeAs, type UserWrite } from "./write-as";

/** Who writes, and the `Idempotency-Key` that they sent. */
export interface Caller {
  viewer: Viewer;
  idempotencyKey: string | undefined;
}

interface IdempotentAction<Result> {
  /** The kind of action and its input, which tell a retry from another use of the key. */
  content: unknown[];
  perform(write: UserWrite): Promise<{ targetId: string; result: Result }>;
  /** The answer to a retry: the target as it now stands. */
  replay(write: UserWrite, targetId: string): Promise<Result>;
}

const insertKey = preparedInsert("idempotency_keys");
export const selectKey = prepared((db, param: Params<{ userId: string; key: string }>) =>
  db
    .selectFrom("idempotency_keys")
    .select(["fingerprint", "target_id"])
    .where("user_id", "=", param("userId"))
    .where("key", "=", param("key")),
);

/** An action that a ban refuses and that a retry must not repeat. The key commits with what the action made. */
export function idempotentWrite<Result>(
  context: Context,
  { viewer, idempotencyKey: key }: Caller,
  action: IdempotentAction<Result>,
): Promise<Result> {
  const fingerprint = key ? digest(JSON.stringify(action.content)) : "";
  return writeAs(context, viewer, async (write) => {
    const earlier = key && (await selectKey.first(write.db, { userId: viewer.id, key }));
    if (earlier) {
      if (earlier.fingerprint === fingerprint) return action.replay(write, earlier.target_id);
      throw new RequestError("idempotency_mismatch", { existingId: earlier.target_id });
    }
    refuseIfBanned(write.user, write.now);
    const { targetId, result } = await action.perform(write);
    if (key) await insertKey.run(write.db, { user_id: viewer.id, key, fingerprint, target_id: targetId });
    return result;
  });
}
