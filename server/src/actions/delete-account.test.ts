import { readdir } from "node:fs/promises";

import { expect, test } from "vitest";

import { mediaDir } from "../data-dir";
import { bodyOf, outcome } from "../testing/client";
import { openWithArticle, PASSWORD } from "../testing/community";
import { showing, uploadPlain } from "../testing/pictures";

test("what a deleted user wrote stays without an author, and the name stays reserved", async () => {
  const { anna, boris, guest, article } = await openWithArticle();
  const other = await boris.publish();
  await anna.vote(other, 2);
  await anna.comment(article, "@boris hello");
  await boris.comment(article, "@anna hello");
  await anna.put(`/follows/${boris.id}`);
  await boris.put(`/follows/${anna.id}`);
  await boris.put(`/mutes/${anna.id}`);
  expect(await outcome(anna.delete("/me"))).toBe("204");

  expect(await outcome(anna.get("/me"))).toBe("401 unauthenticated");
  expect(await outcome(guest.get("/users/anna"))).toBe("404 not_found");
  expect((await guest.read("/articles")).items).toMatchObject([{ plus: 2 }, { id: article.id, author: null }]);
  expect((await guest.read(`/articles/${article.id}/comments`)).items).toMatchObject([
    { author: null, text: "@boris hello" },
    { text: "@anna hello", mentions: [] },
  ]);
  expect((await boris.read("/notifications")).items).toMatchObject([{ from: null }]);
  expect((await guest.read("/users/boris")).followerCount).toBe(0);
  for (const path of ["/home/follows", "/mutes", "/users?prefix=an", `/articles?authorId=${anna.id}`]) {
    expect((await boris.read(path)).items).toEqual([]);
  }
  expect(await outcome(boris.put(`/follows/${anna.id}`))).toBe("404 not_found");

  const signUp = (username) =>
    outcome(guest.post("/auth/signup", { email: anna.address, password: PASSWORD, username }));
  expect([await signUp("Anna"), await signUp("anna2")]).toEqual(["409 username_taken", "201"]);
});

test("the addresses leave every table, and unused uploads leave the disk", async () => {
  const { anna, boris, guest, article, db, context, mail } = await openWithArticle();
  const [used, unused] = [await uploadPlain(anna), await uploadPlain(anna)];
  await anna.publish({ body: showing(used) });
  await anna.verifyAddress();
  await boris.comment(article, "@anna hello");
  for (const email of [anna.address, "anna@inbox.example"]) await bodyOf(guest.post("/auth/link", { email }));
  await mail.sent();
  await bodyOf(anna.delete("/me"));

  for (const { name } of await db.introspection.getTables()) {
    const rows = await db
      .selectFrom(name as "users")
      .selectAll()
      .execute();
    expect(JSON.stringify(rows), name).not.toContain("anna@");
  }
  expect(await outcome(guest.send("GET", used.displayUrl))).toBe("200");
  expect(await outcome(guest.send("GET", unused.displayUrl))).toBe("404 not_found");
  expect(await readdir(mediaDir(context.settings))).toHaveLength(2);
});
