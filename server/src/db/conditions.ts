import { sql } from "kysely";

/** Spelled as in the partial indexes on articles, which a planner uses only for these very words. */
export const IS_PUBLISHED = sql<boolean>`articles.status = 'published'`;
