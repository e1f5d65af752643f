import { prepared, preparedInsert, preparedInsertIfNew, type Params } from "../db/prepared";
import type { ArticleRow, Db, Tables } from "../db/tables";
import type { Write } from "../writes/transaction";
import { periodTermsOf, positionOf } from "./periods";
import { termsOfLine } from "./terms";
import { termsOfText, type SearchText } from "./text";

export const REMOVAL_TOPIC = "removed from index";

/** Indexing takes time by the term. 50,000 characters hold this many only if no word of three letters or more repeats. */
const MOST_TERMS = 12_500;

type Indexed = Pick<ArticleRow, "id" | "title" | "tags" | "created_at">;

const insertEntry = preparedInsertIfNew("search_entries");
const insertText = preparedInsert("search_texts");

const deleteEntry = prepared((db, param: Params<{ id: string }>) =>
  db.deleteFrom("search_entries").where("article_id", "=", param("id")),
);
const deleteText = prepared((db, param: Params<{ id: string }>) =>
  db.deleteFrom("search_texts").where("article_id", "=", param("id")),
);

export const selectSearchText = prepared((db, param: Params<{ id: string }>) =>
  db.selectFrom("search_texts").select(["text", "offsets"]).where("article_id", "=", param("id")),
);

/** A term of the title or tags is stored in this form alone, so that either group is found without a negation. */
export function inHeading(term: string): string {
  return `^${term}`;
}

export function entryOf(article: Indexed, text: SearchText, position = positionOf(article)): Tables["search_entries"] {
  const heading = termsOfLine([article.title, ...(JSON.parse(article.tags) as string[])].join(" "));
  const onlyInText = termsOfText(text)
    .filter((term) => !heading.has(term))
    .slice(0, MOST_TERMS);
  const terms = [...periodTermsOf(position), ...Array.from(heading, inHeading), ...onlyInText];
  return { position, article_id: article.id, terms: terms.join(" ") };
}

export async function removeFromIndex({ db, announce }: Write, id: string): Promise<void> {
  if ((await deleteEntry.run(db, { id })) > 0) announce(REMOVAL_TOPIC);
  await deleteText.run(db, { id });
}

/** For an article that is new or locked, and is not in the index. */
export async function addToIndex(db: Db, article: Indexed, searchText: SearchText): Promise<void> {
  await insertText.run(db, { article_id: article.id, text: searchText.text, offsets: searchText.offsets });
  // Another process or import may have given an article the same millisecond.
  let position = positionOf(article);
  while ((await insertEntry.run(db, entryOf(article, searchText, position))) === 0) position++;
}
