import type { Context } from "../context";
import { prepared, preparedInsert, type Params } from "../db/prepared";
import type { MailedTokenRow } from "../db/tables";
import { RequestError } from "../request-error";
import { digest, newToken } from "../secrets";
import { DAY, MINUTE } from "../time";
import type { Write } from "../writes/transaction";

type Purpose = MailedTokenRow["purpose"];

export const TOKEN_LIFE: Record<Purpose, number> = { link: 10 * MINUTE, verify: DAY, unsubscribe: 365 * DAY };

const insertToken = preparedInsert("mailed_tokens");

const selectToken = prepared((db, param: Params<{ tokenHash: string; purpose: Purpose }>) =>
  db
    .selectFrom("mailed_tokens")
    .selectAll()
    .where("token_hash", "=", param("tokenHash"))
    .where("purpose", "=", param("purpose")),
);

const deleteToken = prepared((db, param: Params<{ tokenHash: string }>) =>
  db.deleteFrom("mailed_tokens").where("token_hash", "=", param("tokenHash")),
);

export async function issueToken(
  { db, clock }: Context,
  grant: Pick<MailedTokenRow, "purpose" | "address" | "user_id">,
): Promise<string> {
  const token = newToken();
  await insertToken.run(db, {
    ...grant,
    token_hash: digest(token),
    expires_at: clock.now() + TOKEN_LIFE[grant.purpose],
  });
  return token;
}

/** Takes no lock, because a user's row is always locked before their tokens. */
export async function checkToken(
  { db, now }: Pick<Write, "db" | "now">,
  purpose: Purpose,
  token: string,
): Promise<MailedTokenRow> {
  const row = await selectToken.first(db, { tokenHash: digest(token), purpose });
  if (!row || row.expires_at <= now) throw new RequestError("invalid_link");
  return row;
}

/** Of any number of simultaneous calls, one succeeds. */
export async function spendToken({ db }: Write, { token_hash }: MailedTokenRow): Promise<void> {
  if (!(await deleteToken.run(db, { tokenHash: token_hash }))) throw new RequestError("invalid_link");
}
