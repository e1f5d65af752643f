import { expect, test } from "vitest";

import { bodyOf, idsOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";

test("each person named gets one notification and one mail", async () => {
  const { anna, boris, vera, join, article, mail } = await openWithArticle();
  const people = [anna, boris, vera];
  for (const person of people) await person.verifyAddress();
  const gleb = await join("gleb");
  const comment = await gleb.comment(article, "@ANNA, (@boris) and «@vera»! @anna @nobody @gleb");

  expect(comment.mentions).toEqual([...people, gleb].map(({ id, username }) => ({ id, username })));
  const mailed = (await mail.sent()).slice(people.length).map(({ to }) => to);
  expect(mailed.sort()).toEqual(people.map(({ username }) => `${username}@inbox.example`));
  for (const person of people) {
    expect(await person.read("/notifications")).toEqual({
      unreadCount: 1,
      nextCursor: null,
      items: [
        {
          id: expect.any(String),
          commentId: comment.id,
          articleId: article.id,
          articleTitle: article.title,
          from: comment.author,
          excerpt: comment.text,
          read: false,
          fromMuted: false,
          emailed: true,
          createdAt: comment.createdAt,
        },
      ],
    });
  }
  expect(await gleb.readAll("/notifications")).toEqual([]);
});

test("addresses and URLs notify nobody", async () => {
  const { anna, boris, article } = await openWithArticle();
  const text = "write to shop@anna.example; https://blog.example/@anna/post; https://blog.example/?u=@anna";
  expect((await boris.comment(article, text)).mentions).toEqual([]);
  expect(await anna.readAll("/notifications")).toEqual([]);
});

test("mail goes only to a verified address with the toggle on", async () => {
  const { anna, boris, vera, article, mail } = await openWithArticle();
  await anna.verifyAddress();
  await anna.patch("/me", { emailMentions: false });
  await vera.patch("/me", { email: "vera@inbox.example" });
  const before = await mail.sent();
  await boris.comment(article, "@anna @vera");
  expect(await mail.sent()).toEqual(before);
  for (const person of [anna, vera]) expect(await person.readAll("/notifications")).toMatchObject([{ emailed: false }]);
});

test("twenty existing people may be named, beside any number of unknown names", async () => {
  const { boris, article, joinMany } = await openWithArticle();
  const names = (await joinMany(21)).map(({ username }) => `@${username}`);
  const refused = await boris.post("/comments", { articleId: article.id, text: names.join(" ") });
  expect(refused.body).toMatchObject({ code: "invalid", fields: { text: "A comment can mention at most 20 people." } });
  const unknown = Array.from({ length: 700 }, (_, index) => `@x${100 + index}`);
  expect((await boris.comment(article, [...unknown, ...names.slice(1)].join(" "))).mentions).toHaveLength(20);
});

test("the excerpt holds whole words around each person's own mention", async () => {
  const { anna, boris, vera, article } = await openWithArticle();
  await boris.comment(article, `${"before ".repeat(200)}@anna\n\n${"after ".repeat(200)}${"😀".repeat(200)} @vera`);
  expect((await anna.readAll("/notifications"))[0].excerpt).toMatch(/^…(before ){5,9}@anna( after){15,20}…$/);
  expect((await vera.readAll("/notifications"))[0].excerpt).toMatch(/^…😀{59} @vera$/u);
});

test("notifications page newest first, and are read one by one or all at once", async () => {
  const { anna, boris, article } = await openWithArticle();
  const comments = [];
  for (let count = 0; count < 23; count++) comments.unshift(await boris.comment(article, "@anna"));
  const notifications = await anna.readAll("/notifications");
  expect(notifications.map(({ commentId }) => commentId)).toEqual(idsOf(comments));

  expect(await race(2, () => anna.post(`/notifications/${notifications[0].id}/read`))).toEqual({ 204: 2 });
  expect(await anna.read("/notifications/live")).toMatchObject({ unreadCount: 22, latest: notifications[1] });
  await bodyOf(anna.post("/notifications/read"));
  expect(await anna.read("/notifications/live")).toMatchObject({ unreadCount: 0, latest: null });
});

test("a comment deleted before anyone looks leaves no count and no text", async () => {
  const { anna, boris, article } = await openWithArticle();
  await boris.delete(`/comments/${(await boris.comment(article, "@anna a rude word")).id}`);
  expect(await anna.read("/notifications")).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
});

test("a mute silences only that person's later mentions", async () => {
  const { anna, boris, vera, article, mail } = await openWithArticle();
  await boris.comment(article, "@anna before");
  await anna.verifyAddress();
  expect(await race(2, () => anna.put(`/mutes/${boris.id}`))).toEqual({ 204: 2 });
  expect(await outcome(anna.put(`/mutes/${anna.id}`))).toBe("400 invalid");
  expect(idsOf(await anna.readAll("/mutes"))).toEqual([boris.id]);

  expect((await boris.comment(article, "@anna muted")).mentions).toHaveLength(1);
  expect(await mail.sent()).toHaveLength(1);
  await vera.comment(article, "@anna other");
  await bodyOf(anna.delete(`/mutes/${boris.id}`));
  await boris.comment(article, "@anna after");
  const excerpts = (await anna.readAll("/notifications")).map(({ excerpt }) => excerpt);
  expect(excerpts).toEqual(["@anna after", "@anna other", "@anna before"]);
});

test("people who all mention each other at the same moment are all notified", async () => {
  const { anna, joinMany } = await openWithArticle();
  const people = await joinMany(6);
  const articles = [];
  while (articles.length < people.length) articles.push(await anna.publish());
  const names = people.map(({ username }) => `@${username}`);
  const comment = (index: number) =>
    people[index].post("/comments", {
      articleId: articles[index].id,
      text: (index % 2 ? names : names.toReversed()).join(" "),
    });
  expect(await race(6, comment)).toEqual({ 201: 6 });
  for (const person of people) expect((await person.read("/notifications")).unreadCount).toBe(5);
});
