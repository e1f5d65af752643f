import { once } from "node:events";
import { readdirSync } from "node:fs";
import { connect } from "node:net";
import { PassThrough } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";

import { LIMITS } from "@tenvotes/contract";
import { expect, onTestFinished, test, vi } from "vitest";

import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { plain } from "../testing/pictures";
import { remoteClient } from "../testing/remote";
import { scratchFolder } from "../testing/storage";
import { Spool } from "./spool";

const JPEG = await plain(8, 8).jpeg().toBuffer();
const FORM_START = Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
const FORM_END = Buffer.from("\r\n--b--\r\n");

/** Like the many clients that read nothing until they have sent everything. */
function beginUpload(origin: string, token: string, headers: string[]) {
  const socket = connect(Number(new URL(origin).port), "127.0.0.1");
  onTestFinished(() => void socket.destroy());
  const head = ["POST /api/images HTTP/1.1", "Host: test", `Authorization: Bearer ${token}`, ...headers];
  socket.write(`${head.join("\r\n")}\r\nContent-Type: multipart/form-data; boundary=b\r\n\r\n`);
  const write = (bytes) => new Promise((resolve) => socket.write(bytes, resolve));
  return {
    write,
    writeChunk: (bytes) => write(Buffer.concat([`${bytes.length.toString(16)}\r\n`, bytes, "\r\n"].map(Buffer.from))),
    status: async () => String((await once(socket, "data"))[0]).split(" ")[1],
  };
}

test.each(["keep-alive", "close"])("past 10 MB is 413 however it is cut, with Connection: %s", async (connection) => {
  const { anna, listen } = await openWithArticle();
  const origin = await listen();
  const full = Buffer.concat([JPEG], LIMITS.pictureBytes);
  for (const [extra, status] of [
    [0, "201"],
    [1, "413"],
    [20_000_000, "413"],
  ] as const) {
    const pieces = [FORM_START, full, Buffer.alloc(extra), FORM_END].filter((piece) => piece.length > 0);
    const chunked = beginUpload(origin, anna.token, [`Connection: ${connection}`, "Transfer-Encoding: chunked"]);
    for (const piece of [...pieces, ""]) await chunked.writeChunk(piece);
    const form = Buffer.concat(pieces);
    const sized = beginUpload(origin, anna.token, [`Connection: ${connection}`, `Content-Length: ${form.length}`]);
    await sized.write(form);
    expect([await chunked.status(), await sized.status()], `${extra} bytes over`).toEqual([status, status]);
  }
});

test("a declared size past the limit is refused before any of it is sent", async () => {
  const { anna, listen } = await openWithArticle();
  expect(await beginUpload(await listen(), anna.token, ["Content-Length: 12000000"]).status()).toBe("413");
});

test("silent senders hold up nobody, and leave no file that a kill could strand", async () => {
  const { anna, joinMany, listen, context } = await openWithArticle();
  const origin = await listen();
  const namesBefore = readdirSync(context.settings.dataDir);
  for (const { token } of [anna, ...(await joinMany(10))].flatMap((member) => [member, member, member])) {
    await beginUpload(origin, token, ["Content-Length: 5000000"]).write(Buffer.concat([FORM_START, JPEG]));
  }
  expect(await outcome(remoteClient(origin, anna.token).upload(JPEG))).toBe("201");
  await vi.waitFor(() => expect(readdirSync(context.settings.dataDir)).toEqual(namesBefore));
});

test("a full spool drops the longest silent sender, never one that waits for the server", async () => {
  const spool = new Spool(await scratchFolder(), 10);
  const converting = new PassThrough();
  async function send(text: string) {
    const chunks = new PassThrough();
    const ending = spool
      .hold({ chunks, drop: () => chunks.destroy(new Error("dropped")) }, async (read) => {
        await once(converting, "finish");
        return String(await read());
      })
      .catch((error) => error.message);
    chunks.write(text);
    while (chunks.readableLength > 0) await nextTurn();
    return { ending, end: () => chunks.end() };
  }
  async function waiting(count: number) {
    await vi.waitFor(() => expect(converting.listenerCount("finish")).toBe(count));
  }

  const [whole, silent, slow] = [await send("aaa"), await send("bbb"), await send("ccc")];
  whole.end();
  await waiting(1);
  const late = await send("dddd");
  [slow, late].forEach((sender) => sender.end());
  await waiting(3);
  const surplus = await send("e");
  converting.end();
  const endings = await Promise.all([whole, silent, slow, late, surplus].map(({ ending }) => ending));
  expect(endings).toEqual(["aaa", "dropped", "ccc", "dddd", "unavailable"]);
  expect(await spool.hold({ chunks: new PassThrough().end("0123456789"), drop() {} }, (read) => read())).toHaveLength(
    10,
  );
});
