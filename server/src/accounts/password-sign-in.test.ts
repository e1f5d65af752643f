import { expect, test } from "vitest";

import { bodyOf, clientOf, outcome, race } from "../testing/client";
import { openCommunity, PASSWORD } from "../testing/community";
import { DAY, isoTime, MINUTE } from "../time";

const ANNA = { email: "anna@example.org", password: PASSWORD, username: "Anna" };

test("signing up gives a session and a fresh account", async () => {
  const { app, guest, clock } = await openCommunity();
  const { status, body } = await guest.post("/auth/signup", { ...ANNA, email: " Anna@Example.ORG ", language: "ru" });
  expect(status).toBe(201);
  expect(body.user).toEqual({
    id: expect.any(String),
    username: "Anna",
    monsterSeed: expect.stringMatching(/^[0-9a-f]{32}$/),
    role: "user",
    signInEmail: "anna@example.org",
    hasPassword: true,
    passwordResetSeconds: 0,
    email: null,
    emailVerified: false,
    emailMentions: true,
    language: "ru",
    bannedUntil: null,
    votesLeft: 10,
    publishWaitSeconds: 0,
    commentWaitSeconds: 0,
    createdAt: isoTime(clock.now()),
  });
  expect(await clientOf(app, body.token).read("/me")).toEqual(body.user);
});

test("only hashes of passwords and tokens are stored", async () => {
  const { guest, db } = await openCommunity();
  const { token } = await bodyOf(guest.post("/auth/signup", ANNA));
  const stored = await db.selectFrom("users").innerJoin("sessions", "user_id", "id").selectAll().executeTakeFirst();
  expect(stored.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(JSON.stringify(stored)).not.toContain(token);
});

test("names and addresses are unique without regard to case, even at the same moment", async () => {
  const { guest } = await openCommunity();
  const signUp = (change) => guest.post("/auth/signup", { ...ANNA, ...change });
  expect(await race(4, (i) => signUp({ email: `a${i}@example.org`, username: i % 2 ? "anna" : "ANNA" }))).toEqual({
    201: 1,
    "409 username_taken": 3,
  });
  expect(await race(4, (i) => signUp({ email: i % 2 ? "ё@почта.рф" : "Ё@Почта.РФ", username: `name${i}` }))).toEqual({
    201: 1,
    "409 email_taken": 3,
  });
});

test.each([
  ["username", "ab"],
  ["username", "a".repeat(25)],
  ["username", "анна"],
  ["password", "😀".repeat(7)],
  ["password", "x".repeat(257)],
  ["email", "a@example.org\r\nBcc: b@example.org"],
  ["role", "moderator"],
])("a bad %s is named as the field at fault", async (field, value) => {
  const { guest } = await openCommunity();
  const { status, body } = await guest.post("/auth/signup", { ...ANNA, [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test("a password signs in however its letters are composed, and signing out ends only that session", async () => {
  const { app, guest } = await openCommunity();
  const first = await bodyOf(guest.post("/auth/signup", { ...ANNA, password: "крепкий чай" }));
  const second = await bodyOf(
    guest.post("/auth/login", { email: "ANNA@example.org", password: "крепкий чай".normalize("NFD") }),
  );
  expect(await outcome(clientOf(app, second.token).post("/auth/logout"))).toBe("204");
  expect(await outcome(clientOf(app, second.token).get("/me"))).toBe("401 unauthenticated");
  expect(await outcome(clientOf(app, first.token).get("/me"))).toBe("200");
  expect(await outcome(guest.post("/auth/login", { email: "nobody@example.org", password: "x" }))).toBe(
    "401 invalid_credentials",
  );
});

test("ten wrong passwords block the password until they age out, but not a link", async () => {
  const { guest, join, clock, lastMailedToken } = await openCommunity();
  const { address: email } = await join("anna");
  expect(await race(14, () => guest.post("/auth/login", { email, password: "wrong" }))).toEqual({
    "401 invalid_credentials": 10,
    "429 rate_limited": 4,
  });
  clock.advance(14 * MINUTE);
  expect((await guest.post("/auth/login", { email, password: PASSWORD })).body.retryAfterSeconds).toBe(60);
  clock.advance(MINUTE);
  expect(await race(12, () => guest.post("/auth/login", { email, password: PASSWORD }))).toEqual({ 200: 12 });

  await race(10, () => guest.post("/auth/login", { email, password: "wrong" }));
  await guest.post("/auth/link", { email });
  expect(await outcome(guest.post("/auth/link/redeem", { token: await lastMailedToken() }))).toBe("200");
});

test("a session ends after 90 days without use", async () => {
  const { join, clock } = await openCommunity();
  const anna = await join("anna");
  for (const [days, expected] of [
    [89, "200"],
    [89, "200"],
    [90, "401 unauthenticated"],
  ] as const) {
    clock.advance(days * DAY);
    expect(await outcome(anna.get("/me"))).toBe(expected);
  }
});

test("changing the password needs the current one, and ends other sessions", async () => {
  const { app, guest, join } = await openCommunity();
  const anna = await join("anna");
  const other = await bodyOf(guest.post("/auth/login", { email: anna.address, password: PASSWORD }));
  const password = "a new password";
  for (const [currentPassword, cause] of [
    [undefined, "Enter your current password."],
    ["wrong", "This is not your current password."],
  ]) {
    expect(await anna.put("/me/password", { password, currentPassword })).toMatchObject({
      status: 403,
      body: { code: "forbidden", message: cause, fields: { currentPassword: cause } },
    });
  }
  expect(await outcome(anna.put("/me/password", { password, currentPassword: PASSWORD }))).toBe("204");

  expect(await outcome(anna.get("/me"))).toBe("200");
  expect(await outcome(clientOf(app, other.token).get("/me"))).toBe("401 unauthenticated");
  expect(await outcome(guest.post("/auth/login", { email: anna.address, password: PASSWORD }))).toBe(
    "401 invalid_credentials",
  );
  expect(await outcome(guest.post("/auth/login", { email: anna.address, password }))).toBe("200");
});

test.each([
  ["", "429 rate_limited"],
  ["127.0.0.1", "202"],
])(
  "sign-in calls are limited per client, whose forwarded address counts if TRUST_PROXY=%s",
  async (TRUST_PROXY, fromAnother) => {
    const { guest, clock } = await openCommunity({ env: { AUTH_CALLS_PER_MINUTE: "2", TRUST_PROXY } });
    const ask = (client) => guest.post("/auth/link", { email: "a@example.org" }, { "x-forwarded-for": client });
    expect(await race(3, () => ask("192.0.2.1"))).toEqual({ 202: 2, "429 rate_limited": 1 });
    expect(await outcome(ask("192.0.2.2"))).toBe(fromAnother);
    clock.advance(MINUTE);
    expect(await outcome(ask("192.0.2.1"))).toBe("202");
  },
);

test("a whole IPv6 /64 is one client, and so are both forms of an IPv4 address", async () => {
  const { guest } = await openCommunity({ env: { AUTH_CALLS_PER_MINUTE: "1", TRUST_PROXY: "127.0.0.1" } });
  const outcomes = [];
  for (const client of ["2001:db8::1", "2001:db8::f:2", "2001:db8:0:1::1", "192.0.2.1", "::ffff:192.0.2.1"]) {
    outcomes.push((await guest.post("/auth/link", { email: "a@example.org" }, { "x-forwarded-for": client })).status);
  }
  expect(outcomes).toEqual([202, 429, 202, 202, 429]);
});

test("anyone can learn that an account was deleted, and an ended session does not look like that", async () => {
  const { guest, joinMany } = await openCommunity();
  const [leaving, staying] = await joinMany(2);
  await bodyOf(leaving.delete("/me"));
  await bodyOf(staying.post("/auth/logout"));
  expect(await leaving.read(`/accounts/${leaving.id}/status`)).toEqual({ deleted: true });
  expect(await staying.read(`/accounts/${staying.id}/status`)).toEqual({ deleted: false });
  expect(await outcome(guest.get("/accounts/unknown/status"))).toBe("404 not_found");
});
