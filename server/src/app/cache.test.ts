import { expect, test, vi } from "vitest";

import { setRole } from "../moderation/roles";
import { bodyOf, clientOf, idsOf, outcome, type Client } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";
import { lastingStorage } from "../testing/storage";
import { HOUR } from "../time";

/** An answer is held from the second time that it is asked for. */
async function hold(client: Client, path: string) {
  await client.read(path);
  return client.read(path);
}

test("a repeated read is answered without the database", async () => {
  const { guest, db, article } = await openWithArticle();
  const paths = ["/articles", `/articles/${article.id}`, `/articles/${article.id}/comments`];
  // Entries age on this clock, so a slow machine cannot outlive them.
  const realTime = vi.spyOn(performance, "now").mockReturnValue(1);
  const first = await Promise.all(paths.map((path) => hold(guest, path)));
  const queries = vi.spyOn(db.getExecutor(), "executeQuery");
  const second = await Promise.all(paths.map(guest.read)).finally(() => realTime.mockRestore());
  expect(second).toEqual(first);
  expect(queries.mock.calls.filter(([query]) => query.sql.includes("articles"))).toEqual([]);
});

test("every write shows in the very next answer", async () => {
  const { guest, anna, boris, article, appointModerator } = await openWithArticle();
  const moderator = await appointModerator();
  const path = `/articles/${article.id}`;
  async function expectShown(card: object, comments: object[]) {
    expect((await guest.read("/articles")).items).toMatchObject([card]);
    expect(await guest.read(path)).toMatchObject(card);
    expect((await guest.read(`${path}/comments`)).items).toMatchObject(comments);
    for (const read of ["/articles", path, `${path}/comments`]) await hold(guest, read);
  }

  await expectShown({ plus: 0 }, []);
  await boris.vote(article, 1);
  await expectShown({ plus: 1 }, []);
  await anna.patch(path, { title: "Edited" });
  await expectShown({ title: "Edited" }, []);
  const comment = await boris.comment(article, "Hello");
  await expectShown({ commentCount: 1 }, [{ text: "Hello" }]);
  await anna.post(`/comments/${comment.id}/vote`, { value: 1 });
  await expectShown({}, [{ score: 1 }]);
  await boris.delete(`/comments/${comment.id}`);
  await expectShown({ commentCount: 0 }, [{ text: "" }]);
  await anna.delete("/me");
  await expectShown({ author: null }, [{}]);

  await moderator.post("/moderation/remove", { targetType: "article", targetId: article.id });
  expect((await guest.read("/articles")).items).toEqual([]);
  for (const gone of [path, `${path}/comments`]) expect(await outcome(guest.get(gone))).toBe("404 not_found");
});

test("an answer that was being read during a write is not kept", async () => {
  const { guest, boris, db, article } = await openWithArticle();
  await guest.read(`/articles/${article.id}`);
  const executor = db.getExecutor();
  const execute = executor.executeQuery.bind(executor);
  let written: Promise<void> | undefined;
  vi.spyOn(executor, "executeQuery").mockImplementation(async (query) => {
    const result = await execute(query);
    if (query.sql.includes("article_bodies")) await (written ??= boris.vote(article, 1));
    return result;
  });
  expect(await guest.read(`/articles/${article.id}`)).toMatchObject({ plus: 0 });
  expect(await guest.read(`/articles/${article.id}`)).toMatchObject({ plus: 1 });
});

test("another process's removal shows within a second, and its change of a role at once", async () => {
  const env = await lastingStorage();
  const { guest, anna, boris, article } = await openWithArticle({ env });
  const other = await openCommunity({ env });
  const realTime = vi.spyOn(performance, "now").mockReturnValue(1);
  try {
    expect(idsOf((await hold(guest, "/articles")).items)).toEqual([article.id]);
    await bodyOf(clientOf(other.app, anna.token).delete(`/articles/${article.id}`));
    realTime.mockReturnValue(1000);
    expect((await guest.read("/articles")).items).toEqual([]);
  } finally {
    realTime.mockRestore();
  }

  expect(await outcome(boris.get("/moderation/reports"))).toBe("403 forbidden");
  await setRole(other.db, boris.username, "moderator");
  expect(await outcome(boris.get("/moderation/reports"))).toBe("200");
});

test("mid follows the server's clock to the millisecond, its cursor too", async () => {
  const { guest, anna, clock, article } = await openWithArticle();
  for (let more = 0; more < 20; more++) await anna.publish();
  clock.advance(Date.parse(article.createdAt) + 48 * HOUR - 1 - clock.now());
  expect((await hold(guest, "/articles?section=mid")).nextCursor).not.toBeNull();
  clock.advance(1);
  expect((await guest.read("/articles?section=mid")).nextCursor).toBeNull();
});

test("no viewer gets another's fields, whoever asks first", async () => {
  const { guest, anna, boris, vera, article } = await openWithArticle();
  const path = `/articles/${article.id}`;
  const comments = [await anna.comment(article), await anna.comment(article)];
  await boris.post(`/comments/${comments[1].id}/vote`, { value: 1 });
  await boris.put(`/favorites/${article.id}`);
  await boris.put(`/follows/${anna.id}`);

  for (const viewer of [boris, boris, guest, guest, vera, boris, guest]) {
    const isBoris = viewer === boris;
    expect(await viewer.read(path)).toMatchObject({ favorited: isBoris, following: isBoris });
    expect((await viewer.read(`${path}/comments`)).items).toMatchObject([{ voted: false }, { voted: isBoris }]);
  }
});

test("a held answer is still refused to a session that has ended", async () => {
  const { guest, anna } = await openWithArticle();
  await anna.post("/auth/logout");
  await hold(guest, "/articles");
  expect(await outcome(anna.get("/articles"))).toBe("401 unauthenticated");
});
