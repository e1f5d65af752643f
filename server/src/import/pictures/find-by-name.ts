import { addTo } from "../add-to";
import { MARKDOWN, NOT_WRITTEN } from "../posts/find-posts";
import { postNameOf } from "../posts/post-name";
import { folded, foldersAbove, type Entry, type Source } from "../source/source";

/** Files by name. `within` is the folder whose posts may use one, so that no bundle gets another's `cover.png`. */
type Index = Map<string, { entry: Entry; within: string }[]>;

const indexes = new WeakMap<Source, Index>();

async function addFolder(source: Source, folder: string, above: string, index: Index): Promise<Index> {
  const entries = await source.list(folder);
  const within = entries.some(({ path }) => MARKDOWN.test(path) && postNameOf(path).isBundle) ? folder : above;
  for (const entry of entries.filter(({ name, isLink, refusal }) => !NOT_WRITTEN.test(name) && !isLink && !refusal)) {
    if (entry.isFolder) await addFolder(source, entry.path, within, index);
    else addTo(index, folded(entry.name), { entry, within });
  }
  return index;
}

/**
 * A blog's own template tag, or a notes app, may give only a picture's name. It means the one file of that name in the
 * blog, or of several the one whose path has most in common with the post's.
 */
export async function findByName(source: Source, postPath: string, name: string): Promise<Entry | undefined> {
  const index = indexes.get(source) ?? (await addFolder(source, "", "", new Map()));
  indexes.set(source, index);
  const steps = [...postPath.split("/"), postNameOf(postPath).slug];
  const [best, second] = (index.get(folded(name)) ?? [])
    .filter(({ within }) => foldersAbove(postPath).includes(within))
    .map(({ entry }) => ({ entry, shared: entry.path.split("/").filter((step) => steps.includes(step)).length }))
    .sort((one, other) => other.shared - one.shared);
  return best?.shared === second?.shared ? undefined : best?.entry;
}
