import { folded, type Entry, type Source } from "./source";

const indexes = new WeakMap<Entry[], Map<string, Entry>>();

function entryNamed(entries: Entry[], name: string): Entry | undefined {
  let index = indexes.get(entries);
  // Exact names come last, and so win.
  index ??= new Map([
    ...entries.map((entry) => [folded(entry.name), entry] as const),
    ...entries.map((entry) => [entry.name, entry] as const),
  ]);
  indexes.set(entries, index);
  return index.get(name) ?? index.get(folded(name));
}

/** Walks down from the root through listed names only, so no path can lead out. A refused entry ends the walk. */
export async function findFile(source: Source, path: string): Promise<Entry | undefined> {
  let entry: Entry | undefined;
  for (const name of path.split("/").filter(Boolean)) {
    if (entry && !entry.isFolder) return undefined;
    entry = entryNamed(await source.list(entry?.path ?? ""), name);
    if (!entry || entry.refusal) return entry;
  }
  return entry?.isFolder ? undefined : entry;
}
