import { posix } from "node:path";

import { parentOf } from "../source/source";

export interface PostName {
  /** The file's name with no ending or language, or for a bundle that of its folder. */
  name: string;
  /** The name with no date before it. */
  slug: string;
  language: string | undefined;
  /** The post is a folder: `tea/index.md`, `tea/index.ru.md` or `tea/ru.md`. */
  isBundle: boolean;
}

const LANGUAGES = new Intl.DisplayNames("en", { type: "language", fallback: "none" });

export function isLanguage(code: string): boolean {
  return /^[a-z]{2}(?:-[a-z]{2})?$/i.test(code) && LANGUAGES.of(code.slice(0, 2)) !== undefined;
}

export function postNameOf(path: string): PostName {
  const parts = posix.parse(path).name.split(".");
  const suffix = isLanguage(parts.at(-1) ?? "") ? parts.pop() : undefined;
  const stem = parts.join(".");
  const isBundle = /^(?:index|readme|)$/i.test(stem);
  const name = (isBundle && posix.basename(parentOf(path))) || stem || (suffix ?? "");
  const slug = name.replace(/^(?:\d{4}[-_.]\d\d?[-_.]\d\d?|\d\d-\d\d)[-_ ]+/, "");
  return { name, slug, language: (suffix ?? parentOf(path).split("/").find(isLanguage))?.toLowerCase(), isBundle };
}
