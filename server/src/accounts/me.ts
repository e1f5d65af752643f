import type { Me } from "@tenvotes/contract";

import type { UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import { isoTime, MINUTE, secondsUntil } from "../time";
import type { Viewer } from "../viewer";
import { voteBudget } from "../writes/daily-budgets";
import { activeBanEnd } from "../writes/write-as";

/** A link is the way back from a forgotten password, so for this long its session may set a new one. */
const PASSWORD_RESET_TIME = 10 * MINUTE;

export function passwordResetSeconds(linkedAt: Viewer["linkedAt"], now: number): number {
  return linkedAt === null ? 0 : secondsUntil(linkedAt + PASSWORD_RESET_TIME, now);
}

export function meOf(user: UserRow | undefined, { linkedAt }: Pick<Viewer, "linkedAt">, now: number): Me {
  if (!user?.username || !user.sign_in_email) throw new RequestError("unauthenticated");
  return {
    id: user.id,
    username: user.username,
    monsterSeed: user.monster_seed,
    role: user.role,
    signInEmail: user.sign_in_email,
    hasPassword: user.password_hash !== null,
    passwordResetSeconds: passwordResetSeconds(linkedAt, now),
    email: user.email,
    emailVerified: Boolean(user.email_verified),
    emailMentions: Boolean(user.email_mentions),
    language: user.language,
    bannedUntil: activeBanEnd(user, now),
    votesLeft: voteBudget.left(user, now),
    publishWaitSeconds: secondsUntil(user.next_article_at, now),
    commentWaitSeconds: secondsUntil(user.next_comment_at, now),
    createdAt: isoTime(user.created_at),
  };
}
