import { LIVE_WAIT_SECONDS, type LiveMentions } from "@tenvotes/contract";

import type { Context } from "../context";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { RequestError } from "../request-error";
import { SECOND } from "../time";
import type { Viewer } from "../viewer";
import { countUnread, findLatestUnread } from "./inbox";

// Through the session, so that one that ended during the wait learns nothing more.
const selectVersion = prepared((db, param: Params<{ tokenHash: string }>) =>
  db
    .selectFrom("sessions")
    .leftJoin("inboxes", "inboxes.user_id", "sessions.user_id")
    .where("token_hash", "=", param("tokenHash"))
    .select("version"),
);

async function versionOf(db: Db, { id, tokenHash }: Viewer): Promise<string> {
  const row = await selectVersion.first(db, { tokenHash });
  if (!row) throw new RequestError("unauthenticated");
  return `${id}.${row.version ?? 0}`;
}

/** The version is read before the rest, so a change in between makes the next call answer at once. */
async function stateAt(db: Db, userId: string, version: string): Promise<LiveMentions> {
  const latest = await findLatestUnread(db, userId);
  return { version, unreadCount: latest ? await countUnread(db, userId) : 0, latest: latest ?? null };
}

export interface LiveCall {
  answer: Promise<LiveMentions>;
  /** Ends the wait early. */
  release(): void;
}

/** Answers once the inbox differs from `knownVersion`, or when the wait is over. A waiting call holds no connection. */
export function watchInbox({ db, signals }: Context, viewer: Viewer, knownVersion?: string): LiveCall {
  let isOver = false;
  let wake: (() => void) | undefined;

  function release(): void {
    isOver = true;
    wake?.();
  }

  async function wait(): Promise<LiveMentions> {
    for (;;) {
      // Set before reading, so that a change during the read is not missed.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const version = await versionOf(db, viewer);
      if (version !== knownVersion || isOver) return stateAt(db, viewer.id, version);
      await woken;
    }
  }

  const timer = setTimeout(release, LIVE_WAIT_SECONDS * SECOND);
  const stopListening = signals.listen(viewer.id, () => wake?.());
  const answer = wait().finally(() => {
    clearTimeout(timer);
    stopListening();
  });
  return { answer, release };
}
