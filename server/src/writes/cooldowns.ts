import { COMMENT_COOLDOWN_SECONDS, PUBLISH_COOLDOWN_SECONDS } from "@tenvotes/contract";

import { prepared, type Params } from "../db/prepared";
import { rateLimited } from "../request-error";
import { SECOND } from "../time";
import type { UserWrite } from "./write-as";

function cooldown(column: "next_article_at" | "next_comment_at", seconds: number): (write: UserWrite) => Promise<void> {
  const start = prepared((db, param: Params<{ id: string; now: number; until: number }>) =>
    db.updateTable("users").set(column, param("until")).where("id", "=", param("id")).where(column, "<=", param("now")),
  );
  return async ({ db, user, now }) => {
    if (!(await start.run(db, { id: user.id, now, until: now + seconds * SECOND })))
      throw rateLimited(user[column], now);
  };
}

export const startPublishCooldown = cooldown("next_article_at", PUBLISH_COOLDOWN_SECONDS);
export const startCommentCooldown = cooldown("next_comment_at", COMMENT_COOLDOWN_SECONDS);
