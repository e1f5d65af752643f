import type { Report } from "../report";
import { isSiteRoot } from "../source/site-root";
import type { Entry, Source } from "../source/source";

export const MARKDOWN = /\.(?:mdx?|markdown|mdown|mkdn?|mdwn)$/i;
const JEKYLL_HTML = /(?:^|\/)_posts\/.*\.html?$/i;
const OTHER_MARKUP = /\.(?:textile|rst|adoc|asciidoc|org|rmd|ipynb)$/i;
export const NOT_WRITTEN = /^(?:\..*|node_modules|_site|__MACOSX)$/;
/** Only at a site's root: further down, `themes` may be a post about them. */
const GENERATOR_FOLDERS = /^_?(?:themes?|layouts|includes|archetypes|templates|scaffolds|vendor|resources|sass|data)$/;

export interface Found {
  files: Entry[];
  /** The given folder, and those in it that have a generator's settings. */
  siteRoots: string[];
}

/** The files under the given folder that may be posts, in the order of their paths. */
export async function findPostFiles(source: Source, report: Report): Promise<Found> {
  const files = new Map<string, Entry>();
  const siteRoots = new Set([""]);

  async function walk(folder: string): Promise<void> {
    const entries = await source.list(folder);
    const names = entries.map(({ name }) => name);
    const isSite = isSiteRoot(names) || names.includes("_posts");
    if (isSite) siteRoots.add(folder);
    for (const entry of entries) {
      const { name, path, isFolder, isLink, refusal } = entry;
      if (NOT_WRITTEN.test(name) || (isFolder && isSite && GENERATOR_FOLDERS.test(name))) continue;
      if (MARKDOWN.test(name) || JEKYLL_HTML.test(path)) {
        if (!isFolder) files.set(path, entry);
      } else if (refusal && (isFolder || !name.includes("."))) report.skip(path, refusal);
      else if (OTHER_MARKUP.test(name)) report.skip(path, "it is not markdown");
      if (isFolder && isLink) report.skip(`${folder}/${name}`.replace(/^\//, ""), "a link to a folder is not followed");
      else if (isFolder && !refusal) await walk(path);
    }
  }

  await walk(source.start);
  const sorted = [...files.values()].sort((one, other) => one.path.localeCompare(other.path, "en", { numeric: true }));
  return { files: sorted, siteRoots: [...siteRoots] };
}
