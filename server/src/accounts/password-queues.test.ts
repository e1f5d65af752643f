import { hash, verify } from "@node-rs/argon2";
import { afterAll, expect, test, vi } from "vitest";

import { outcome, race } from "../testing/client";
import { openCommunity, PASSWORD } from "../testing/community";

// Test files share their modules, so this one loads its own copies around the spy.
vi.hoisted(() => vi.resetModules());
afterAll(() => void vi.resetModules());
vi.mock("@node-rs/argon2", { spy: true });

function countHashes() {
  return vi.mocked(hash).mock.calls.length + vi.mocked(verify).mock.calls.length;
}

async function open() {
  const community = await openCommunity({ env: { TRUST_PROXY: "127.0.0.1" } });
  const { guest } = community;
  const [anna, boris] = await community.joinMany(2);
  const from = (network: number) => ({ "x-forwarded-for": `2001:db8:${network}::1` });
  vi.clearAllMocks();
  return {
    ...community,
    anna,
    boris,
    signIn: ({ address }, password = PASSWORD, network = 0) =>
      guest.post("/auth/login", { email: address, password }, from(network)),
    signUp: (email: string, username: string) =>
      guest.post("/auth/signup", { email, username, password: PASSWORD }, from(0)),
    change: (member, currentPassword = PASSWORD) =>
      member.put("/me/password", { password: "a new password", currentPassword }, from(0)),
  };
}

test("of hundreds of wrong current passwords at once, ten are hashed", async () => {
  const { anna, change } = await open();
  expect(await race(600, () => change(anna, "wrong"))).toEqual({ "403 forbidden": 10, "429 rate_limited": 590 });
  expect(countHashes()).toBe(10);
});

test("of hundreds of guesses at one account from as many networks, ten are hashed", async () => {
  const { anna, signIn } = await open();
  expect(await race(300, (network) => signIn(anna, "wrong", network))).toEqual({
    "401 invalid_credentials": 10,
    "429 rate_limited": 290,
  });
  expect(countHashes()).toBe(10);
});

test("a sign-up with a taken name or address is not hashed, even if it was free when it arrived", async () => {
  const { anna, signUp } = await open();
  expect(await race(200, (i) => signUp(`${i}@example.org`, anna.username))).toEqual({ "409 username_taken": 200 });
  expect(await race(200, (i) => signUp(anna.address, `name${i}`))).toEqual({ "409 email_taken": 200 });
  expect(countHashes()).toBe(0);
  expect(await race(200, (i) => signUp(`${i}@example.org`, "free"))).toEqual({ 201: 1, "409 username_taken": 199 });
  expect(countHashes()).toBeLessThanOrEqual(3);
});

test("simultaneous right passwords never lock the account, even when each is a change of it", async () => {
  const { anna, signIn, change } = await open();
  await race(9, () => signIn(anna, "wrong"));
  expect(await race(15, () => signIn(anna))).toEqual({ 200: 15 });
  // One is held until all have arrived, as they would have on a machine that is not busy with other tests.
  vi.mocked(verify).mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 300, true)));
  expect(await race(15, () => change(anna))).toEqual({ 204: 15 });
  expect(await outcome(signIn(anna, "a new password"))).toBe("200");
});

const FLOOD = 80;

test.each([
  ["right passwords of one account", 0, ({ anna, signIn }) => signIn(anna)],
  ["sign-ups", 0, ({ signUp }, index) => signUp(`${index}@example.org`, `name${index}`)],
  ["password changes of many accounts", 0, ({ crowd, change }, index) => change(crowd[index])],
  ["sign-ins of many accounts", 1, ({ crowd, signIn }, index) => signIn(crowd[index])],
])("another's sign-in overtakes a flood of %s", async (_kind, network, call) => {
  const community = await open();
  const crowd = await community.joinMany(FLOOD, "crowd");
  let answered = 0;
  const flood = crowd.map((_, index) => call({ ...community, crowd }, index).finally(() => answered++));
  await Promise.race(flood);
  expect(await outcome(community.signIn(community.boris, PASSWORD, network))).toBe("200");
  expect(answered).toBeLessThan(FLOOD / 2);
  expect((await Promise.all(flood)).filter(({ status }) => status >= 300)).toEqual([]);
});
