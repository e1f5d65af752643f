import { expect, test } from "vitest";

import { openWithArticle } from "../testing/community";

test("suggestions rank the exact name, people on the article, followed authors, then the rest", async () => {
  const { join, joinMany, article } = await openWithArticle();
  await joinMany(8, "ann0");
  const [caller, commenter, followed] = [
    await join("ann00"),
    await join("AnnZ"),
    await join("annY"),
    await join("Ann"),
  ];
  await commenter.comment(article);
  await caller.comment(article);
  await caller.put(`/follows/${followed.id}`);
  const suggest = async (query: string) => (await caller.read(`/users?${query}`)).items.map(({ username }) => username);

  const rest = ["ann000", "ann001", "ann002", "ann003"];
  expect(await suggest(`prefix=aNN&articleId=${article.id}`)).toEqual(["Ann", "anna", "AnnZ", "annY", ...rest]);
  expect((await suggest(`prefix=&articleId=${article.id}`)).slice(0, 3)).toEqual(["anna", "AnnZ", "annY"]);
  expect(await suggest("prefix=bo&articleId=none")).toEqual(["boris"]);
});

test("a prefix is only ever text", async () => {
  const { anna, join } = await openWithArticle();
  await join("b_ris");
  expect((await anna.read("/users?prefix=b_")).items).toMatchObject([{ username: "b_ris" }]);
  for (const prefix of ["%", "'", "\0", "бор"]) {
    expect((await anna.read(`/users?prefix=${encodeURIComponent(prefix)}`)).items).toEqual([]);
  }
});

test("a profile shows followers, and its ban only to moderators", async () => {
  const { anna, boris, guest, appointModerator } = await openWithArticle();
  const moderator = await appointModerator();
  const { body: ban } = await moderator.post("/moderation/ban", { userId: anna.id });
  await boris.put(`/follows/${anna.id}`);
  const { monsterSeed, createdAt } = await anna.read("/me");

  const profile = { id: anna.id, username: "anna", monsterSeed, createdAt, followerCount: 1, following: false };
  expect(await guest.read("/users/ANNA")).toEqual(profile);
  expect(await boris.read("/users/anna")).toEqual({ ...profile, following: true });
  expect(await moderator.read("/users/anna")).toEqual({ ...profile, ...ban });
});
