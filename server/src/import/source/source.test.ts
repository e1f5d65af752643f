import { execFileSync } from "node:child_process";
import { symlink } from "node:fs/promises";
import { join } from "node:path";

import { makeZip } from "client-zip";
import { expect, test } from "vitest";

import { articlesOf, importAs, post, saveZip, writeFiles, zipOf } from "../../testing/blog";
import { openCommunity } from "../../testing/community";
import { plain } from "../../testing/pictures";

const picture = await plain(4, 4).png().toBuffer();

async function importInto(from: string) {
  const community = await openCommunity();
  const anna = await community.join("anna");
  const report = await importAs(community, anna, from).catch((error: Error) => error);
  return { report: String(report), articles: await articlesOf(anna) };
}

test("nothing is read outside the blog's root, and links within it work", async () => {
  const body =
    "![1](../../secret.png) ![2](/../secret.png) ![3](out.png) ![4](away/secret.png) ![5](pipe.png) ![6](in.png)";
  const folder = await writeFiles({
    "secret.png": picture,
    "secret.md": post("title: Secret"),
    "blog/.git/HEAD": "",
    "blog/own.png": picture,
    "blog/posts/a.md": post("title: A", body),
  });
  const posts = join(folder, "blog/posts");
  const links = {
    "out.png": "../../secret.png",
    "out.md": "../../secret.md",
    away: "../..",
    loop: ".",
    "in.png": "../own.png",
    "lost.md": "none",
  };
  for (const [name, target] of Object.entries(links)) await symlink(target, join(posts, name));
  execFileSync("mkfifo", [join(posts, "pipe.png"), join(posts, "pipe.md")]);

  const { report, articles } = await importInto(posts);
  expect(articles).toMatchObject([{ body: expect.stringMatching(/^1 2 3 4 5 !\[6\]\(\/media/) }]);
  expect(report).toMatch(
    /away: .*outside.*\n.*loop: .*not followed\n.*lost\.md: .*\n.*out\.md: .*outside.*\n.*pipe\.md: .*ordinary/,
  );
});

test("with no .git or settings above it, the given folder is the root", async () => {
  const folder = await writeFiles({ "up.png": picture, "posts/a.md": post("title: A", "![up](../up.png)") });
  expect((await importInto(join(folder, "posts"))).articles).toMatchObject([{ body: "up\n" }]);
});

test("a zip of a repository is read as the repository is, but for its symbolic links", async () => {
  const zip = makeZip([
    { name: "blog-main/_config.yml", input: "" },
    { name: "blog-main/_posts/2020-01-05-чай.md", input: post("title: A", "![](/images/ёж.png)") },
    { name: "blog-main/images/ёж.png", input: picture },
    { name: "blog-main/_posts/link.md", input: "../README.md", mode: 0o120777 },
    { name: "__MACOSX/blog-main/_posts/._a.md", input: "\0" },
  ]);
  const { report, articles } = await importInto(await saveZip(Buffer.from(await new Response(zip).arrayBuffer())));
  expect(articles).toMatchObject([{ title: "A", images: [{ width: 4 }] }]);
  expect(report).toMatch(/link\.md: it is a symbolic link\n\n.*\n1 imported/);
});

/** A good post, and after it a file whose record in the zip's directory has these fields changed. */
async function withLastRecord(changes: Record<number, number>) {
  const zip = await zipOf({ "a.md": post("title: A"), "z.md": post("title: Z") });
  for (const [offset, value] of Object.entries(changes))
    zip.writeUInt32LE(value, zip.lastIndexOf("PK\x01\x02") + Number(offset));
  return zip;
}
const [FLAGS_AND_METHOD, CHECKSUM, SIZE] = [8, 16, 24];
const DEFLATED = 8 << 16;

test.each([
  ["a path that climbs", () => zipOf({ "a.md": post("title: A"), "b/../../z.md": "z" }), "escapes"],
  ["a Windows path that climbs", () => zipOf({ "a.md": post("title: A"), "..\\z.md": "z" }), "escapes"],
  ["a path from the root", () => zipOf({ "a.md": post("title: A"), "/z.md": "z" }), "escapes"],
  ["a false size", () => withLastRecord({ [SIZE]: 5 }), "size"],
  ["the size of a bomb", () => withLastRecord({ [FLAGS_AND_METHOD]: DEFLATED, [SIZE]: 2 ** 31 }), "50 times its own"],
  ["data that does not unpack", () => withLastRecord({ [FLAGS_AND_METHOD]: DEFLATED }), "false size or is damaged"],
  ["a wrong checksum", () => withLastRecord({ [CHECKSUM]: 1 }), "damaged"],
  ["no zip in it", async () => Buffer.from("words"), "not a zip"],
])("a zip with %s is refused before anything is imported", async (_, make, cause) => {
  const { report, articles } = await importInto(await saveZip(await make()));
  expect(report).toMatch(new RegExp(`is refused, and nothing was imported: .*${cause}`));
  expect(articles).toEqual([]);
});
