import { readdir } from "node:fs/promises";

import { expect, test } from "vitest";

import { mediaDir } from "../data-dir";
import { bodyOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { plain, showing, uploadPlain } from "../testing/pictures";
import { DAY } from "../time";

test("an article's images are those that its body shows, each once", async () => {
  const { anna } = await openWithArticle();
  const [first, second, quoted] = [await uploadPlain(anna), await uploadPlain(anna), await uploadPlain(anna)];
  const body = `${showing(second, first, second)}\n\n\`${showing(quoted)}\`\n\n![remote](https://other.example/a.png)`;
  const { id, images } = await anna.publish({ body });
  expect(images).toEqual([second, first]);
  expect((await bodyOf(anna.patch(`/articles/${id}`, { body: showing(quoted) }))).images).toEqual([quoted]);
});

test("a body may show ten pictures, all its author's own", async () => {
  const { anna, boris } = await openWithArticle();
  const own = await Promise.all(Array.from({ length: 11 }, () => uploadPlain(boris)));
  const publish = (body: string) => boris.post("/articles", { title: "Pictures", body });
  for (const body of [
    showing(...own),
    showing(await uploadPlain(anna)),
    "![x](/media/none.png)",
    `![x](${own[0].displayUrl}/..)`,
  ]) {
    expect(await publish(body)).toMatchObject({ status: 400, body: { fields: { body: expect.any(String) } } });
  }
  expect(await outcome(publish(showing(...own.slice(1))))).toBe("201");
});

test("a user has 100 uploads a day, and a refused one leaves no file", async () => {
  const { anna, clock, context } = await openWithArticle();
  const file = await plain(2, 2).png().toBuffer();
  expect(await race(102, () => anna.upload(file))).toEqual({ 201: 100, "429 rate_limited": 2 });
  expect(await readdir(mediaDir(context.settings))).toHaveLength(200);
  clock.advance(DAY / 2);
  expect(await outcome(anna.upload(file))).toBe("201");
});

test("an upload without a whole file in the field `file` is invalid", async () => {
  const { anna } = await openWithArticle();
  const cutShort = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  for (const call of [
    anna.upload(await plain(2, 2).png().toBuffer(), "photo"),
    anna.post("/images", { file: "a.jpg" }),
    anna.post("/images"),
    anna.post("/images", "x", { "content-type": "multipart/form-data" }),
    anna.post("/images", cutShort, { "content-type": "multipart/form-data; boundary=b" }),
  ]) {
    expect(await outcome(call)).toBe("400 invalid");
  }
});
