import { randomBytes } from "node:crypto";
import { readdir, readlink, writeFile } from "node:fs/promises";
import { get } from "node:http";
import { join } from "node:path";

import { EXPORTS_PER_HOUR } from "@tenvotes/contract";
import { expect, test, vi } from "vitest";

import { unzip } from "../testing/unzip";
import { bodyOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { showing, uploadPlain } from "../testing/pictures";
import { HOUR } from "../time";

test("an export has one's articles with their originals, comments, follows, favorites and settings", async () => {
  const { anna, boris, guest, article } = await openWithArticle();
  const picture = await uploadPlain(boris);
  await boris.publish({ title: "Чай: a/b?", body: showing(picture) });
  await bodyOf(boris.delete(`/articles/${(await boris.publish()).id}`));
  await bodyOf(boris.delete(`/comments/${(await boris.comment(article, "Regretted")).id}`));
  for (let index = 0; index < 120; index++) await boris.comment(article, `Comment ${index}`);
  await bodyOf(boris.put(`/follows/${anna.id}`));
  await bodyOf(boris.put(`/favorites/${article.id}`));

  const { headers, bytes } = await boris.get("/me/export");
  expect(headers).toMatchObject({
    "content-type": "application/zip",
    "content-disposition": expect.stringMatching(/boris-.*\.zip"$/),
  });
  const files = await unzip(bytes);
  const json = (name: string) => JSON.parse(String(files[`${name}.json`]));
  expect(json("comments").map(({ text }) => text)).toEqual(
    Array.from({ length: 120 }, (_, index) => `Comment ${index}`),
  );
  expect(json("follows")).toMatchObject([{ username: "anna" }]);
  expect(json("favorites")).toEqual([{ articleId: article.id, title: "A title", author: "anna" }]);
  expect(json("settings")).toMatchObject({ username: "boris", signInEmail: boris.address, language: "en" });
  expect(bytes.includes("argon2")).toBe(false);

  const [markdown, original, ...others] = Object.keys(files).filter((name) => name.startsWith("articles/"));
  expect([markdown, others]).toEqual([expect.stringMatching(/^articles\/[\d-]{11}чай-a-b-\w+\/index\.md$/), []]);
  expect(String(files[markdown])).toMatch(
    new RegExp(`^---\ntitle: "Чай: a/b\\?"\n.*---\n!\\[a picture\\]\\(${picture.id}\\.png\\)$`, "s"),
  );
  expect(original).toBe(markdown.replace("index.md", `${picture.id}.png`));
  expect(files[original]).toEqual((await guest.send("GET", picture.originalUrl)).bytes);
});

test("a link to someone else's upload does not put it in the export", async () => {
  const { anna, boris } = await openWithArticle();
  await boris.publish({ body: `[see](${(await uploadPlain(anna)).originalUrl})` });
  expect(
    Object.keys(await unzip((await boris.get("/me/export")).bytes)).filter((name) => name.endsWith(".png")),
  ).toEqual([]);
});

test("exports are limited by the hour for each person, banned or not", async () => {
  const { anna, boris, clock, appointModerator } = await openWithArticle();
  await bodyOf((await appointModerator()).post("/moderation/ban", { userId: anna.id }));
  expect(await race(EXPORTS_PER_HOUR + 2, () => anna.get("/me/export"))).toEqual({
    200: EXPORTS_PER_HOUR,
    "429 rate_limited": 2,
  });
  expect(await outcome(boris.get("/me/export"))).toBe("200");
  clock.advance(HOUR);
  expect(await outcome(anna.get("/me/export"))).toBe("200");
});

test.runIf(process.platform === "linux")(
  "a stalled client holds up nobody, and a vanished one leaves no file open",
  async () => {
    const { anna, boris, listen, context } = await openWithArticle();
    const picture = await uploadPlain(anna);
    await anna.publish({ body: showing(picture) });
    await writeFile(join(context.settings.dataDir, picture.originalUrl), randomBytes(40 * 1024 * 1024));
    async function isOpen() {
      const links = (await readdir("/proc/self/fd")).map((fd) => readlink(`/proc/self/fd/${fd}`).catch(() => ""));
      return (await Promise.all(links)).some((link) => link.includes(picture.id));
    }

    const call = get(
      `${await listen()}/api/me/export`,
      { headers: { authorization: `Bearer ${anna.token}` } },
      () => {},
    );
    await vi.waitUntil(isOpen, { timeout: 20_000 });
    await boris.publish();
    expect(await isOpen()).toBe(true);
    call.destroy();
    await vi.waitUntil(async () => !(await isOpen()), { timeout: 20_000 });
  },
);
