import { articleRoute, classifyLink } from "@tenvotes/contract";
import { fieldValues } from "@tenvotes/contract/tidy";

import type { Post } from "../posts/post";
import { hasHost, localPathOf } from "./local-path";
import { postFinderFor } from "./post-finder";

/** A link's new destination, `null` if only its text can stay, or `undefined` if it is right as it is. */
export type LinkRewriter = (from: Post, destination: string, idOf: ArticleIds) => string | null | undefined;
export type ArticleIds = (post: Post) => string | undefined;

/** A site in a folder of its host has its root there, and Tidy up has taken out the tags that said so. */
function underBasePath({ pathname }: URL, path: string): string {
  const base = pathname.replace(/\/$/, "");
  return path.startsWith("/") && !path.startsWith(`${base}/`) ? base + path : path;
}

function onOldSite(site: URL, from: Post, destination: string): string | undefined {
  const [page] = ["path", "permalink", "url"].flatMap((key) => fieldValues(from.frontMatter, key));
  // Only the front matter can say what a relative address was relative to.
  if ((!page && !destination.startsWith("/")) || /\.mdx?(?:#|$)/.test(destination)) return undefined;
  const base = URL.parse(underBasePath(site, page?.replace(/(?<!\/|\.html)$/, "/") ?? ""), site.href);
  return URL.parse(underBasePath(site, destination), base?.href)?.href;
}

/** `posts` has those too that are past a limit, so that a link to one does not lead to its namesake. */
export function linkRewriterFor(posts: Post[], site: URL | undefined): LinkRewriter {
  const findPost = postFinderFor(posts);
  const exported = new Map(posts.flatMap((post) => (post.exported ? [[articleRoute(post.exported.id), post]] : [])));

  return (from, destination, idOf) => {
    const local = localPathOf(destination, site);
    if (!local || local.path === "") return undefined;
    const target = from.exported ? exported.get(local.path) : findPost(from, local.path);
    const id = target && idOf(target);
    if (id && from.exported) return id === target.exported?.id ? undefined : articleRoute(id) + local.fragment;
    if (id) return articleRoute(id) + local.fragment;
    if (from.exported || hasHost(destination) || classifyLink(destination, "").kind === "outside") return undefined;
    return (site && onOldSite(site, from, destination)) ?? null;
  };
}
