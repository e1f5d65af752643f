import { posix } from "node:path";

import { postNameOf } from "../posts/post-name";
import { findFile } from "../source/find-file";
import { foldersAbove, parentOf, type Entry, type Source } from "../source/source";
import { findByName } from "./find-by-name";

/** The folders whose files a generator serves from the site's root. */
const SERVED_FOLDERS = ["", "static", "public", "content", "assets", "src", "source"];

function* placesOf(postPath: string, path: string): Generator<string> {
  const folder = parentOf(postPath);
  const { name, slug } = postNameOf(postPath);
  if (!path.startsWith("/")) yield* [posix.join(folder, path), posix.join(folder, name, path)];

  // A path may also climb from the page's address to the site's root, or start with the site's base path.
  const steps = posix.normalize(`/${path}`).split("/").slice(1);
  for (const fromRoot of steps.length > 2 ? [steps, steps.slice(1)] : [steps]) {
    for (const root of foldersAbove(postPath)) {
      for (const served of SERVED_FOLDERS) yield posix.join(root, served, ...fromRoot);
    }
  }
  // A bundle's picture, named by the post's permalink.
  if (steps.includes(slug)) yield posix.join(folder, ...steps.slice(steps.lastIndexOf(slug) + 1));
}

export async function findPictureFile(source: Source, postPath: string, path: string): Promise<Entry | undefined> {
  for (const place of placesOf(postPath, path)) {
    const file = await findFile(source, place);
    if (file) return file;
  }
  return path.includes("/") ? undefined : findByName(source, postPath, path);
}
