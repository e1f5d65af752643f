import assert from "node:assert/strict";

import type { InjectOptions } from "fastify";
import sharp from "sharp";

import type { Server } from "../app/server";
import type { MailMessage } from "../mail/transports";
import { setRole } from "../moderation/roles";
import { HOUR, type FixedClock } from "../time";
import type { ReleaseRecord } from "./record";

const PASSWORD = "a password of the past";

/** Uses every feature once, so that every table has rows, and notes what one member then sees. */
export async function playScene(
  { app, context, mailSender }: Server,
  clock: FixedClock,
  letters: MailMessage[],
): Promise<Pick<ReleaseRecord, "account" | "answers">> {
  let calls = 0;

  async function call<Answer = { id: string }>(token: string, request: string, payload?: object): Promise<Answer> {
    const [method, path] = request.split(" ");
    const headers = { authorization: `Bearer ${token}`, "idempotency-key": `call-${calls++}` };
    const reply = await app.inject({ method, url: `/api${path}`, payload, headers } as InjectOptions);
    assert.ok(reply.statusCode < 300, `${request}: ${reply.body}`);
    return reply.body ? reply.json() : (undefined as Answer);
  }

  async function join(username: string): Promise<{ token: string; user: { id: string } }> {
    return call("", "POST /auth/signup", { username, email: `${username}@example.org`, password: PASSWORD });
  }

  async function shown(token: string, format: "jpeg" | "png" | "webp", width: number): Promise<string> {
    const picture = sharp({ create: { width, height: 4, channels: 3, background: "teal" } }).toFormat(format);
    const form = new FormData();
    form.set("file", new Blob([new Uint8Array(await picture.toBuffer())]), "picture");
    return `![${format}](${(await call<{ displayUrl: string }>(token, "POST /images", form)).displayUrl})`;
  }

  const [anna, boris, spammer] = [await join("anna"), await join("Boris"), await join("spammer")];
  await setRole(context.db, "anna", "moderator");
  await call(anna.token, "PATCH /me", { email: "anna@inbox.example", language: "ru" });
  await mailSender.flush();
  await call("", "POST /me/email/verify", { token: /token=([\w-]+)/.exec(letters[0]?.text ?? "")?.[1] });
  // From here on, mail waits in the outbox.
  await mailSender.stop();
  await call(anna.token, `PUT /follows/${boris.user.id}`);
  clock.advance(HOUR);

  const body = `It's *tea* time; чай 🍵\n\n${await shown(boris.token, "jpeg", 1200)} ${await shown(boris.token, "png", 8)}`;
  const article = await call(boris.token, "POST /articles", { title: "Tea", body, tags: ["tea", "чай"] });
  await call(boris.token, `PATCH /articles/${article.id}`, { title: "Tea и чай" });
  const comment = await call(boris.token, "POST /comments", { articleId: article.id, text: "Привет, @anna!" });
  await call(anna.token, `POST /comments/${comment.id}/vote`, { value: 1 });
  await call(anna.token, `PUT /favorites/${article.id}`);
  await call(anna.token, `PUT /mutes/${boris.user.id}`);
  await call(anna.token, "POST /reports", { targetType: "comment", targetId: comment.id, reason: "Too loud" });
  for (let votes = 0; votes < 5; votes++) {
    await call(anna.token, `POST /articles/${article.id}/vote`, { value: 1 });
    await call(spammer.token, `POST /articles/${article.id}/vote`, { value: -1 });
  }

  await call(spammer.token, "POST /comments", { articleId: article.id, text: "Buy now" });
  const spam = await call(spammer.token, "POST /articles", {
    title: "Buy",
    body: await shown(spammer.token, "webp", 8),
  });
  await call(anna.token, "POST /moderation/remove", { targetType: "article", targetId: spam.id });
  await call(anna.token, "POST /moderation/ban", { userId: boris.user.id });
  await call(spammer.token, "DELETE /me");
  await call("", "POST /auth/link", { email: "newcomer@example.org" });

  const answers: ReleaseRecord["answers"] = {};
  for (const path of [
    ...["/me", "/users/boris", "/home/follows", "/favorites", "/notifications", "/mutes", "/moderation/reports"],
    ...["", "?section=top&tag=tea", "?section=btm", `/${article.id}`, `/${article.id}/comments`].map(
      (rest) => `/articles${rest}`,
    ),
  ]) {
    answers[path] = await call(anna.token, `GET ${path}`);
  }
  return { account: { email: "anna@example.org", password: PASSWORD, token: anna.token }, answers };
}
