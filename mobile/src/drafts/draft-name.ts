import type { DraftText } from "./draft";

const READ_CHARACTERS = 400;

/** The opening of the body without markdown's signs, on one line. */
export function firstWordsOf(body: string): string {
  return body
    .trimStart()
    .slice(0, READ_CHARACTERS)
    .replace(/!?\[([^[\]]*)\]\([^()]*\)/g, "$1")
    .replace(/^(?:\s*(?:#{1,6} |>|[-*+] ))+|[*`~]+/gm, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Empty for a draft that has nothing to be called by. */
export function nameOf({ title, body, tags }: DraftText): string {
  return title.trim().slice(0, READ_CHARACTERS) || firstWordsOf(body) || tags.trim().slice(0, READ_CHARACTERS);
}
