import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { makeZip } from "client-zip";

import { importBlog } from "../import/import-blog";
import { openCommunity, type Community, type Member } from "./community";
import { scratchFolder } from "./storage";

export type Files = Record<string, string | Buffer>;

export function post(fields: string, body = "Some words.") {
  return `---\n${fields}\n---\n\n${body}\n`;
}

export async function writeFiles(files: Files, folder?: string) {
  folder ??= await scratchFolder();
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), content);
  }
  return folder;
}

export async function zipOf(files: Files) {
  const entries = Object.entries(files).map(([name, input]) => ({ name, input }));
  return Buffer.from(await new Response(makeZip(entries)).arrayBuffer());
}

export async function saveZip(zip: Buffer) {
  return join(await writeFiles({ "blog.zip": zip }), "blog.zip");
}

/** A member's whole articles, oldest first. */
export async function articlesOf(member: Member) {
  const cards = await member.readAll(`/articles?authorId=${member.id}`);
  return Promise.all(cards.reverse().map(({ id }) => member.read(`/articles/${id}`)));
}

export function importAs({ context }: Community, { username }: Member, from: string, isDryRun = false) {
  return importBlog(context, { username, from, isDryRun });
}

/** A new community, into which anna has imported these files, or the folder `given` among them. */
export async function openWithBlog(files: Files, given = "") {
  const community = await openCommunity();
  const anna = await community.join("anna");
  const folder = await writeFiles(files);
  const report = await importAs(community, anna, join(folder, given));
  const articles = await articlesOf(anna);
  return {
    ...community,
    anna,
    folder,
    articles,
    titled: Object.fromEntries(articles.map((article) => [article.title, article])),
    skipped: Object.fromEntries(report.skipped),
    changed: Object.fromEntries(report.changed),
    again: (from = join(folder, given)) => importAs(community, anna, from),
  };
}
