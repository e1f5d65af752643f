import { once } from "node:events";
import { readdirSync } from "node:fs";
import files from "node:fs/promises";
import { request } from "node:http";
import { syncBuiltinESMExports } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";

import { expect, onTestFinished, test, vi } from "vitest";

import { mediaDir } from "../data-dir";
import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { plain } from "../testing/pictures";
import { remoteClient } from "../testing/remote";

const PICTURE = await plain(8, 8).png().toBuffer();
const MEGABYTE = 1024 * 1024;

function spyOnFiles<Name extends "statfs" | "writeFile">(name: Name) {
  const spy = vi.spyOn(files, name);
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
  return spy;
}

test("a picture's row is written only after both its files are flushed", async () => {
  const { anna, db } = await openWithArticle();
  const { writeFile } = files;
  const rowsOnceWritten = [];
  spyOnFiles("writeFile").mockImplementation(async (path, content, options) => {
    await writeFile(path, content, options);
    rowsOnceWritten.push([options, await db.selectFrom("images").select("id").execute()]);
  });
  expect(await outcome(anna.upload(PICTURE))).toBe("201");
  expect(rowsOnceWritten).toEqual(Array(2).fill([{ flush: true }, []]));
});

test("an upload that waits for the server is not dropped as an idle connection", async () => {
  const { anna, app, listen } = await openWithArticle();
  app.server.timeout = 1000;
  const { statfs } = files;
  spyOnFiles("statfs").mockImplementation((folder) => sleep(1200).then(() => statfs(folder)));
  expect(await outcome(remoteClient(await listen(), anna.token).upload(PICTURE))).toBe("201");
});

test("uploads whose sender falls silent are dropped, and give up their places", async () => {
  const { anna, app, listen } = await openWithArticle();
  app.server.timeout = 200;
  const url = `${await listen()}/api/images`;
  const headers = { authorization: `Bearer ${anna.token}`, "content-type": "multipart/form-data; boundary=b" };
  const drops = [1, 2].map(() => {
    const call = request(url, { method: "POST", headers });
    call.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc');
    return once(call, "error");
  });
  expect(await Promise.all(drops)).toMatchObject(Array(2).fill([{ code: "ECONNRESET" }]));
  expect(await outcome(anna.upload(PICTURE))).toBe("201");
});

test("the last 200 MB of the disk are kept from pictures, and still take text", async () => {
  const { anna, boris, context, logs } = await openWithArticle();
  const statfs = spyOnFiles("statfs");
  statfs.mockResolvedValue({ bsize: MEGABYTE, bavail: 200 } as never);
  expect(await outcome(anna.upload(PICTURE))).toBe("503 unavailable");
  expect(logs.join()).toContain("DATA_DIR has too little free space");
  expect(readdirSync(mediaDir(context.settings))).toEqual([]);
  expect(await outcome(boris.post("/articles", { title: "T", body: "B" }))).toBe("201");

  statfs.mockResolvedValue({ bsize: MEGABYTE, bavail: 201 } as never);
  expect(await outcome(anna.upload(PICTURE))).toBe("201");
});
