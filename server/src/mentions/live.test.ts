import { expect, onTestFinished, test, vi } from "vitest";

import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { holdLiveCall } from "../testing/live";
import { SECOND } from "../time";

test("an arrival, a reading and a withdrawal each answer the waiting call", async () => {
  const community = await openWithArticle();
  const { anna, boris, article } = community;
  const changes = [
    [() => boris.comment(article, "@anna one"), { unreadCount: 1, latest: { excerpt: "@anna one" } }],
    [() => anna.post("/notifications/read"), { unreadCount: 0, latest: null }],
    [() => boris.comment(article, "@anna two"), { unreadCount: 1, latest: { from: { id: boris.id } } }],
    [() => anna.delete(`/articles/${article.id}`), { unreadCount: 0, latest: null }],
  ] as const;
  for (const [change, expected] of changes) {
    const { version, answer } = await holdLiveCall(community, anna);
    await change();
    expect((await answer).body).toMatchObject(expected);
    expect((await answer).body.version).not.toBe(version);
  }
});

test("a version that is out of date, or another account's, is answered at once", async () => {
  const { anna, boris, vera, article } = await openWithArticle();
  const { version } = await anna.read("/notifications/live");
  await boris.comment(article, "@anna");
  expect((await anna.read(`/notifications/live?version=${version}`)).unreadCount).toBe(1);
  expect((await vera.read(`/notifications/live?version=${version}`)).version).not.toBe(version);
});

test("with no change of its own, the call is answered after 25 s with the same version", async () => {
  const community = await openWithArticle();
  const { anna, boris, article } = community;
  const setTimer = vi.spyOn(globalThis, "setTimeout");
  onTestFinished(() => setTimer.mockRestore());
  const { version, answer } = await holdLiveCall(community, anna);
  const answered = vi.fn();
  void answer.then(answered);

  await boris.comment(article, "@vera");
  await anna.post("/notifications/read");
  expect(answered).not.toHaveBeenCalled();
  setTimer.mock.calls.findLast(([, delay]) => delay === 25 * SECOND)[0]();
  expect((await answer).body).toEqual({ version, unreadCount: 0, latest: null });
});

test("a session that ended during the wait learns nothing", async () => {
  const community = await openWithArticle();
  const { answer } = await holdLiveCall(community, community.anna);
  await community.anna.post("/auth/logout");
  await community.boris.comment(community.article, "@anna a secret");
  expect(await outcome(answer)).toBe("401 unauthenticated");
});

test("stopping the server releases the waiting calls", async () => {
  const community = await openWithArticle();
  const { version, answer } = await holdLiveCall(community, community.anna);
  await community.close();
  expect(await answer).toMatchObject({ status: 200, body: { version } });
});
