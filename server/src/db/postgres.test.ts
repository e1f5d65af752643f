import { describe, expect, test, vi } from "vitest";

import { clientOf } from "../testing/client";
import { openCommunity } from "../testing/community";
import { holdLiveCall } from "../testing/live";
import { administer, lastingStorage, POSTGRES_URL } from "../testing/storage";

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
