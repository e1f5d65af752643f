import { randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";

import sharp from "sharp";
import { expect, test } from "vitest";

import { bodyOf, outcome, type Answer } from "../testing/client";
import { startServer } from "../testing/program";
import { signUp } from "../testing/remote";
import { expectSoundStorage } from "../testing/soundness";
import { scratchFolder } from "../testing/storage";

// A limit on the size of files makes the kernel refuse writes as a full disk does, and needs no privileges.
const WITH_SMALL_FILES = ["sh", "-c", 'ulimit -f 2048 && exec "$@"', "sh"];

test("when the disk takes no more, writes get 503, reading goes on and nothing is damaged", async () => {
  const env = { DATA_DIR: await scratchFolder() };
  const full = await startServer(env, WITH_SMALL_FILES);
  const anna = await signUp(full.guest, "anna");
  let kept = await bodyOf(full.as(anna).post("/articles", { title: "T", body: "B" }));
  const path = `/articles/${kept.id}`;

  const noise = sharp(randomBytes(900 * 900 * 3), { raw: { width: 900, height: 900, channels: 3 } });
  expect(await outcome(full.as(anna).upload(await noise.png().toBuffer()))).toBe("503 unavailable");
  expect(await readdir(join(env.DATA_DIR, "media"))).toEqual([]);

  let answer: Answer;
  do {
    answer = await full.as(anna).patch(path, { body: randomBytes(20_000).toString("hex") });
    if (answer.status === 200) kept = answer.body;
  } while (answer.status === 200 && kept.revision < 200);
  expect(await outcome(answer)).toBe("503 unavailable");
  expect(await full.as(anna).read(path)).toEqual(kept);
  expect((await full.stop("SIGKILL")).output).toMatch(/EFBIG.*SQLITE_(FULL|IOERR)/s);

  await expectSoundStorage(env);
  const roomy = (await startServer(env)).as(anna);
  expect(await roomy.read(path)).toEqual(kept);
  expect(await outcome(roomy.patch(path, { body: "Room again" }))).toBe("200");
});
