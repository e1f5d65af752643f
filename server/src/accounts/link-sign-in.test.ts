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
  const setPassword = () =>
    outcome(clientOf(community.app, signedIn.token).put("/me/password", { password: PASSWORD }));
  expect(await setPassword()).toBe("204");
  community.clock.advance(10 * MINUTE);
  expect(await setPassword()).toBe("403 forbidden");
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
