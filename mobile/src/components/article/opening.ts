import type { ReadingPlace } from "@/storage/reading-log";

/** What asks for a place in an article. */
export interface OpeningWishes {
  /** The reader has scrolled the server's page, which the app then lines up with. */
  served?: boolean;
  commentId?: string;
  /** The heading or footnote that the address names. */
  fragment?: string;
  saved?: ReadingPlace;
}

/** With neither, an article opens at its top. */
export interface Opening {
  commentId?: string;
  inText?: string | ReadingPlace;
}

/** The one rule for where an article opens. */
export function openingOf({ served, commentId, fragment, saved }: OpeningWishes): Opening {
  if (served) return {};
  return commentId ? { commentId } : { inText: fragment || saved };
}
