import { constants, realpathSync } from "node:fs";
import { posix } from "node:path";
import { buffer } from "node:stream/consumers";

import yauzl, { type Entry as ZipEntry } from "yauzl";

import { parentOf, type Entry, type Source } from "./source";
import { checkedFiles } from "./zip-check";

function listingsOf(files: Map<string, ZipEntry>): Map<string, Entry[]> {
  const listings = new Map<string, Entry[]>([["", []]]);
  function add(path: string, facts: Partial<Entry>): void {
    const folder = parentOf(path);
    if (!listings.has(folder)) {
      listings.set(folder, []);
      add(folder, { isFolder: true });
    }
    const entry = { name: posix.basename(path), path, isFolder: false, isLink: false, bytes: 0, modifiedAt: 0 };
    listings.get(folder)?.push({ ...entry, ...facts });
  }

  for (const [path, file] of files) {
    const isLink = ((file.externalFileAttributes >>> 16) & constants.S_IFMT) === constants.S_IFLNK;
    const refusal = isLink ? "it is a symbolic link" : undefined;
    add(path, { isLink, refusal, bytes: file.uncompressedSize, modifiedAt: file.getLastModDate().getTime() });
  }
  return listings;
}

/** Nothing is unpacked to the disk. */
export async function openZip(given: string): Promise<Source> {
  const zip = await yauzl.openPromise(given, { lazyEntries: true, autoClose: false, decodeStrings: false });
  try {
    const files = await checkedFiles(zip);
    const listings = listingsOf(files);
    return {
      location: realpathSync(given),
      start: "",
      list: async (folder) => listings.get(folder) ?? [],
      read: async ({ path }) => buffer(await zip.openReadStreamPromise(files.get(path) as ZipEntry)),
      close: () => zip.close(),
    };
  } catch (error) {
    zip.close();
    throw error;
  }
}
