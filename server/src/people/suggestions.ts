import { SUGGESTED_PEOPLE, type Author } from "@tenvotes/contract";
import { sql, type SelectQueryBuilder } from "kysely";

import { IS_PUBLISHED } from "../db/conditions";
import { PAST_EVERY_KEY } from "../db/ids";
import { prepared, preparedInsertIfNew, type Params } from "../db/prepared";
import type { Db, Tables } from "../db/tables";
import type { UserWrite } from "../writes/write-as";
import { AUTHOR_COLUMNS, existingAuthorOf, type AuthorColumns } from "./authors";

/** The names from `first` up to `past`: a range uses the index on both engines, and gives `_` no meaning. */
interface Search {
  first: string;
  past: string;
  viewerId: string;
  articleId: string;
}

function selectMatching(db: Db, param: Params<Search>): SelectQueryBuilder<Tables, "users", AuthorColumns> {
  return db
    .selectFrom("users")
    .where("users.username_key", ">=", param("first"))
    .where("users.username_key", "<", param("past"))
    .where("users.username", "is not", null)
    .where("users.id", "!=", param("viewerId"))
    .select(AUTHOR_COLUMNS)
    .limit(sql.lit(SUGGESTED_PEOPLE));
}

const selectOnArticle = prepared((db, param: Params<Search>) =>
  selectMatching(db, param)
    .innerJoin("article_people", "article_people.username_key", "users.username_key")
    .innerJoin("articles", "articles.id", "article_people.article_id")
    .where("article_people.article_id", "=", param("articleId"))
    .where("article_people.username_key", ">=", param("first"))
    .where("article_people.username_key", "<", param("past"))
    .where(IS_PUBLISHED)
    .orderBy("article_people.username_key"),
);

const selectFollowed = prepared((db, param: Params<Search>) =>
  selectMatching(db, param)
    .where("users.id", "in", db.selectFrom("follows").select("author_id").where("follower_id", "=", param("viewerId")))
    .orderBy("users.username_key"),
);

const selectAnyone = prepared((db, param: Params<Search>) => selectMatching(db, param).orderBy("users.username_key"));

const insertPerson = preparedInsertIfNew("article_people");

export async function joinArticlePeople({ db, user }: UserWrite, articleId: string): Promise<void> {
  await insertPerson.run(db, { article_id: articleId, username_key: user.username_key });
}

/** The exact name, then people on the article, then followed authors, then the rest. */
export async function suggestPeople(db: Db, viewerId: string, prefix = "", articleId = ""): Promise<Author[]> {
  const first = prefix.toLowerCase();
  const search = { first, past: first + PAST_EVERY_KEY, viewerId, articleId };
  const anyone = await selectAnyone.all(db, search);
  if (anyone.length === 0) return [];

  const onArticle = articleId ? await selectOnArticle.all(db, search) : [];
  // The dearest query, since it looks at every follow, is left out where it cannot change the list.
  const followed = onArticle.length < SUGGESTED_PEOPLE && anyone.length > 1 ? await selectFollowed.all(db, search) : [];
  const ranked = [
    ...anyone.filter((row) => row.username?.toLowerCase() === first),
    ...onArticle,
    ...followed,
    ...anyone,
  ];
  const people = new Map(ranked.map((row) => [row.author_id, existingAuthorOf(row)]));
  return [...people.values()].slice(0, SUGGESTED_PEOPLE);
}
