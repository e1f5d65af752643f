import { once } from "node:events";
import { readFile, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";

import { simpleParser } from "mailparser";
import { expect, test, vi } from "vitest";

import { bodyOf, outcome } from "../testing/client";
import { tokenIn } from "../testing/community";
import { runProgram, startServer } from "../testing/program";
import { signUp } from "../testing/remote";
import { lastingStorage, scratchFolder } from "../testing/storage";

function refusals(...sentences: RegExp[]) {
  return sentences.map((sentence) => ({ code: 1, output: expect.stringMatching(sentence) }));
}

/** A POST whose headers the server has read, and whose body is still to come. */
async function beginPost(url: string, token: string) {
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json", expect: "100-continue" };
  const call = request(url, { method: "POST", headers });
  await once(call, "continue");
  return call;
}

test("an operator fills and moderates a running server, whose log holds no secret", { timeout: 180_000 }, async () => {
  const env = await lastingStorage();
  const { guest, origin, printed, stop } = await startServer(env);

  const [, username, email, password] = /^ +(\w+) +(\S+@\S+) +(\w+)$/m.exec((await runProgram(["demo"], env)).output);
  for (const section of ["mid", "top", "btm"])
    expect(await guest.readAll(`/articles?section=${section}`)).not.toEqual([]);
  expect((await runProgram(["moderator", "add", username], env)).code).toBe(0);
  const { token, user } = await bodyOf(guest.post("/auth/login", { email, password }));
  expect(user.role).toBe("moderator");

  await guest.post("/auth/link", { email });
  const linkToken = tokenIn((await simpleParser(await readFile(await printed(/Mail written to (.+\.eml)/)))).text);
  expect(await outcome(guest.post("/auth/login", { email, password, linkToken }))).toBe("400 invalid");
  expect(await outcome(guest.post(`/unsubscribe?token=${linkToken}`))).toBe("401 invalid_link");
  expect(await outcome(guest.post("/auth/link/redeem", { token: linkToken }))).toBe("200");

  expect(
    await Promise.all([
      runProgram(["demo"], env),
      runProgram(["moderator", "add", "nobody"], env),
      runProgram(["serve"], { ...env, PORT: new URL(origin).port }),
    ]),
  ).toEqual(
    refusals(/already has accounts.*\n$/, /^There is no user named nobody\.\n$/, /^PORT \d+ is already in use.*\n$/),
  );

  const { output } = await stop();
  for (const secret of [token, linkToken, email, password]) expect(output).not.toContain(secret);
});

test("SIGTERM releases a live call, finishes an open one, and does not wait for one that never ends", async () => {
  const { guest, origin, as, stop } = await startServer(await lastingStorage());
  const anna = await signUp(guest, "anna");
  const { version } = await as(anna).read("/notifications/live");
  const live = as(anna).read(`/notifications/live?version=${version}`);
  await signUp(guest, "boris");
  const open = await beginPost(`${origin}/api/articles`, anna.token);
  const cutOff = once(await beginPost(`${origin}/api/articles`, anna.token), "error");

  const ended = stop("SIGTERM");
  expect(await live).toMatchObject({ version });
  await vi.waitFor(() => expect(guest.get("/health")).rejects.toThrow());
  const [answer] = await once(open.end(JSON.stringify({ title: "Last words", body: "B" })), "response");
  expect(answer.statusCode).toBe(201);
  expect([(await ended).code, await cutOff]).toMatchObject([0, [{ code: "ECONNRESET" }]]);
});

test("help explains the commands, and a wrong setting or an unwritable folder is named in one sentence", async () => {
  const file = join(await scratchFolder(), "file");
  await writeFile(file, "");
  const [help, ...stops] = await Promise.all([
    runProgram(["--help"]),
    runProgram(["serve"], { PORT: "eighty" }),
    runProgram(["serve"], { DATA_DIR: file }),
    runProgram(["serve"], { DATA_DIR: "/proc/tenvotes/data" }),
  ]);
  expect(help).toEqual({ code: 0, output: expect.stringMatching(/serve.*moderator.*demo.*backup.*move.*SMTP_URL/s) });
  expect(stops).toEqual(refusals(/^PORT must be .*\n$/, /^DATA_DIR .*\n$/, /^DATA_DIR .*\n$/));
});
