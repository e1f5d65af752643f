import type { Context } from "../context";
import { prepared, preparedInsert } from "../db/prepared";
import type { MailedTokenRow } from "../db/tables";
import type { Write } from "../db/transaction";
import { Refusal } from "../http/refusal";
import { DAY, MINUTE } from "../time";
import { digest, newToken } from "./secrets";

type Purpose = MailedTokenRow["purpose"];

export const TOKEN_LIFE: Record<Purpose, number> = { link: 10 * MINUTE, verify: DAY, unsubscribe: 365 * DAY };

const insertToken = preparedInsert("mailed_tokens");

const lockToken = prepared((db, { tokenHash, purpose, now }: { tokenHash: string; purpose: Purpose; now: number }) =>
  db
    .selectFrom("mailed_tokens")
    .selectAll()
    .where("token_hash", "=", tokenHash)
    .where("purpose", "=", purpose)
    .where("expires_at", ">", now)
    .forNoKeyUpdate(),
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

export async function checkToken({ db, now }: Write, purpose: Purpose, token: string): Promise<MailedTokenRow> {
  const row = await lockToken.first(db, { tokenHash: digest(token), purpose, now });
  if (!row) throw new Refusal("invalid_link");
  return row;
}
