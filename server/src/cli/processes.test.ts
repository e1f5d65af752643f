import { describe, expect, test, vi } from "vitest";

import { bodyOf, keyed, outcome, race } from "../testing/client";
import { startMailServer } from "../testing/mail-server";
import { uploadPlain } from "../testing/pictures";
import { startServer } from "../testing/program";
import { startRelay } from "../testing/relay";
import { signUp } from "../testing/remote";
import { lastingStorage, POSTGRES_URL } from "../testing/storage";

const DRAFT = { title: "T", body: "B" };
const PATIENTLY = { timeout: 20_000 };

/** They start together on an empty database, so a migration that ran twice would stop one of them. */
async function startPair() {
  const [storage, smtp] = [(await lastingStorage()) as Record<string, string>, await startMailServer()];
  const database = await startRelay(storage.DATABASE_URL);
  const env = { ...storage, ...smtp.env, DATABASE_URL: database.url };
  const servers = await Promise.all([startServer(env), startServer(env)]);
  const [anna, boris] = [await signUp(servers[0].guest, "anna"), await signUp(servers[1].guest, "boris")];
  const via = (index: number, person = { token: undefined }) => servers[index % 2].as(person);
  return { servers, smtp, database, anna, boris, via, article: await bodyOf(via(0, anna).post("/articles", DRAFT)) };
}

describe.runIf(POSTGRES_URL)("two processes on one PostgreSQL database", () => {
  test("share budgets, cooldowns, keys, the password throttle, pictures and the outbox", async () => {
    const { servers, smtp, anna, boris, article, via } = await startPair();
    const vote = (index) => via(index, boris).post(`/articles/${article.id}/vote`, { value: 1 });
    expect(await race(16, vote)).toEqual({ 200: 10, "409 no_votes_left": 6 });
    const publish = (index) => via(index, boris).post("/articles", DRAFT);
    expect(await race(6, publish)).toEqual({ 201: 1, "429 rate_limited": 5 });

    const comment = (index) => via(index, boris).post("/comments", { articleId: article.id, text: "Once" }, keyed("k"));
    expect(await race(6, comment)).toEqual({ 201: 6 });
    expect(await via(0).readAll(`/articles/${article.id}/comments`)).toHaveLength(1);

    const guess = (index) => via(index).post("/auth/login", { email: anna.address, password: "wrong" });
    expect(await race(14, guess)).toEqual({ "401 invalid_credentials": 10, "429 rate_limited": 4 });
    expect(await outcome(via(1).send("GET", (await uploadPlain(via(0, anna))).displayUrl))).toBe("200");

    await race(30, (index) => via(index).post("/auth/link", { email: `a${index}@example.org` }));
    await vi.waitUntil(() => new Set(smtp.recipientsTried).size === 30, PATIENTLY);
    await Promise.all(servers.map(({ stop }) => stop()));
    expect(smtp.recipientsTried).toHaveLength(30);
  });

  test("wake each other's live calls, also after the database went away and came back", async () => {
    const { servers, database, anna, article, via } = await startPair();
    async function expectMentionToWake(username: string, unreadCount: number) {
      const { version } = await via(1, anna).read("/notifications/live");
      const woken = vi.fn();
      void via(1, anna).read(`/notifications/live?version=${version}`).then(woken);
      const author = await signUp(via(1), username);
      await bodyOf(via(0, author).post("/comments", { articleId: article.id, text: "@anna" }));
      // Unwoken, the call would answer only after its 25 s.
      await vi.waitFor(() => expect(woken).toHaveBeenCalledWith(expect.objectContaining({ unreadCount })), PATIENTLY);
    }
    await expectMentionToWake("vera", 1);

    database.down();
    expect(await race(4, (index) => via(index, anna).get("/me"))).toEqual({ "503 unavailable": 4 });
    await database.up();
    expect(await race(4, (index) => via(index, anna).get("/me"))).toEqual({ 200: 4 });
    await expectMentionToWake("gleb", 2);

    for (const { code, output } of await Promise.all(servers.map(({ stop }) => stop()))) {
      expect([code, output.includes("A call failed")]).toEqual([0, true]);
      for (const secret of [anna.token, anna.address, database.url]) expect(output).not.toContain(secret);
    }
  });
});
