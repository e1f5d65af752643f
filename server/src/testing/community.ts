import { onTestFinished } from "vitest";

import { hashPassword } from "../accounts/passwords";
import { startSession } from "../accounts/sessions";
import { createUser } from "../accounts/users";
import { startStandIn, type StandInOptions } from "../stand-in";
import { MINUTE } from "../time";
import { transact } from "../writes/transaction";
import { bodyOf, clientOf } from "./client";
import { ownDatabase } from "./storage";

export const PASSWORD = "correct horse battery";
const passwordHash = await hashPassword(PASSWORD);

export type Community = Awaited<ReturnType<typeof openCommunity>>;
export type Member = Awaited<ReturnType<Community["join"]>>;

export function tokenIn(text: string) {
  return /token=([\w-]+)/.exec(text)![1];
}

/** A stand-in that ends with the test, and short ways to fill it. */
export async function openCommunity({ env = {}, ...options }: StandInOptions = {}) {
  const logs: string[] = [];
  const standIn = await startStandIn({
    ...options,
    env: { ...(env.DATA_DIR ? {} : await ownDatabase()), ...env },
    log: { write: (line) => logs.push(line) },
  });
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= standIn.close());
  onTestFinished(close);

  const { app, clock, context, mail } = standIn;
  const guest = clientOf(app);

  async function lastMailedToken() {
    return tokenIn((await mail.sent()).at(-1)!.text);
  }

  /** Makes the account that signing up would, without hashing the same password again. */
  async function join(username: string) {
    const address = `${username.toLowerCase()}@example.org`;
    const { id, token } = await transact(context, async (write) => {
      const user = await createUser(write, { address, username, language: "en", passwordHash });
      return { id: user.id, token: await startSession(write, user.id, "password") };
    });
    const client = clientOf(app, token);
    return {
      ...client,
      id,
      token,
      username,
      address,
      /** Waits out the cooldown first, as `comment` does. */
      publish(article: object = {}) {
        clock.advance(10 * MINUTE);
        return bodyOf(client.post("/articles", { title: "A title", body: "Some words.", ...article }));
      },
      comment(article: { id: string }, text = "A comment.") {
        clock.advance(MINUTE);
        return bodyOf(client.post("/comments", { articleId: article.id, text }));
      },
      async vote(article: { id: string }, count: number) {
        for (let cast = 0; cast < Math.abs(count); cast++) {
          await bodyOf(client.post(`/articles/${article.id}/vote`, { value: Math.sign(count) }));
        }
      },
      async verifyAddress(email = `${username}@inbox.example`) {
        await bodyOf(client.patch("/me", { email }));
        await bodyOf(guest.post("/me/email/verify", { token: await lastMailedToken() }));
      },
    };
  }

  async function joinMany(count: number, prefix = "user") {
    const members = [];
    for (let index = 0; index < count; index++) members.push(await join(`${prefix}${String(index).padStart(2, "0")}`));
    return members;
  }

  async function appointModerator() {
    const moderator = await join("moderator");
    await standIn.makeModerator(moderator.username);
    return moderator;
  }

  return { ...standIn, db: context.db, close, logs, guest, join, joinMany, appointModerator, lastMailedToken };
}

/** A community of three, where anna has published one article. */
export async function openWithArticle(options?: StandInOptions) {
  const community = await openCommunity(options);
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const vera = await community.join("vera");
  return { ...community, anna, boris, vera, article: await anna.publish() };
}
