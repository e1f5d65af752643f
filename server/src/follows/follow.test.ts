import { expect, test } from "vitest";

import { outcome, race } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";

test("unread articles are those after the marker, which opening moves on and nothing moves back", async () => {
  const { anna, boris, article: earlier } = await openWithArticle();
  await boris.put(`/follows/${anna.id}`);
  const [first, second, third] = [await anna.publish(), await anna.publish(), await anna.publish()];
  const home = async () => (await boris.readAll("/home/follows"))[0];
  const nextAfter = async ({ id }) => (await boris.read(`/articles/${id}`)).nextUnreadId;

  expect([await nextAfter(earlier), await nextAfter(second), await nextAfter(third)]).toEqual([
    first.id,
    third.id,
    null,
  ]);
  expect(await home()).toEqual({
    author: first.author,
    unreadCount: 3,
    firstUnreadId: first.id,
    latestAt: third.createdAt,
  });

  await boris.post(`/articles/${second.id}/read`);
  await boris.post(`/articles/${first.id}/read`);
  await boris.put(`/follows/${anna.id}`);
  expect(await home()).toMatchObject({ unreadCount: 1, firstUnreadId: third.id });
  expect(await nextAfter(earlier)).toBe(third.id);

  await boris.delete(`/follows/${anna.id}`);
  expect(await boris.read(`/articles/${first.id}`)).toMatchObject({ following: false, nextUnreadId: null });
});

test("Home pages through authors with unread first, each group by its newest article, silent ones last", async () => {
  const { join, joinMany } = await openCommunity();
  const reader = await join("reader");
  const groups = { unread: [], read: [], silent: [] };
  for (const [index, author] of (await joinMany(45)).entries()) {
    await reader.put(`/follows/${author.id}`);
    const group = Object.keys(groups)[index % 3];
    const article = group === "silent" ? null : await author.publish();
    if (group === "read") await reader.post(`/articles/${article.id}/read`);
    groups[group].unshift(author.id);
  }
  const listed = (await reader.readAll("/home/follows")).map(({ author }) => author.id);
  expect(listed).toEqual([...groups.unread, ...groups.read, ...groups.silent]);
});

test("a follow counts once however often it is sent, and never for oneself", async () => {
  const { anna, boris, guest } = await openWithArticle();
  const followers = async () => (await guest.read("/users/anna")).followerCount;
  expect(await outcome(anna.put(`/follows/${anna.id}`))).toBe("400 invalid");
  expect(await race(4, () => boris.put(`/follows/${anna.id}`))).toEqual({ 204: 4 });
  expect(await followers()).toBe(1);
  expect(await race(4, () => boris.delete(`/follows/${anna.id}`))).toEqual({ 204: 4 });
  expect(await followers()).toBe(0);
});

test("two people may follow each other at the same moment", async () => {
  const { guest, joinMany } = await openCommunity();
  const people = await joinMany(4);
  expect(await race(4, (index) => people[index].put(`/follows/${people[index ^ 1].id}`))).toEqual({ 204: 4 });
  for (const { username } of people) expect((await guest.read(`/users/${username}`)).followerCount).toBe(1);
});
