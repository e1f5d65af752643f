import { readdir } from "node:fs/promises";
import { join } from "node:path";

import { expect, test, vi } from "vitest";

import { post, writeFiles, type Files } from "../testing/blog";
import { bodyOf } from "../testing/client";
import { PASSWORD } from "../testing/community";
import { plain } from "../testing/pictures";
import { runProgram, startProgram, startServer } from "../testing/program";
import { expectSoundStorage } from "../testing/soundness";
import { lastingStorage } from "../testing/storage";

const POSTS = 60;

async function serveAnna() {
  const env = await lastingStorage();
  const server = await startServer(env);
  const anna = server.as(
    await bodyOf(server.guest.post("/auth/signup", { email: "a@example.org", password: PASSWORD, username: "Anna" })),
  );
  return { env, anna };
}

test("beside a running server, a killed import and then two at once publish each post once, with its links", async () => {
  const { env, anna } = await serveAnna();
  const files: Files = {};
  for (let index = 0; index < POSTS; index++) {
    files[`${index}.png`] = await plain(index + 1, 4)
      .png()
      .toBuffer();
    files[`post-${index}.md`] = post(
      `title: Post ${index}\ndate: 2020-01-05`,
      `![](${index}.png) [x](post-${POSTS - 1 - index}.md)`,
    );
  }
  const words = ["import", "anna", await writeFiles(files)];

  const killed = startProgram(words, env);
  await vi.waitUntil(async () => (await anna.read("/articles")).items.length > 0, { timeout: 45_000, interval: 10 });
  await killed.stop("SIGKILL");
  await expectSoundStorage(env);

  const runs = Promise.all([runProgram(words, env), runProgram(words, env)]);
  await bodyOf(anna.patch("/me", { language: "ru" }));
  for (const { code, output } of await runs)
    expect([code, output]).toEqual([0, expect.stringContaining(`Publishing ${POSTS} of ${POSTS}`)]);

  const cards = await vi.waitUntil(() => anna.readAll("/articles").then((all) => all.length >= POSTS && all), {
    timeout: 5000,
  });
  expect(cards.map(({ title }) => title).reverse()).toEqual(
    Array.from({ length: POSTS }, (_, index) => `Post ${index}`),
  );
  for (const [index, { id }] of cards.entries())
    expect((await anna.read(`/articles/${id}`)).body).toContain(cards[POSTS - 1 - index].id);
  expect(await readdir(join(env.DATA_DIR, "media"))).toHaveLength(2 * POSTS);
  await expectSoundStorage(env);
});

test("the command takes --dry-run anywhere, and says what is wrong with its words", async () => {
  const { env, anna } = await serveAnna();
  const folder = await writeFiles({
    "a.md": post("title: A\ndate: 2020-01-05", "[Talks](/talks/)"),
    "empty/a.txt": "",
  });
  const answers = await Promise.all(
    [
      ["--dry-run", "anna", folder, "--site=https://blog.example"],
      ["anna", folder, "--dryrun"],
      ["boris", folder],
      ["anna", join(folder, "none")],
      ["anna", join(folder, "empty")],
    ].map(async (words) => Object.values(await runProgram(["import", ...words], env)).join(" ")),
  );
  expect(answers).toEqual(
    [
      /^0 .*1 imported \(0 changed\).*nothing was written/s,
      /^1 Usage/,
      /^1 There is no user named boris/,
      /^1 .*cannot be read/,
      /^1 .*no markdown files/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(await anna.readAll("/articles")).toEqual([]);
});
