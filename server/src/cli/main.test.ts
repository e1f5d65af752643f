import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { simpleParser } from "mailparser";
import { expect, onTestFinished, test, vi } from "vitest";

import { lastingStorage, scratchFolder } from "../testing/storage";

const MAIN = fileURLToPath(new URL("./main.ts", import.meta.url));

function start(words: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", MAIN, ...words], {
    env: { PATH: process.env.PATH, PORT: "0", ...env },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (text) => (output += text));
  return {
    child,
    ended: once(child, "close").then(([code]) => ({ code, output })),
    printed: (pattern: RegExp) => vi.waitUntil(() => pattern.exec(output)?.[1], { timeout: 30_000 }),
  };
}

test("an operator fills, moderates and stops a running server", { timeout: 180_000 }, async () => {
  const env = await lastingStorage();
  const server = start(["serve"], env);
  const origin = await server.printed(/listening on (\S+)\)/);
  async function call(path: string, token = "", body?: object) {
    const headers = { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) };
    return (
      await fetch(`${origin}/api${path}`, { method: body ? "POST" : "GET", headers, body: JSON.stringify(body) })
    ).json();
  }

  const [, username, email, password] = /^ +(\w+) +(\S+@\S+) +(\w+)$/m.exec((await start(["demo"], env).ended).output);
  for (const section of ["mid", "top", "btm"])
    expect((await call(`/articles?section=${section}`)).items).not.toEqual([]);
  expect((await start(["moderator", "add", username], env).ended).code).toBe(0);
  const { token, user } = await call("/auth/login", "", { email, password });
  expect(user.role).toBe("moderator");

  await call("/auth/link", "", { email });
  const mail = await simpleParser(await readFile(await server.printed(/Mail written to (.+\.eml)/)));
  expect(mail.text).toContain("/link?token=");

  const refusals = await Promise.all([
    start(["demo"], env).ended,
    start(["moderator", "add", "nobody"], env).ended,
    start(["serve"], { ...env, PORT: new URL(origin).port }).ended,
  ]);
  expect(refusals).toEqual(
    [/already has accounts.*\n$/, /^There is no user named nobody\.\n$/, /^PORT \d+ is already in use.*\n$/].map(
      (sentence) => ({
        code: 1,
        output: expect.stringMatching(sentence),
      }),
    ),
  );

  const { version } = await call("/notifications/live", token);
  const live = call(`/notifications/live?version=${version}`, token);
  await Promise.all([call("/me", token), call("/auth/login", "", { email, password })]);
  server.child.kill("SIGTERM");
  expect(await live).toMatchObject({ version });
  const { code, output } = await server.ended;
  expect(code).toBe(0);
  for (const secret of [token, email, password]) expect(output).not.toContain(secret);
});

test("help explains the commands, and a bad DATA_DIR is named", async () => {
  const file = join(await scratchFolder(), "file");
  await writeFile(file, "");
  const [help, refusal] = await Promise.all([start(["--help"]).ended, start(["serve"], { DATA_DIR: file }).ended]);
  expect(help).toEqual({ code: 0, output: expect.stringMatching(/serve.*moderator add\|remove.*demo.*SMTP_URL/s) });
  expect(refusal).toEqual({ code: 1, output: expect.stringMatching(/^DATA_DIR .*\n$/) });
});
