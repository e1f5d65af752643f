import { gunzipSync } from "node:zlib";

import { expect, test } from "vitest";

import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";

function unless(etag: unknown) {
  return { "if-none-match": String(etag) };
}

test("a long answer is compressed for a client that accepts it, and a short one is not", async () => {
  const { app, guest, anna, article: short } = await openWithArticle();
  const long = await anna.publish({ body: "Чай и tea. ".repeat(500) });
  const fetch = ({ id }, accepted) =>
    app.inject({ url: `/api/articles/${id}`, headers: { "accept-encoding": accepted } });

  const { headers, rawPayload } = await fetch(long, "br, gzip");
  expect(headers).toMatchObject({ "content-encoding": "gzip", "content-length": String(rawPayload.length) });
  expect(headers.vary).toBe("Authorization, Accept-Encoding");
  expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual(await guest.read(`/articles/${long.id}`));

  for (const refusing of ["identity", "gzip;q=0"]) expect((await fetch(long, refusing)).json()).toEqual(long);
  expect((await fetch(short, "gzip")).json()).toEqual(short);
});

test("an unchanged answer revalidates, and a changed one is sent", async () => {
  const { app, guest, boris, article } = await openWithArticle();
  const { headers } = await guest.get("/articles");
  expect(headers["cache-control"]).toBe("private, no-cache");
  expect(await guest.get("/articles", undefined, unless(`"other", ${headers.etag}`))).toMatchObject({
    status: 304,
    body: "",
    headers: { etag: headers.etag },
  });
  expect((await app.inject({ method: "HEAD", url: "/api/articles", headers: unless(headers.etag) })).statusCode).toBe(
    200,
  );

  await boris.vote(article, 1);
  expect((await guest.get("/articles", undefined, unless(headers.etag))).body.items).toMatchObject([{ plus: 1 }]);
});

test("one account's tag confirms nothing to another, or to nobody", async () => {
  const { guest, anna, boris, article } = await openWithArticle();
  await anna.put(`/favorites/${article.id}`);
  for (const path of ["/me", "/favorites", `/articles/${article.id}`]) {
    const { etag } = (await anna.get(path)).headers;
    expect(await boris.get(path, undefined, unless(etag))).toMatchObject({ status: 200, body: await boris.read(path) });
    expect((await guest.get(path, undefined, unless(etag))).status).not.toBe(304);
  }
});

test("a write and a refusal are never revalidated", async () => {
  const { anna } = await openWithArticle();
  const { etag } = (await anna.get("/me")).headers;
  expect(await outcome(anna.patch("/me", {}, unless(etag)))).toBe("200");
  expect((await anna.get("/articles/none")).headers).not.toHaveProperty("etag");
});
