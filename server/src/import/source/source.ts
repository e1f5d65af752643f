import { Skip } from "../skip";

/** Paths start at the blog's root, which is "", and use forward slashes. */
export interface Entry {
  name: string;
  /** For a symbolic link, that of its target. */
  path: string;
  isFolder: boolean;
  isLink: boolean;
  bytes: number;
  modifiedAt: number;
  /** Why it is never opened. */
  refusal?: string;
}

/** A folder or a zip. Nothing outside the blog's root can be reached through it. */
export interface Source {
  /** Where the root lies on this machine. */
  location: string;
  /** The folder that was given, where posts are looked for. */
  start: string;
  list(folder: string): Promise<Entry[]>;
  read(entry: Entry): Promise<Buffer>;
  close(): void;
}

const MEGABYTE = 1024 * 1024;

export async function readWithin(source: Source, entry: Entry, mostBytes: number): Promise<Buffer> {
  if (entry.refusal) throw new Skip(entry.refusal);
  if (entry.bytes > mostBytes) throw new Skip(`the file is larger than ${mostBytes / MEGABYTE} MB`);
  return source.read(entry);
}

/** Twenty times an article's length leaves room for any markup around it. */
export async function readText(source: Source, entry: Entry): Promise<string> {
  const bytes = await readWithin(source, entry, MEGABYTE);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Skip("its encoding is not UTF-8; save it as UTF-8");
  }
}

export function parentOf(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf("/")));
}

/** The folders that hold a path, from the root down. */
export function foldersAbove(path: string): string[] {
  return path === "" ? [] : [...foldersAbove(parentOf(path)), parentOf(path)];
}

/** Blogs are written on systems that ignore letter case and the form of accents in a name. */
export function folded(name: string): string {
  return name.normalize("NFC").toLowerCase();
}
