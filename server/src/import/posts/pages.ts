import { posix } from "node:path";

import { fieldValues, type FrontMatter } from "@tenvotes/contract/tidy";

import { foldersAbove, parentOf } from "../source/source";
import type { Found } from "./find-posts";
import { postNameOf } from "./post-name";

const REPOSITORY_FILE = /^(?:readme|licen[sc]e|copying|changelog|contributing|code[-_]of[-_]conduct)\b/i;
const IN_CAPITALS = /^[A-Z_-]+\.md$/;
const SITE_PAGE = /^(?:about|contacts?|privacy|search|archives?|404|index)$/i;
/** Where a generator keeps posts, under the site's root. The first that holds any file counts. */
const POST_FOLDERS = [
  /(?:^|\/)_posts\//,
  /^(?:src\/)?content\/(?:posts?|blog|articles)\//,
  /^(?:content|blog-posts)\//,
];

/** Why a file is a page of the site or of its repository, if it is. */
export type PageCheck = (path: string, frontMatter: FrontMatter, isDated: boolean) => string | undefined;

export function pageCheckFor({ files, siteRoots }: Found): PageCheck {
  function withinSite(path: string): string {
    const root = foldersAbove(path).findLast((folder) => siteRoots.includes(folder));
    return root ? path.slice(root.length + 1) : path;
  }
  const paths = files.map(({ path }) => path);
  const postFolder = POST_FOLDERS.find((pattern) => paths.some((path) => pattern.test(withinSite(path))));
  // The folders that hold posts, as against the folders that are posts.
  const sections = new Set(paths.flatMap((path) => foldersAbove(postNameOf(path).isBundle ? parentOf(path) : path)));
  const parents = new Set(paths.flatMap((path) => foldersAbove(parentOf(path))));

  return (path, frontMatter, isDated) => {
    const file = posix.basename(path);
    const { name, isBundle } = postNameOf(path);
    const isAmongPosts = postFolder?.test(withinSite(path)) ?? true;
    const isAtTop = /^(?:content\/)?[^/]+$/.test(withinSite(isBundle ? parentOf(path) : path));
    const kinds = ["layout", "type", "template"].flatMap((key) => fieldValues(frontMatter, key));
    const isAboveOthers = parents.has(parentOf(path));
    const isOfRepository = REPOSITORY_FILE.test(file) || (isAtTop && isAboveOthers && IN_CAPITALS.test(file));
    const isSitePage = SITE_PAGE.test(name) && (postFolder ? isAtTop : isAboveOthers && !isDated);

    if (/^_index\./i.test(file)) return "it is a section's index page, not a post";
    if (isOfRepository && frontMatter.status === "none") return "it describes the repository, and is not a post";
    if (/(?:^|\/)_posts\//.test(path)) return undefined;
    if (isSitePage || (kinds.includes("page") && !(isDated && isAmongPosts)))
      return "it is a page of the site, not a post";
    if (isDated) return undefined;
    if (/^(?:index|readme)\./i.test(file) && sections.has(parentOf(path))) return "it is an index page, not a post";
    return isAmongPosts
      ? undefined
      : "it has no date and lies outside the posts' folder; to import it, give its own folder";
  };
}
