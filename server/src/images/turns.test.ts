import { EventEmitter, once } from "node:events";

import { LIMITS } from "@tenvotes/contract";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { bodyOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { plain } from "../testing/pictures";
import * as converting from "./convert";
import { inspectUpload } from "./inspect";

const reallyConvert = converting.convertPicture;
let convertPicture;
beforeEach(() => void (convertPicture = vi.spyOn(converting, "convertPicture")));
afterEach(() => convertPicture.mockRestore());

const SMALL = await plain(8, 8).png().toBuffer();

/** The next conversion takes its place and keeps it until the returned function is called. */
function holdNextConversion() {
  const gate = new EventEmitter();
  const opened = once(gate, "open");
  convertPicture.mockImplementationOnce((upload) => reallyConvert({ ...upload, read: () => opened.then(upload.read) }));
  return () => gate.emit("open");
}

test("another's upload waits for one of a caller's many, and a side past the limit for none", async () => {
  const { anna, boris } = await openWithArticle();
  const release = holdNextConversion();
  const many = race(8, () => anna.upload(SMALL));
  await vi.waitFor(() => expect(convertPicture).toHaveBeenCalled(), 5000);

  const long = LIMITS.pictureSide + 1;
  for (const picture of [
    plain(long, 2).png(),
    plain(2, long).png(),
    plain(2, long).withMetadata({ orientation: 6 }).jpeg(),
  ]) {
    expect(await outcome(anna.upload(await picture.toBuffer()))).toBe("413 too_large");
  }
  const other = outcome(boris.upload(await plain(LIMITS.pictureSide, 2).png().toBuffer()));
  await vi.waitFor(() => expect(convertPicture).toHaveBeenCalledTimes(2), 5000);
  expect(convertPicture.mock.calls[1][0].header.width).toBe(LIMITS.pictureSide);
  release();
  expect([await other, await many]).toEqual(["201", { 201: 8 }]);
});

test("a small picture passes a huge one", async () => {
  const { anna, db } = await openWithArticle();
  const huge = await plain(6000, 5000).jpeg().toBuffer();
  const release = holdNextConversion();
  const slow = converting.convertPicture(await inspectUpload(db, async () => huge));
  expect(await outcome(anna.upload(SMALL))).toBe("201");
  release();
  expect(await slow).toMatchObject({ format: "jpeg" });
});

test("nothing is converted for a caller who is banned or past the day's uploads", async () => {
  const { anna, boris, db, appointModerator } = await openWithArticle();
  await bodyOf(anna.upload(SMALL));
  await db.updateTable("users").set({ uploads_used: 99 }).where("id", "=", anna.id).execute();
  await bodyOf((await appointModerator()).post("/moderation/ban", { userId: boris.id }));
  convertPicture.mockClear();
  expect(await race(5, () => anna.upload(SMALL))).toEqual({ 201: 1, "429 rate_limited": 4 });
  expect(await outcome(boris.upload(SMALL))).toBe("403 banned");
  expect(convertPicture).toHaveBeenCalledOnce();
});
