import { readdir } from "node:fs/promises";

import { expect, test, vi } from "vitest";

import { mediaDir } from "../../data-dir";
import { articlesOf, importAs, openWithBlog, post, writeFiles } from "../../testing/blog";
import { bodyOf } from "../../testing/client";
import { openCommunity } from "../../testing/community";
import { plain } from "../../testing/pictures";
import { importBlog } from "../import-blog";

const png = (width: number) => plain(width, 4).png().toBuffer();

test("local pictures are converted, wherever the generator would find them, and stored once", async () => {
  const body = [
    '![](./near.png "A title") ![](/img/root.png) ![](<../../img/Mixed Case.PNG>) ![](https://blog.example/base/img/root.png)',
    "[![](/base/img/%D1%91%D0%B6.png?v=2)](near.png) ![far](https://other.example/a.png) ![][ref]\n\n[ref]: /2020/tea/near.png",
  ].join("\n\n");
  const { titled, guest, changed, db } = await openWithBlog(
    {
      "config.toml": 'baseURL = "https://blog.example/base/"',
      "content/tea/index.md": post("title: Tea\ndate: 2020-01-05", body),
      "content/more.md": post("title: More\ndate: 2020-01-06", "![](tea/near.png)"),
      "content/tea/near.png": await png(1200),
      "static/img/root.png": await png(2),
      "static/img/mixed case.png": await png(3),
      [`static/img/${"ёж".normalize("NFD")}.png`]: await png(4),
    },
    "content",
  );
  const { images } = titled.Tea;
  expect(changed).toEqual({});
  expect(images.map(({ width, isLarge }) => [width, isLarge])).toEqual([
    [1200, true],
    [2, false],
    [3, false],
    [4, false],
  ]);
  expect(titled.Tea.body).toContain(`![](${images[0].displayUrl} "A title")`);
  expect(titled.Tea.body).toContain(`](${images[0].originalUrl}) ![far](https://other.example/a.png)`);
  expect(titled.More.images).toEqual([images[0]]);
  expect(await db.selectFrom("images").select("id").execute()).toHaveLength(4);
  expect((await guest.send("GET", images[0].displayUrl)).status).toBe(200);
});

test("a picture that cannot be taken leaves its alt text", async () => {
  const noise = await plain(300, 300)
    .composite([
      {
        input: {
          create: { width: 300, height: 300, channels: 3, background: "red", noise: { type: "gaussian", sigma: 30 } },
        },
      },
    ])
    .png()
    .toBuffer();
  const pictures = {
    "a.gif": await plain(4, 4).gif().toBuffer(),
    "b.svg": '<svg xmlns="http://www.w3.org/2000/svg" width="4" height="4"/>',
    "cut.png": noise.subarray(0, noise.length / 2),
    "heavy.png": Buffer.concat([await png(4), Buffer.alloc(11 * 1024 * 1024)]),
  };
  const names = [...Object.keys(pictures), "/media/absent.png", "data:image/png;base64,AAAA"];
  const body = names.map((name, index) => `![alt ${index}](${name})`).join(" ");
  const { articles, changed } = await openWithBlog({ ...pictures, "a.md": post("title: A", body) });
  expect(articles).toMatchObject([{ body: "alt 0 alt 1 alt 2 alt 3 alt 4 alt 5\n", images: [] }]);
  for (const name of names) expect(changed["a.md"]).toContain(`picture ${name} left as its alt text`);
});

test("ten pictures are taken, and a post with eleven is skipped before any is stored", async () => {
  const files = {};
  for (let width = 1; width <= 11; width++) files[`${width}.png`] = await png(width);
  const all = Object.keys(files).map((name) => `![](${name})`);
  const { articles, skipped, context } = await openWithBlog({
    ...files,
    "ten.md": post("title: Ten", [...all.slice(1), all[1], "![](absent.png)"].join("\n")),
    "eleven.md": post("title: Eleven", all.join("\n")),
  });
  expect(articles.map(({ images }) => images.length)).toEqual([10]);
  expect(skipped).toEqual({ "eleven.md": expect.stringContaining("11 pictures") });
  expect(await readdir(mediaDir(context.settings))).toHaveLength(20);
});

test("a picture that a moderator removed does not come back in another post", async () => {
  const files = { "a.md": post("title: A\ndate: 2020-01-05", "![barred](a.png)"), "a.png": await png(4) };
  const { appointModerator, articles, again, anna, folder } = await openWithBlog(files);
  await bodyOf(
    (await appointModerator()).post("/moderation/remove", { targetType: "article", targetId: articles[0].id }),
  );
  await writeFiles({ "b.md": post("title: B", "Again: ![barred](a.png)") }, folder);
  await again();
  expect(await articlesOf(anna)).toMatchObject([{ title: "B", body: "Again: barred\n" }]);
});

test("a dry run reports what a real one does, and neither it nor a failed one leaves anything", async () => {
  const community = await openCommunity();
  const { context, db } = community;
  const anna = await community.join("anna");
  const folder = await writeFiles({
    "a.md": post("title: A", "![](a.png) ![gone](b.png) <b>bold</b> [b](b.md)"),
    "b.md": post("title: B"),
    "c.md": post("draft: true"),
    "a.png": await png(4),
  });
  const dry = await importAs(community, anna, folder, true);
  expect(await db.selectFrom("imported_posts").selectAll().execute()).toEqual([]);

  // The first transaction reserves ids. The second, with the article and its picture, fails at its very end.
  const atomically = vi.fn((work) =>
    context.atomically((db) => work(db).then(() => Promise.reject(new Error("disk")))),
  );
  atomically.mockImplementationOnce(context.atomically);
  await expect(importBlog({ ...context, atomically }, { username: "anna", from: folder })).rejects.toThrow("disk");
  expect([await articlesOf(anna), await readdir(mediaDir(context.settings))]).toEqual([[], []]);

  expect((await importAs(community, anna, folder)).toString()).toBe(dry.toString());
  expect(dry.imported).toBe(2);
});

test("a picture given by its name alone is found only where no other could be meant", async () => {
  const { titled } = await openWithBlog({
    "2020/a.md": post("title: A", "![1](one.png) ![2](year.png) ![3](twice.png) ![4](cover.png)"),
    "attachments/one.png": await png(1),
    "images/2020/year.png": await png(2),
    "images/2021/year.png": await png(3),
    "x/twice.png": await png(4),
    "y/twice.png": await png(5),
    "b/index.md": post("title: B"),
    "b/img/cover.png": await png(6),
  });
  expect(titled.A).toMatchObject({ images: [{ width: 1 }, { width: 2 }], body: expect.stringMatching(/\) 3 4\n$/) });
});
