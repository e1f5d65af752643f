import { addTo } from "../add-to";
import { MARKDOWN, NOT_WRITTEN } from "../posts/find-posts";
import { postNameOf } from "../posts/post-name";
import { folded, type Entry, type Source } from "../source/source";

type Index = Map<string, Entry[]>;

const indexes = new WeakMap<Source, Index>();

/** A folder that is a post keeps its files to itself, so that no post gets another's `cover.png`. */
async function addFolder(source: Source, folder: string, index: Index): Promise<Index> {
  const entries = (await source.list(folder)).filter(
    ({ name, isLink, refusal }) => !NOT_WRITTEN.test(name) && !isLink && !refusal,
  );
  const isPost = entries.some(({ path }) => MARKDOWN.test(path) && postNameOf(path).isBundle);
  for (const entry of entries) {
    if (entry.isFolder) await addFolder(source, entry.path, index);
    else if (!isPost) addTo(index, folded(entry.name), entry);
  }
  return index;
}

/**
 * A blog's own template tag, or a notes app, may give only a picture's name. It means the one file of that name in the
 * blog, or of several the one whose path has most in common with the post's.
 */
export async function findByName(source: Source, postPath: string, name: string): Promise<Entry | undefined> {
  const index = indexes.get(source) ?? (await addFolder(source, "", new Map()));
  indexes.set(source, index);
  const steps = [...postPath.split("/"), postNameOf(postPath).slug];
  const [best, second] = (index.get(folded(name)) ?? [])
    .map((entry) => ({ entry, shared: entry.path.split("/").filter((step) => steps.includes(step)).length }))
    .sort((one, other) => other.shared - one.shared);
  return best?.shared === second?.shared ? undefined : best?.entry;
}
