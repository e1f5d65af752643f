import { randomBytes } from "node:crypto";

import { newArticleSchema } from "@tenvotes/contract";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";

import { articlesOf, importAs, saveZip, writeFiles, zipOf } from "../testing/blog";
import { bodyOf } from "../testing/client";
import { openCommunity, type Member } from "../testing/community";
import { plain, showing, uploadPlain } from "../testing/pictures";
import { unzip } from "../testing/unzip";
import { DAY } from "../time";

function noise(side: number) {
  return sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } });
}

/** All that has to come back: every field but the author, and the originals' bytes. */
async function writingOf(member: Member) {
  const articles = await articlesOf(member);
  const originals = new Map();
  for (const { originalUrl } of articles.flatMap(({ images }) => images)) {
    originals.set(originalUrl, (await member.send("GET", originalUrl)).bytes.toString("base64"));
  }
  return { articles: articles.map((article) => ({ ...article, author: null, revision: null })), originals };
}

async function importElsewhere(from: string) {
  const community = await openCommunity();
  community.clock.advance(30 * DAY);
  const member = await community.join("moved");
  const report = await importAs(community, member, from);
  expect([...report.skipped, ...report.changed]).toEqual([]);
  return member;
}

function articleWith(pictures: { id: string; displayUrl: string; originalUrl: string }[]) {
  const address = fc.constantFrom(
    ...pictures.flatMap(({ displayUrl, originalUrl }) => [displayUrl, originalUrl]),
    pictures[0].displayUrl.replace("/media/", ""),
    pictures[0].displayUrl.replace("/media", "&#47;media"),
    "./absent.png",
  );
  const forms = [
    "![a](@)",
    '![a](<@> "A title")',
    "[a](@)",
    "`![a](@)`",
    "\n```\n![a](@)\n```\n",
    "![r]\n\n[r]: @\n\n",
    "@",
    "[^1]\n\n[^1]: ![a](@)\n\n",
    "\n\n| a |\n|---|\n| ![a](@) |\n\n",
  ];
  const marks = fc.constantFrom(
    "---\n",
    "+++\n",
    "title: x\n",
    "\n",
    "\n\n",
    "  \n",
    "    ",
    "\t",
    "# ",
    "<b>",
    "{% raw %}",
    '"',
    "'",
    "\\",
    ": ",
    "\u2028",
    "\u0085",
    "\uFEFF",
    "null",
  );
  const words = fc.oneof(marks, fc.string({ unit: "binary", maxLength: 6 }), fc.string());
  const link = fc.tuple(fc.constantFrom(...forms), address).map(([form, to]) => form.replace("@", to));
  const joined = (part) => fc.array(part, { minLength: 1, maxLength: 8 }).map((parts) => parts.join(""));
  const tags = fc.subarray(["no", "true", "1.10", "c#", "ёлки", "2020-01-05", "null"], { maxLength: 5 });
  return fc
    .record({ title: joined(words), body: joined(fc.oneof(words, link)), tags })
    .filter((article) => newArticleSchema.safeParse(article).success);
}

test("an export comes back exactly in another community", async () => {
  const anna = await (await openCommunity()).join("anna");
  const uploads = [
    plain(8, 8, "#0000").png(),
    plain(1200, 8).webp(),
    noise(420).jpeg({ quality: 100, chromaSubsampling: "4:4:4" }),
  ];
  const pictures = [];
  for (const upload of uploads) pictures.push(await bodyOf(anna.upload(await upload.toBuffer())));
  expect(pictures.map(({ isLarge }) => isLarge)).toEqual([false, true, true]);

  for (const [index, article] of fc.sample(articleWith(pictures), { seed: 12, numRuns: 150 }).entries()) {
    const { id } = await anna.publish(index % 5 === 0 ? {} : article);
    if (index % 5 === 0) await bodyOf(anna.patch(`/articles/${id}`, article));
  }
  const moved = await importElsewhere(await saveZip((await anna.get("/me/export")).bytes));
  expect(await writingOf(moved)).toEqual(await writingOf(anna));
});

test("an export is recognised unzipped, and zipped again inside a folder", async () => {
  const anna = await (await openCommunity()).join("anna");
  await anna.publish({
    title: "About",
    body: `---\ntitle: Not mine\n---\n<b>raw</b>  \n${showing(await uploadPlain(anna))}`,
  });
  const files = await unzip((await anna.get("/me/export")).bytes);
  const nested = Object.fromEntries(Object.entries(files).map(([name, bytes]) => [`drafts/${name}`, bytes]));
  for (const from of [await writeFiles(files), await saveZip(await zipOf(nested))]) {
    expect(await writingOf(await importElsewhere(from))).toEqual(await writingOf(anna));
  }
});

test("in its own community an export adds nothing for its author, and is a copy for someone else", async () => {
  const community = await openCommunity();
  const [anna, boris] = [await community.join("anna"), await community.join("boris")];
  const first = await anna.publish({ body: showing(await uploadPlain(anna)) });
  const second = await anna.publish({ body: `[First](/article/${first.id}#top)` });
  const zip = await saveZip((await anna.get("/me/export")).bytes);
  await bodyOf(anna.delete(`/articles/${second.id}`));
  expect(await importAs(community, anna, zip)).toMatchObject({ imported: 0, present: 1 });

  await importAs(community, boris, zip);
  expect(await importAs(community, boris, zip)).toMatchObject({ imported: 0, present: 2 });
  const [one, two] = await articlesOf(boris);
  expect([one.body, two.body]).toEqual([showing(one.images[0]), `[First](/article/${one.id}#top)`]);
  expect(one.images[0].id).not.toBe(first.images[0].id);
});
