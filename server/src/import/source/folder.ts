import { accessSync, constants, lstatSync, readdirSync, realpathSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { dirname, isAbsolute, join, relative, sep } from "node:path";

import { codeOf } from "../../operator-error";
import { Skip } from "../skip";
import { isSiteRoot } from "./site-root";
import type { Entry, Source } from "./source";

function namesIn(folder: string): string[] {
  try {
    return readdirSync(folder);
  } catch {
    return [];
  }
}

function findRoot(folder: string): string | undefined {
  if (isSiteRoot(namesIn(folder))) return folder;
  return dirname(folder) === folder ? undefined : findRoot(dirname(folder));
}

function pathWithin(root: string, place: string): string | undefined {
  const steps = relative(root, place);
  return isAbsolute(steps) || steps.split(sep)[0] === ".." ? undefined : steps.replaceAll(sep, "/");
}

function entryOf(root: string, folder: string, name: string): Entry {
  const path = folder ? `${folder}/${name}` : name;
  const entry = { name, path, isFolder: false, isLink: false, bytes: 0, modifiedAt: 0 };
  try {
    entry.isLink = lstatSync(join(root, path)).isSymbolicLink();
    const target = entry.isLink ? pathWithin(root, realpathSync(join(root, path))) : path;
    if (target === undefined) return { ...entry, refusal: "it is a symbolic link that leads outside the blog's root" };
    const stats = lstatSync(join(root, target));
    if (!stats.isFile() && !stats.isDirectory()) return { ...entry, refusal: "it is not an ordinary file" };
    entry.isFolder = stats.isDirectory();
    if (entry.isFolder) accessSync(join(root, target), constants.R_OK);
    return { ...entry, path: target, bytes: stats.size, modifiedAt: Math.floor(stats.mtimeMs) };
  } catch (error) {
    return { ...entry, refusal: `it cannot be read (${codeOf(error)})` };
  }
}

export function openFolder(given: string): Source {
  const start = realpathSync(given);
  const root = findRoot(start) ?? start;
  const listings = new Map<string, Entry[]>();
  return {
    location: root,
    start: pathWithin(root, start) ?? "",
    async list(folder) {
      const entries =
        listings.get(folder) ?? readdirSync(join(root, folder)).map((name) => entryOf(root, folder, name));
      listings.set(folder, entries);
      return entries;
    },
    // The flags hold even if the file has become a link or a pipe since it was listed.
    read: ({ path }) =>
      readFile(join(root, path), { flag: constants.O_NOFOLLOW | constants.O_NONBLOCK }).catch((error: unknown) => {
        throw new Skip(`it cannot be read (${codeOf(error)})`);
      }),
    close() {},
  };
}
