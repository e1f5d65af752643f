import { rename } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { articlesOf, importAs, openWithBlog, post, saveZip, writeFiles, zipOf } from "../testing/blog";
import { bodyOf } from "../testing/client";
import { openCommunity } from "../testing/community";
import { DAY, isoTime } from "../time";

const BLOG = {
  "site/_config.yml": "",
  "site/_posts/2020-01-05-a.md": post("title: A", "On to [B](/b)."),
  "site/_posts/2020-01-06-b.md": post("title: B"),
  "site/_posts/undated.md": post("title: C"),
};

test("a second run adds nothing, from another folder, a copy or a zip too", async () => {
  const { again, folder } = await openWithBlog(BLOG, "site/_posts");
  for (const from of [folder, join(folder, "site"), await writeFiles(BLOG), await saveZip(await zipOf(BLOG))]) {
    expect(await again(from)).toMatchObject({ imported: 0, present: 3 });
  }
});

test("a renamed or edited post is not published again, and a new one links to the old", async () => {
  const { again, folder, anna, articles } = await openWithBlog(BLOG);
  await rename(join(folder, "site/_posts/2020-01-05-a.md"), join(folder, "site/_posts/2020-01-05-renamed.md"));
  await writeFiles(
    {
      "site/_posts/2020-01-06-b.md": post("title: B2", "Other words."),
      "site/_posts/2020-01-07-d.md": post("title: D", "[B](/b)"),
    },
    folder,
  );
  const report = await again();
  expect(report).toMatchObject({ imported: 1, present: 2 });
  expect(report.toString()).toContain("b.md: it was imported before; the file has changed");
  expect((await articlesOf(anna)).map(({ body }) => body)).toEqual([
    articles[0].body,
    articles[1].body,
    `[B](/article/${articles[1].id})\n`,
    articles[2].body,
  ]);
});

test("another blog with the same file names and dates is imported too", async () => {
  const { again } = await openWithBlog({ "hello.md": post("title: One\ndate: 2020-01-05") });
  const other = await writeFiles({ "hello.md": post("title: Two\ndate: 2020-01-05", "Other words.") });
  expect((await again(other)).imported).toBe(1);
});

test("what was deleted or removed since is not brought back", async () => {
  const { again, anna, titled, appointModerator } = await openWithBlog(BLOG);
  await bodyOf(anna.delete(`/articles/${titled.A.id}`));
  await bodyOf((await appointModerator()).post("/moderation/remove", { targetType: "article", targetId: titled.B.id }));
  expect((await again()).toString()).toMatch(/a\.md: .*was deleted.*\n.*b\.md: .*was removed/);
  expect(await articlesOf(anna)).toMatchObject([{ title: "C" }]);
});

test("an import costs no cooldown, notifies nobody, and leaves Home right", async () => {
  const community = await openCommunity();
  const [anna, boris] = [await community.join("anna"), await community.join("boris")];
  await boris.verifyAddress();
  await bodyOf(boris.put(`/follows/${anna.id}`));
  const mailBefore = await community.mail.sent();
  community.clock.advance(2 * DAY);
  const yesterday = community.clock.now() - DAY;
  const recent = (title: string) => post(`title: ${title}\ndate: ${isoTime(yesterday)}`, "Hello, @boris.");
  await importAs(
    community,
    anna,
    await writeFiles({ "1.md": recent("One"), "2.md": recent("Two"), "old.md": post("title: Old\ndate: 2001-01-01") }),
  );

  const [, one, two] = await articlesOf(anna);
  const home = async () => (await boris.read("/home/follows")).items[0];
  expect(await home()).toMatchObject({ unreadCount: 2, firstUnreadId: one.id, latestAt: isoTime(yesterday + 1) });
  await bodyOf(boris.post(`/articles/${one.id}/read`));
  expect(await home()).toMatchObject({ unreadCount: 1, firstUnreadId: two.id });
  expect((await boris.read("/articles?section=mid")).items).toHaveLength(2);
  expect([(await boris.read("/notifications")).items, await community.mail.sent()]).toEqual([[], mailBefore]);
  expect((await anna.read("/me")).publishWaitSeconds).toBe(0);
});

test("nothing is imported for a banned user", async () => {
  const { again, anna, appointModerator } = await openWithBlog(BLOG);
  await bodyOf((await appointModerator()).post("/moderation/ban", { userId: anna.id }));
  await expect(again()).rejects.toThrow("anna is banned until");
});
