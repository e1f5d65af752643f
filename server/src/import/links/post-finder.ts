import { posix } from "node:path";

import { fieldValues } from "@tenvotes/contract/tidy";

import { DAY } from "../../time";
import { addTo } from "../add-to";
import { dateInPath } from "../posts/parse-date";
import type { Post } from "../posts/post";
import { ADDRESS_FIELDS } from "../posts/post-date";
import { isLanguage, postNameOf } from "../posts/post-name";
import { folded, foldersAbove, parentOf } from "../source/source";

/** The post that a path, written in another post, leads to. */
export type PostFinder = (from: Post, path: string) => Post | undefined;

/** `/tags/tea` is not the post `tea.md`. */
const OTHER_PAGES = /^(?:tags?|categor(?:y|ies)|authors?|series|topics?|page|projects?|talks?|docs)$/;

/** One spelling for `/Tea/`, `tea.html` and `tea/index.md`. */
function keyOf(path: string): string {
  const bare = folded(posix.normalize(`/${path}`)).replace(/\.(?:html?|mdx?|markdown)$/, "");
  return bare.replace(/\/(?:index)?$/, "").slice(1);
}

function slugKeyOf(name: string): string {
  return keyOf(name).replace(/[^\p{L}\p{N}]+/gu, "-");
}

/** How well a post fits the rest of a path whose last part is its slug. Below zero, it is not the one meant. */
function fitOf(post: Post, steps: string[], language: string | undefined): number {
  const folders = [...folded(post.path).split("/"), ...fieldValues(post.frontMatter, "categories").map(folded)];
  const others = steps.slice(0, -1).filter((step) => !folders.includes(step));
  const date = dateInPath(steps.join("/"));
  if (others.some((step) => OTHER_PAGES.test(step))) return -1;
  if (date !== undefined && Math.abs(date - post.createdAt) >= 2 * DAY) return -1;
  const year = String(new Date(post.createdAt).getUTCFullYear());
  const isInLanguage = postNameOf(post.path).language === (steps.find(isLanguage) ?? language);
  return 2 * (steps.length - others.filter((step) => step !== year).length) + Number(isInLanguage);
}

/** Tries a post's file and the addresses that its front matter states, then its slug under any permalink pattern. */
export function postFinderFor(posts: Post[]): PostFinder {
  const byPath = new Map<string, Post[]>();
  const bySlug = new Map<string, Post[]>();
  for (const post of posts) {
    const { name, slug } = postNameOf(post.path);
    const addresses = ADDRESS_FIELDS.flatMap((key) => fieldValues(post.frontMatter, key)).map(keyOf);
    for (const key of [keyOf(post.path), ...addresses]) addTo(byPath, key, post);
    const slugs = [name, slug, ...addresses.map((address) => posix.basename(address))];
    for (const key of new Set(slugs.map(slugKeyOf))) addTo(bySlug, key, post);
  }

  return (from, path) => {
    const steps = keyOf(path).split("/");
    const { language } = postNameOf(from.path);
    const bases = [...(path.startsWith("/") ? [] : [parentOf(from.path)]), ...foldersAbove(from.path)];
    const exact = bases.map((base) => byPath.get(keyOf(`${base}/${path}`))).find(Boolean);
    // `tea.md` has the address `tea`, which its translations share.
    if (exact?.length === 1 && (posix.extname(path) !== "" || !language)) return exact[0];

    const slug = steps.at(-1) ?? "";
    const fits = [...new Set([...(exact ?? []), ...(bySlug.get(slugKeyOf(slug)) ?? [])])]
      .map((post) => ({ post, fit: fitOf(post, steps, language) }))
      .filter(({ fit }) => slug !== "" && fit >= 0)
      .sort((one, other) => other.fit - one.fit);
    const [best, second] = fits;
    const isTie = best && second?.fit === best.fit && parentOf(second.post.path) !== parentOf(best.post.path);
    return best && !isTie ? best.post : exact?.[0];
  };
}
