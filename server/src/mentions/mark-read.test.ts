import { expect, test } from "vitest";

import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { holdLiveCall } from "../testing/live";

test("seeing comments reads one's own mentions in them, however old, and wakes the live call", async () => {
  const community = await openWithArticle();
  const { anna, boris, vera, article } = community;
  const ids = [];
  for (let number = 0; number < 30; number++) ids.push((await boris.comment(article, "@anna and @vera")).id);
  const { answer } = await holdLiveCall(community, anna);
  expect(await outcome(anna.post("/notifications/seen", { commentIds: [ids[0], ids[29], "unknown"] }))).toBe("204");
  expect((await answer).body).toMatchObject({ unreadCount: 28, latest: { commentId: ids[28] } });
  expect((await vera.read("/notifications")).unreadCount).toBe(30);

  const { version } = await anna.read("/notifications/live");
  for (const commentIds of [[ids[0]], []])
    expect(await outcome(anna.post("/notifications/seen", { commentIds }))).toBe("204");
  expect((await anna.read("/notifications/live")).version).toBe(version);
  expect(await outcome(anna.post("/notifications/seen", { commentIds: [...ids, ...ids] }))).toBe("400 invalid");
});

test("a notification says whether its reader has muted the sender", async () => {
  const { anna, boris, vera, article } = await openWithArticle();
  await boris.comment(article, "@anna and @vera");
  await anna.put(`/mutes/${boris.id}`);
  expect((await anna.read("/notifications")).items).toMatchObject([{ fromMuted: true }]);
  expect((await vera.read("/notifications")).items).toMatchObject([{ fromMuted: false }]);
});
