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

const lockToken = prepared((db, param: Params<{ tokenHash: string; purpose: Purpose; now: number }>) =>
  db
    .selectFrom("mailed_tokens")
    .selectAll()
    .where("token_hash", "=", param("tokenHash"))
    .where("purpose", "=", param("purpose"))
    .where("expires_at", ">", param("now"))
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
  if (!row) throw new RequestError("invalid_link");
  return row;
}
