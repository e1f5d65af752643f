import { unescape } from "node:querystring";

/** A destination within the blog: `path` is decoded, and starts with a slash if it is from the site's root. */
export interface LocalPath {
  path: string;
  /** With its `#`, or empty. */
  fragment: string;
}

const HAS_HOST = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i;

export function hasHost(destination: string): boolean {
  return HAS_HOST.test(destination);
}

function hostOf(url: URL): string {
  return url.hostname.replace(/^www\./, "");
}

/** Nothing for a destination on another site. */
export function localPathOf(destination: string, site: URL | undefined): LocalPath | undefined {
  const [, path = "", fragment = ""] = /^([^?#]*)[^#]*(.*)$/s.exec(destination) ?? [];
  if (!hasHost(path)) return { path: unescape(path).replaceAll("\\", "/"), fragment };
  const url = site && URL.parse(path, site.href);
  if (!url || hostOf(url) !== hostOf(site) || !url.pathname.startsWith(site.pathname)) return undefined;
  return { path: unescape(url.pathname), fragment };
}
