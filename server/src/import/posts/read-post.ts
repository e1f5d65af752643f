import { fieldValues, readFrontMatter, tidy, type FrontMatter } from "@tenvotes/contract/tidy";

import { isoTime } from "../../time";
import { Skip } from "../skip";
import { readText, type Entry, type Source } from "../source/source";
import { traitsOf } from "../traits";
import { withYamlFrontMatter } from "./other-front-matter";
import type { PageCheck } from "./pages";
import type { Post } from "./post";
import { dateOfPost, otherDate } from "./post-date";
import { postNameOf } from "./post-name";
import { isExported, readExported } from "./read-exported";
import { tidyNotes } from "./tidy-notes";

export interface Reading {
  source: Source;
  timeZone: string;
  pageCheck: PageCheck;
  now: number;
}

const DRAFT_MARKS = {
  draft: /^(?:true|yes|on|1)$/i,
  published: /^(?:false|no|off|0)$/i,
  status: /^(?:draft|private)$/i,
};

function isDraft(path: string, frontMatter: FrontMatter): boolean {
  const isMarked = Object.entries(DRAFT_MARKS).some(([key, mark]) => mark.test(fieldValues(frontMatter, key)[0] ?? ""));
  return isMarked || /(?:^|\/)_?drafts\//i.test(path);
}

function readBlogPost({ source, timeZone, pageCheck, now }: Reading, { path, modifiedAt }: Entry, text: string): Post {
  const { frontMatter, body: writtenBody } = readFrontMatter(text);
  if (isDraft(path, frontMatter)) throw new Skip("it is a draft");
  const notes: string[] = [];
  const date = dateOfPost(path, frontMatter, timeZone, notes);
  const page = pageCheck(path, frontMatter, date !== undefined);
  if (page) throw new Skip(page);
  if (date === undefined) notes.push("it has no date, so its file's time is used");

  const tidied = tidy({ title: "", body: text, tags: [] });
  const title =
    tidied.title ||
    postNameOf(path)
      .slug.replace(/[-_]+/g, " ")
      .replace(/^./u, (first) => first.toUpperCase());
  if (!tidied.title) notes.push("it has no title, so its file's name is used");

  const createdAt = date ?? Math.min(modifiedAt, now);
  const edited = otherDate("edit", frontMatter, timeZone) ?? createdAt;
  return {
    path,
    frontMatter,
    title,
    body: tidied.body,
    tags: tidied.tags,
    createdAt,
    editedAt: edited > createdAt && edited <= now ? edited : null,
    traits: traitsOf({ place: `${source.location}/${path}`, path, title, date, text: writtenBody.trim() }),
    notes: [...notes, ...tidyNotes(tidied)],
  };
}

/** Throws `Skip` for a file that is not to be published. */
export async function readPost(reading: Reading, entry: Entry): Promise<Post> {
  const text = withYamlFrontMatter(await readText(reading.source, entry));
  const { frontMatter, body } = readFrontMatter(text);
  if (frontMatter.status === "broken") {
    throw new Skip(`its front matter cannot be read at line ${frontMatter.line}: ${frontMatter.reason}`);
  }

  const post = isExported(frontMatter)
    ? readExported(entry.path, frontMatter, body)
    : readBlogPost(reading, entry, text);
  const due = Math.max(post.createdAt, otherDate("release", frontMatter, reading.timeZone) ?? post.createdAt);
  if (due > reading.now) throw new Skip(`its date, ${isoTime(due)}, is in the future`);
  const expiry = otherDate("expiry", frontMatter, reading.timeZone) ?? Infinity;
  if (expiry <= reading.now) throw new Skip(`it expired at ${isoTime(expiry)}`);
  return post;
}
