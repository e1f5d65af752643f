import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from "kysely";

import { OperatorError, reasonOf } from "../operator-error";
import type { Engine, SchemaWords } from "./engine";
import { engineNameOf, type EngineName } from "./engine-name";
import { accounts } from "./migrations/001-accounts";
import { articles } from "./migrations/002-articles";
import { comments } from "./migrations/003-comments";
import { community } from "./migrations/004-community";
import { barredPictures } from "./migrations/005-barred-pictures";
import { authorFeeds } from "./migrations/006-author-feeds";
import { shownUsers } from "./migrations/007-shown-users";
import { authorTagSections } from "./migrations/008-author-tag-sections";
import { pictureHistory } from "./migrations/009-picture-history";
import { importedPosts } from "./migrations/010-imported-posts";
import { unseenComments } from "./migrations/011-unseen-comments";
import { search } from "./migrations/012-search";
import type { Db } from "./tables";

/** Forward only: a released step never changes. Each gives SQL statements, and a semicolon that ends a line ends one. */
const STEPS: Record<string, (words: SchemaWords, engine: EngineName) => string> = {
  "001-accounts": accounts,
  "002-articles": articles,
  "003-comments": comments,
  "004-community": community,
  "005-barred-pictures": barredPictures,
  "006-author-feeds": authorFeeds,
  "007-shown-users": shownUsers,
  "008-author-tag-sections": authorTagSections,
  "009-picture-history": pictureHistory,
  "010-imported-posts": importedPosts,
  "011-unseen-comments": unseenComments,
  "012-search": search,
};

function migrationOf(script: string): Migration {
  return {
    async up(db) {
      for (const statement of script.split(/;$/m)) {
        if (statement.trim()) await sql.raw(statement).execute(db);
      }
    },
  };
}

async function stepsTaken(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  return rows.map(({ name }) => name);
}

function refuseIfNewer(taken: string[]): void {
  if (taken.some((name) => !(name in STEPS))) {
    throw new OperatorError("The database was written by a newer release; upgrade this one to open it.");
  }
}

/** For work that needs this release's tables and must not change them. */
export async function refuseUnlessMigrated(db: Db): Promise<void> {
  const taken = await stepsTaken(db);
  refuseIfNewer(taken);
  if (taken.length < Object.keys(STEPS).length) {
    throw new OperatorError("The database was written by an older release; use that one, or start this one's server.");
  }
}

/** Runs in one transaction under a lock, so processes that start together migrate once. */
export async function migrate({ db, schemaWords }: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(STEPS).map(([name, step]) => [name, migrationOf(step(schemaWords, engineNameOf(db)))]),
  );
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (!error) return;
  refuseIfNewer(await stepsTaken(db).catch(() => []));
  throw new OperatorError(`The database's tables cannot be brought up to date: ${reasonOf(error)}.`);
}
