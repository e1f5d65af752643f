import { digest } from "../secrets";
import { addTo } from "./add-to";

interface Traits {
  /** The file's whole path on this machine. */
  place: string;
  /** Its path from the blog's root. */
  path: string;
  title: string;
  date: number | undefined;
  text: string;
}

const TRAITS = 5;
const ENOUGH = 3;

/**
 * A post is the one imported earlier if three of its five traits agree. So it may be moved, renamed or edited between
 * runs, while another blog's `hello.md`, or a translation with the same title and date, is still a post of its own.
 */
export function traitsOf({ place, path, title, date, text }: Traits): string[] {
  return [text, title, date, path, place].map((trait, index) => digest(`${index} ${trait}`).slice(0, 16));
}

/** An exported article is known by its id alone. */
export function traitsOfExported(id: string): string[] {
  return Array.from({ length: TRAITS }, (_, index) => digest(`exported ${index} ${id}`).slice(0, 16));
}

export function hasSameText(one: string[], other: string[]): boolean {
  return one[0] === other[0] && one[1] === other[1];
}

/** Pairs each post with at most one record of its own, the closest pairs first. */
export function matchByTraits<Post extends { traits: string[] }, Earlier extends { traits: string[] }>(
  posts: Post[],
  records: Earlier[],
): Map<Post, Earlier> {
  // Any three traits include one of these, and unlike a title or a date they are seldom shared.
  const keysOf = ([text = "", , , path = "", place = ""]: string[]): string[] => [text, path, place];
  const byKey = new Map<string, Earlier[]>();
  for (const record of records) {
    for (const key of keysOf(record.traits)) addTo(byKey, key, record);
  }

  const matches = new Map<Post, Earlier>();
  const taken = new Set<Earlier>();
  for (let needed = TRAITS; needed >= ENOUGH; needed--) {
    for (const post of posts.filter((one) => !matches.has(one))) {
      const isClose = (record: Earlier): boolean =>
        !taken.has(record) && record.traits.filter((trait, index) => trait === post.traits[index]).length >= needed;
      const match = keysOf(post.traits).reduce<Earlier | undefined>(
        (found, key) => found ?? byKey.get(key)?.find(isClose),
        undefined,
      );
      if (!match) continue;
      matches.set(post, match);
      taken.add(match);
    }
  }
  return matches;
}
