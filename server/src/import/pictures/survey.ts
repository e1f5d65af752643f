import { posix } from "node:path";

import { LIMITS, MEDIA_PATH } from "@tenvotes/contract";
import { listLinks, type Link } from "@tenvotes/contract/tidy";

import { MOST_STORED_BYTES } from "../../images/convert";
import { inspectUpload } from "../../images/inspect";
import { imageIdIn } from "../../images/names";
import { digest } from "../../secrets";
import type { Job } from "../job";
import { hasHost, localPathOf } from "../links/local-path";
import type { Post } from "../posts/post";
import { Skip, skipReason } from "../skip";
import { findFile } from "../source/find-file";
import { parentOf, readWithin, type Entry } from "../source/source";
import { findPictureFile } from "./find-picture";

export interface PictureFile {
  entry: Entry;
  /** Equal for one picture wherever it is used: its id in an export, and otherwise its digest. */
  identity: string;
  /** For an export's original, the facts of the first upload. */
  first?: { bytes: number; digest: string | null };
  /** The text points to the colour original, not to the copy that is shown. */
  isOriginal: boolean;
}

/** By `linkKey`: a picture, or the reason why it cannot be taken. */
export type Pictures<Taken> = Map<string, Taken | { refusal: string }>;

const IN_GITHUB =
  /^https:\/\/(?:raw\.githubusercontent\.com\/[^/]+\/[^/]+|github\.com\/[^/]+\/[^/]+\/(?:raw|blob))\/[^/]+/;
/** Originals were once stored at any size. */
const MOST_EXPORTED_BYTES = 10 * MOST_STORED_BYTES;

export function linkKey({ kind, destination }: Link): string {
  return `${kind} ${destination}`;
}

export function readPicture({ source }: Job, { entry, first }: Pick<PictureFile, "entry" | "first">): Promise<Buffer> {
  return readWithin(source, entry, first ? MOST_EXPORTED_BYTES : LIMITS.pictureBytes);
}

async function exportedPicture(job: Job, post: Post, link: Link): Promise<PictureFile | undefined> {
  const listed = post.exported?.pictures.find(({ file }) => MEDIA_PATH + file === link.destination);
  if (!listed) return undefined;
  const entry = await findFile(job.source, posix.join(parentOf(post.path), listed.file));
  if (!entry) throw new Skip("there is no such file");
  const first = { bytes: listed.bytes, digest: listed.digest ?? null };
  return { entry, first, identity: imageIdIn(listed.file), isOriginal: listed.file.includes("-original") };
}

async function blogPicture(job: Job, post: Post, { kind, destination }: Link): Promise<PictureFile | undefined> {
  if (kind === "picture" && destination.startsWith("data:")) throw new Skip("it is written into the text");
  if (kind === "link" && !/\.(?:jpe?g|png|webp)$/i.test(destination)) return undefined;
  // dev.to needs whole addresses, so posts kept on GitHub name their own files that way.
  const local = localPathOf(destination.replace(IN_GITHUB, ""), job.site);
  const entry = local && (await findPictureFile(job.source, post.path, local.path));
  if (!entry && kind === "picture" && !hasHost(destination)) throw new Skip("there is no such file in the blog's root");
  if (!entry) return undefined;
  const bytes = await readPicture(job, { entry });
  await inspectUpload(job.context.db, async () => bytes);
  return { entry, identity: digest(bytes), isOriginal: kind === "link" };
}

/** Finds the local pictures that a post shows or links to, and looks at their headers. Nothing is converted yet. */
export async function surveyPictures(job: Job, post: Post): Promise<Pictures<PictureFile>> {
  const pictures: Pictures<PictureFile> = new Map();
  const shown = new Set<string>();
  for (const [key, link] of new Map(listLinks(post.body).map((link) => [linkKey(link), link]))) {
    try {
      const file = await (post.exported ? exportedPicture : blogPicture)(job, post, link);
      if (file) pictures.set(key, file);
      if (file && link.kind === "picture") shown.add(file.identity);
    } catch (error) {
      pictures.set(key, { refusal: skipReason(error) });
    }
  }
  if (shown.size > LIMITS.picturesPerArticle) {
    throw new Skip(`it has ${shown.size} pictures, and an article can show at most ${LIMITS.picturesPerArticle}`);
  }
  return pictures;
}
