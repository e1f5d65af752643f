import { expect, test } from "vitest";

import { bodyOf, clientOf, outcome, race } from "../testing/client";
import { openCommunity, PASSWORD, type Community } from "../testing/community";
import { MINUTE } from "../time";

async function linkFor({ guest, lastMailedToken }: Community, email: string) {
  expect(await guest.post("/auth/link", { email })).toMatchObject({ status: 202, body: {} });
  return lastMailedToken();
}

test("a new address needs a free username, and the link stays usable until it has one", async () => {
  const community = await openCommunity();
  await community.join("anna");
  const token = await linkFor(community, "new@example.org");
  const redeem = (username?: string) => community.guest.post("/auth/link/redeem", { token, username });
  expect(await outcome(redeem())).toBe("422 username_required");
  expect(await outcome(redeem("ANNA"))).toBe("409 username_taken");
  expect(await bodyOf(redeem("boris"))).toMatchObject({
    user: { username: "boris", signInEmail: "new@example.org", hasPassword: false },
    credentialsReset: false,
  });
});

test("a link works once, for ten minutes, and a scanner's fetch does not use it", async () => {
  const community = await openCommunity();
  const { guest, clock } = community;
  const { address } = await community.join("anna");
  const token = await linkFor(community, address);
  await guest.send("GET", `/link?token=${token}`);
  await guest.get(`/auth/link/redeem?token=${token}`);
  clock.advance(10 * MINUTE - 1);
  expect(await race(5, () => guest.post("/auth/link/redeem", { token }))).toEqual({ 200: 1, "401 invalid_link": 4 });

  const late = await linkFor(community, address);
  clock.advance(10 * MINUTE);
  expect(await outcome(guest.post("/auth/link/redeem", { token: late }))).toBe("401 invalid_link");
});

test("the first proof of an address locks out whoever signed up with it, and later ones drop nothing", async () => {
  const community = await openCommunity();
  const { app, guest } = community;
  const squatter = await community.join("anna");
  await squatter.verifyAddress();

  const first = await bodyOf(guest.post("/auth/link/redeem", { token: await linkFor(community, squatter.address) }));
  expect(first).toMatchObject({
    credentialsReset: true,
    user: { hasPassword: false, email: null, emailVerified: false },
  });
  expect(await outcome(squatter.get("/me"))).toBe("401 unauthenticated");
  expect(await outcome(guest.post("/auth/login", { email: squatter.address, password: PASSWORD }))).toBe(
    "401 invalid_credentials",
  );

  const owner = clientOf(app, first.token);
  await bodyOf(owner.put("/me/password", { password: "the owner's own" }));
  const second = await bodyOf(
    squatter.post("/auth/link/redeem", { token: await linkFor(community, squatter.address) }),
  );
  expect(second).toMatchObject({ credentialsReset: false, user: { hasPassword: true } });
  expect(await outcome(owner.get("/me"))).toBe("200");
});

test("a link redeemed with the account's own session drops nothing, and another's session does not count", async () => {
  const community = await openCommunity();
  const [anna, boris] = await community.joinMany(2);
  const redeemAsAnna = async ({ address }) =>
    bodyOf(anna.post("/auth/link/redeem", { token: await linkFor(community, address) }));
  expect(await redeemAsAnna(anna)).toMatchObject({ credentialsReset: false, user: { hasPassword: true } });
  expect(await redeemAsAnna(boris)).toMatchObject({ credentialsReset: true, user: { id: boris.id } });
});

test("a link's session may set a password without the old one for ten minutes only", async () => {
  const community = await openCommunity();
  const token = await linkFor(community, "new@example.org");
  const signedIn = await bodyOf(community.guest.post("/auth/link/redeem", { token, username: "anna" }));
  const anna = clientOf(community.app, signedIn.token);
  const setPassword = () => outcome(anna.put("/me/password", { password: PASSWORD }));
  expect(signedIn.user.passwordResetSeconds).toBe(600);
  community.clock.advance(9 * MINUTE);
  expect(await setPassword()).toBe("204");
  expect((await anna.read("/me")).passwordResetSeconds).toBe(60);
  community.clock.advance(MINUTE);
  expect((await anna.read("/me")).passwordResetSeconds).toBe(0);
  expect(await setPassword()).toBe("403 forbidden");
});

test("a first password that comes late is refused at its field, with the way on", async () => {
  const community = await openCommunity();
  const token = await linkFor(community, "new@example.org");
  const signedIn = await bodyOf(community.guest.post("/auth/link/redeem", { token, username: "anna" }));
  community.clock.advance(10 * MINUTE);
  expect(await clientOf(community.app, signedIn.token).put("/me/password", { password: PASSWORD })).toMatchObject({
    status: 403,
    body: { code: "forbidden", fields: { password: expect.stringContaining("sign-in link") } },
  });
});

test("a preview tells what the link would do for this caller, and changes nothing", async () => {
  const community = await openCommunity();
  const { guest } = community;
  const [anna, boris] = await community.joinMany(2);
  const token = await linkFor(community, anna.address);
  const preview = (caller, link = token) => caller.post("/auth/link/preview", { token: link });

  const forGuest = { email: anna.address, username: anna.username, resetsCredentials: true };
  expect(await bodyOf(preview(guest))).toEqual(forGuest);
  expect(await bodyOf(preview(boris))).toEqual(forGuest);
  expect(await bodyOf(preview(anna))).toEqual({ ...forGuest, resetsCredentials: false });
  expect(await bodyOf(preview(guest, await linkFor(community, "new@example.org")))).toEqual({
    email: "new@example.org",
    username: null,
    resetsCredentials: false,
  });
  expect(await bodyOf(guest.post("/auth/link/redeem", { token }))).toMatchObject({ credentialsReset: true });
  expect(await outcome(preview(guest))).toBe("401 invalid_link");
});

test.each([
  ["the sign-in address", "its own", false],
  ["the sign-in address", "no", true],
  ["the sign-in address", "another's", true],
  ["another address", "its own", true],
])("after %s is confirmed with %s session, a link resets credentials: %s", async (which, session, credentialsReset) => {
  const community = await openCommunity();
  const { guest, lastMailedToken } = community;
  const [anna, boris] = await community.joinMany(2);
  const email = which === "another address" ? "anna@inbox.example" : anna.address;
  await bodyOf(anna.patch("/me", { email }));
  const confirmer = { "its own": anna, no: guest, "another's": boris }[session];
  await bodyOf(confirmer.post("/me/email/verify", { token: await lastMailedToken() }));
  expect((await anna.read("/me")).emailVerified).toBe(true);

  expect(
    await bodyOf(guest.post("/auth/link/redeem", { token: await linkFor(community, anna.address) })),
  ).toMatchObject({
    credentialsReset,
    user: { hasPassword: !credentialsReset, email: credentialsReset ? null : email },
  });
});

test("an address gets five links in ten minutes, in the language that was asked for", async () => {
  const { guest, mail, clock } = await openCommunity({ env: { PUBLIC_URL: "https://blog.example/" } });
  const ask = () =>
    guest.post("/auth/link", { email: "a@example.org" }, { "accept-language": "ru", host: "other.example" });
  expect(await race(7, ask)).toEqual({ 202: 5, "429 rate_limited": 2 });
  const sent = await mail.sent();
  expect(sent).toHaveLength(5);
  expect(sent[0]).toMatchObject({
    subject: "Ссылка для входа в Tenvotes",
    text: expect.stringMatching(/^https:\/\/blog\.example\/link\?token=[\w-]{43}$/m),
  });
  clock.advance(10 * MINUTE);
  expect(await outcome(ask())).toBe("202");
});
