import { expect, test } from "vitest";

import { bodyOf, clientOf, formWith, outcome } from "../testing/client";
import { openCommunity, PASSWORD } from "../testing/community";
import { plain } from "../testing/pictures";
import { MINUTE } from "../time";

const ROLES = ["guest", "bad token", "stranger", "owner", "banned", "moderator"] as const;
const NO = "401 unauthenticated";
const FORBIDDEN = "403 forbidden";
const BANNED = "403 banned";
const HIDDEN = "404 not_found";

const anyone = (result: string) => [result, result, result, result, result, result];
const guests = (result: string) => [result, NO, result, result, result, result];
const users = (result: string) => [NO, NO, result, result, result, result];
const posters = (result: string) => [NO, NO, result, result, BANNED, result];
const moderators = (result: string) => [NO, NO, FORBIDDEN, FORBIDDEN, FORBIDDEN, result];
const VOTERS = [NO, NO, "200", "403 own_content", BANNED, "200"];

const picture = await plain(4, 4).png().toBuffer();

/** Each call with its outcome for each role, the thing that its path names, and its body. In an order that can be run. */
const CALLS: Record<string, { expected: string[]; on?: string; query?: string; body?: (ids) => unknown }> = {
  "GET /health": { expected: anyone("200") },
  "GET /openapi.json": { expected: anyone("200") },
  "POST /auth/signup": {
    expected: anyone("201"),
    body: () => ({ email: "n@example.org", password: PASSWORD, username: "new" }),
  },
  "POST /auth/login": { expected: anyone("200"), body: () => ({ email: "other@example.org", password: PASSWORD }) },
  "POST /auth/link": { expected: anyone("202"), body: () => ({ email: "n@example.org" }) },
  "POST /auth/link/preview": { expected: anyone("401 invalid_link"), body: () => ({ token: "none" }) },
  "POST /auth/link/redeem": { expected: anyone("401 invalid_link"), body: () => ({ token: "none" }) },
  "POST /me/email/verify": { expected: anyone("401 invalid_link"), body: () => ({ token: "none" }) },
  "POST /unsubscribe": { expected: anyone("401 invalid_link"), query: "?token=none" },
  "GET /unsubscribe": { expected: anyone("302"), query: "?token=none" },
  "GET /accounts/{id}/status": { expected: anyone("200"), on: "user" },
  "GET /me/published": { expected: users("400 invalid") },
  "GET /me": { expected: users("200") },
  "GET /me/export": { expected: users("200") },
  "PATCH /me": { expected: users("200"), body: () => ({ language: "ru" }) },
  "GET /users": { expected: users("200") },
  "GET /users/{username}": { expected: guests("200"), on: "username" },
  "GET /search": { expected: guests("200"), query: "?q=words" },
  "GET /tags": { expected: guests("200") },
  "GET /articles": { expected: guests("200") },
  "GET /articles/{id}": { expected: guests("200"), on: "article" },
  "GET /articles/{id}/comments": { expected: guests("200"), on: "article" },
  "POST /articles": { expected: posters("201"), body: () => ({ title: "T", body: "B" }) },
  "PATCH /articles/{id}": {
    expected: [NO, NO, FORBIDDEN, "200", BANNED, FORBIDDEN],
    on: "article",
    body: () => ({ title: "U" }),
  },
  "POST /articles/{id}/read": { expected: users("204"), on: "article" },
  "POST /articles/{id}/vote": { expected: VOTERS, on: "article", body: () => ({ value: 1 }) },
  "POST /images": { expected: posters("201"), body: () => formWith(picture) },
  "POST /comments": { expected: posters("201"), body: (ids) => ({ articleId: ids.article, text: "C" }) },
  "POST /comments/{id}/vote": { expected: VOTERS, on: "comment", body: () => ({ value: 1 }) },
  "GET /home/comments": { expected: users("200") },
  "POST /articles/{id}/comments/seen": {
    expected: [NO, NO, FORBIDDEN, "204", FORBIDDEN, FORBIDDEN],
    on: "article",
    body: (ids) => ({ commentId: ids.comment }),
  },
  "PUT /follows/{authorId}": { expected: users("204"), on: "user" },
  "GET /home/follows": { expected: users("200") },
  "DELETE /follows/{authorId}": { expected: users("204"), on: "user" },
  "PUT /favorites/{articleId}": { expected: users("204"), on: "article" },
  "GET /favorites": { expected: users("200") },
  "DELETE /favorites/{articleId}": { expected: users("204"), on: "article" },
  "GET /notifications": { expected: users("200") },
  "GET /notifications/live": { expected: users("200") },
  "POST /notifications/{id}/read": { expected: [NO, NO, HIDDEN, "204", HIDDEN, HIDDEN], on: "notification" },
  "POST /notifications/read": { expected: users("204") },
  "POST /notifications/seen": { expected: users("204"), body: () => ({ commentIds: ["none"] }) },
  "PUT /mutes/{userId}": { expected: users("204"), on: "user" },
  "GET /mutes": { expected: users("200") },
  "DELETE /mutes/{userId}": { expected: users("204"), on: "user" },
  "POST /reports": {
    expected: posters("201"),
    body: (ids) => ({ targetType: "user", targetId: ids.user, reason: "R" }),
  },
  "GET /moderation/reports": { expected: moderators("200") },
  "POST /moderation/reports/{id}/dismiss": { expected: moderators("204"), on: "report" },
  "POST /moderation/ban": { expected: moderators("200"), body: (ids) => ({ userId: ids.user }) },
  "POST /moderation/remove": {
    expected: moderators("204"),
    body: (ids) => ({ targetType: "comment", targetId: ids.comment }),
  },
  "DELETE /comments/{id}": { expected: [NO, NO, FORBIDDEN, "204", FORBIDDEN, FORBIDDEN], on: "comment" },
  "DELETE /articles/{id}": { expected: [NO, NO, FORBIDDEN, "204", FORBIDDEN, FORBIDDEN], on: "article" },
  "PUT /me/password": { expected: users("204"), body: () => ({ password: PASSWORD, currentPassword: PASSWORD }) },
  "POST /auth/logout": { expected: users("204") },
  "DELETE /me": { expected: users("204") },
};

async function openAs(role: (typeof ROLES)[number]) {
  const { app, guest, join, appointModerator, clock } = await openCommunity();
  const [owner, stranger, banned, other] = [
    await join("owner"),
    await join("stranger"),
    await join("banned"),
    await join("other"),
  ];
  const moderator = await appointModerator();
  const article = await owner.publish();
  await other.comment(article, "@owner");
  await moderator.post("/moderation/ban", { userId: banned.id });
  const ids = {
    username: owner.username,
    user: other.id,
    article: article.id,
    comment: (await owner.comment(article)).id,
    notification: (await owner.readAll("/notifications"))[0].id,
    report: (await bodyOf(other.post("/reports", { targetType: "user", targetId: owner.id, reason: "R" }))).id,
  };
  clock.advance(10 * MINUTE);

  const caller = { guest, "bad token": clientOf(app, "none"), stranger, owner, banned, moderator }[role];
  async function anotherSession() {
    if (!("address" in caller)) return caller;
    return clientOf(
      app,
      (await bodyOf(guest.post("/auth/login", { email: caller.address, password: PASSWORD }))).token,
    );
  }
  return { caller, ids, anotherSession };
}

test("the table knows every route, and nothing else", async () => {
  const { guest } = await openCommunity();
  const { paths } = await guest.read("/openapi.json");
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(CALLS).sort()).toEqual(routes.sort());
});

test.each(ROLES)("every route answers a caller who is %s as the table says", async (role) => {
  const { caller, ids, anotherSession } = await openAs(role);
  for (const [call, { expected, on, query = "", body }] of Object.entries(CALLS)) {
    const [method, path] = call.split(" ");
    const client = call === "POST /auth/logout" ? await anotherSession() : caller;
    const answer = client.send(method, `/api${path.replace(/{\w+}/, ids[on])}${query}`, body?.(ids));
    expect.soft(await outcome(answer), call).toBe(expected[ROLES.indexOf(role)]);
  }
});

test("an unknown or malformed id is not found, on every route that takes one", async () => {
  const { caller, ids } = await openAs("moderator");
  for (const [call, { body }] of Object.entries(CALLS).filter(([, { on }]) => on)) {
    const [method, path] = call.split(" ");
    for (const id of ["none", "%00", "%zz", "'--", "9".repeat(500)]) {
      expect
        .soft(await outcome(caller.send(method, `/api${path.replace(/{\w+}/, id)}`, body?.(ids))), `${call} ${id}`)
        .toBe(HIDDEN);
    }
  }
});
