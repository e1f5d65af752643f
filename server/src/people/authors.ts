import type { Author } from "@tenvotes/contract";

export const AUTHOR_COLUMNS = ["users.id as author_id", "users.username", "users.monster_seed"] as const;

export interface AuthorColumns {
  author_id: string;
  username: string | null;
  monster_seed: string;
}

/** For a row whose query leaves deleted users out. */
export function existingAuthorOf(row: AuthorColumns): Author {
  return { id: row.author_id, username: row.username ?? "", monsterSeed: row.monster_seed };
}

export function authorOf(row: AuthorColumns): Author | null {
  return row.username === null ? null : existingAuthorOf(row);
}
