import { describe, expect, test, vi } from "vitest";

import { clientOf, keyed, race } from "../testing/client";
import { openCommunity } from "../testing/community";
import { holdLiveCall } from "../testing/live";
import { administer, lastingStorage, POSTGRES_URL } from "../testing/storage";

const DRAFT = { title: "T", body: "B" };

/** Two servers that start together on one empty database. */
async function openPair() {
  const env = await lastingStorage();
  const servers = await Promise.all([openCommunity({ env }), openCommunity({ env })]);
  const [anna, boris] = await servers[0].joinMany(2);
  const article = await anna.publish();
  servers[1].clock.advance(servers[0].clock.now() - servers[1].clock.now());
  const via = (index: number, { token }: { token?: string } = {}) => clientOf(servers[index % 2].app, token);
  return { env, servers, anna, boris, article, via };
}

describe.runIf(POSTGRES_URL)("servers on one PostgreSQL database", () => {
  test("share budgets, cooldowns, keys and the password throttle", async () => {
    const { anna, boris, article, via } = await openPair();
    const vote = (index) => via(index, boris).post(`/articles/${article.id}/vote`, { value: 1 });
    expect(await race(16, vote)).toEqual({ 200: 10, "409 no_votes_left": 6 });
    expect(await race(6, (index) => via(index, boris).post("/articles", DRAFT))).toEqual({
      201: 1,
      "429 rate_limited": 5,
    });

    const comment = (index) => via(index, boris).post("/comments", { articleId: article.id, text: "Once" }, keyed("k"));
    expect(await race(6, comment)).toEqual({ 201: 6 });
    expect(await anna.readAll(`/articles/${article.id}/comments`)).toHaveLength(1);

    const guess = (index) => via(index).post("/auth/login", { email: anna.address, password: "wrong" });
    expect(await race(14, guess)).toEqual({ "401 invalid_credentials": 10, "429 rate_limited": 4 });
  });

  test("send each mail once between them", async () => {
    const { servers, via } = await openPair();
    await race(30, (index) => via(index).post("/auth/link", { email: `a${index}@example.org` }));
    const sent = (await Promise.all(servers.map(({ mail }) => mail.sent()))).flat();
    expect([sent.length, new Set(sent.map(({ to }) => to)).size]).toEqual([30, 30]);
  });

  test("wake each other's live calls, also after losing every connection", async () => {
    const { env, servers, anna, boris, article, via } = await openPair();
    async function expectMentionToArrive(unreadCount: number) {
      const { answer } = await holdLiveCall(servers[1], via(1, anna));
      const wake = vi.spyOn(servers[1].context.signals, "wake").mockClear();
      await boris.comment(article, `@${anna.username}`);
      expect((await answer).body).toMatchObject({ unreadCount });
      await vi.waitFor(() => expect(wake).toHaveBeenCalledWith(anna.id), { timeout: 10_000 });
    }
    await expectMentionToArrive(1);

    const listenedAgain = vi.spyOn(servers[1].context.signals, "wakeAll");
    const name = new URL(env.DATABASE_URL).pathname.slice(1);
    await administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
    await vi.waitFor(() => expect(listenedAgain).toHaveBeenCalled(), { timeout: 10_000 });
    await expectMentionToArrive(2);
  });
});
