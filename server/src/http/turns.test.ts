import { once } from "node:events";
import { connect } from "node:net";
import { setImmediate as nextRound } from "node:timers/promises";

import { expect, onTestFinished, test, vi } from "vitest";

import { outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { remoteClient } from "../testing/remote";
import { Turns } from "./turns";

/** Each call takes longer than a round, on a clock that nothing else moves. */
function openTurns(callTime = 15) {
  let time = 0;
  const clock = vi.spyOn(performance, "now").mockImplementation(() => time);
  onTestFinished(() => clock.mockRestore());
  const turns = new Turns();
  const started: string[] = [];
  function call(caller: string, kind = "read") {
    turns.take({ caller, kind, atOnce: 4 }, (end) => (started.push(`${caller} ${kind}`), (time += callTime), end()));
  }
  return { turns, started, call, pass: (milliseconds) => (time += milliseconds) };
}

test("a flood gets one costly call a round, and another caller does not wait for it", async () => {
  const { call, started } = openTurns();
  for (let count = 0; count < 100; count++) call("flood");
  call("reader");
  expect(started).toEqual(["flood read", "reader read"]);
  await nextRound();
  expect(started).toHaveLength(3);
  while (started.length < 101) await nextRound();
});

test("another kind of call from the flood's address waits only a round or two", async () => {
  const { call, started } = openTurns();
  for (let count = 0; count < 100; count++) call("shared");
  call("shared", "feed");
  while (started.length < 101) await nextRound();
  expect(started.indexOf("shared feed")).toBe(2);
});

test("a flood waits while connections are being accepted, but not for ever", async () => {
  const { turns, call, started, pass } = openTurns();
  for (let count = 0; count < 2; count++) call("flood");
  for (let accepted = 0; accepted < 5; accepted++) {
    turns.holdRound();
    await nextRound();
    expect(started).toHaveLength(1);
    pass(10);
  }
  turns.holdRound();
  await nextRound();
  expect(started).toHaveLength(2);
});

test("a line rests after a costly call, and then goes on", async () => {
  const { call, started } = openTurns(500);
  for (let count = 0; count < 3; count++) call("flood");
  await nextRound();
  await nextRound();
  await nextRound();
  expect(started).toHaveLength(2);
  await vi.waitFor(() => expect(started).toHaveLength(3), { timeout: 10_000 });
});

test("only so many calls are under way, and only so many wait", async () => {
  const { turns } = openTurns();
  const ends: (() => void)[] = [];
  const hold = () => turns.take({ caller: "flood", kind: "read", atOnce: 4 }, (end) => ends.push(end));
  for (let count = 0; count < 1004; count++) hold();
  expect(hold).toThrow("rate_limited");
  ends[0]();
  ends[0]();
  await nextRound();
  await nextRound();
  expect(ends).toHaveLength(5);
});

test("ordinary bursts are all answered", async () => {
  const { guest, boris, article } = await openWithArticle();
  expect(await race(10, () => boris.post(`/articles/${article.id}/vote`, { value: 1 }))).toEqual({ 200: 10 });
  expect(await race(800, () => guest.get("/articles"))).toEqual({ 200: 800 });
});

test("a reader and a writer are answered early in someone's flood of edits", async () => {
  const { anna, boris, guest, article } = await openWithArticle();
  let edits = 0;
  const flood = race(100, (index) =>
    anna.patch(`/articles/${article.id}`, { body: `${index} `.repeat(10_000) }).finally(() => edits++),
  );
  await Promise.all([guest.read("/articles"), boris.comment(article)]);
  expect(edits).toBeLessThan(50);
  expect(await flood).toEqual({ 200: 100 });
});

async function openSocket(origin: string, text: string) {
  const socket = connect(Number(new URL(origin).port), "127.0.0.1").on("error", () => {});
  onTestFinished(() => void socket.destroy());
  await once(socket, "connect");
  socket.write(text);
  return socket;
}

test("bodies that stall hold up no short call, and give their places back when their senders leave", async () => {
  const { listen } = await openWithArticle();
  const origin = await listen();
  const sockets = [];
  for (let count = 0; count < 80; count++) {
    const head = `POST /api/auth/link HTTP/1.1\r\nhost: a\r\ncontent-length: ${count % 2 ? 100 : 1e6}\r\n`;
    sockets.push(await openSocket(origin, `${head}content-type: application/json\r\n\r\n{`));
  }
  const guest = remoteClient(origin);
  expect(await outcome(guest.post("/auth/link", { email: "a@example.org" }))).toBe("202");
  const large = outcome(guest.post("/auth/link", { email: "a".repeat(100_000) }));
  for (const socket of sockets) socket.destroy();
  expect(await large).toBe("400 invalid");
});

test("a client that asks for large answers and reads none is cut off", async () => {
  const { anna, app, listen } = await openWithArticle();
  const { id } = await anna.publish({ body: "😀".repeat(50_000) });
  const [origin, connection] = [await listen(), once(app.server, "connection")];
  await openSocket(origin, `GET /api/articles/${id} HTTP/1.1\r\nhost: a\r\n\r\n`.repeat(600));
  const [socket] = await connection;
  await vi.waitFor(() => expect(socket.destroyed).toBe(true), { timeout: 30_000 });
  expect(await outcome(remoteClient(origin).get(`/articles/${id}`))).toBe("200");
});
