import type { SchemaWords } from "../engine";
import type { EngineName } from "../engine-name";

// Both engines take `terms` as words with spaces between them, and change none, so rows copy from one to the other.
const TERMS_TYPE = { sqlite: "text", postgres: "tsvector" };

const TEXT_INDEX = {
  sqlite: `
    create virtual table search_index using fts5 (
      terms, content = search_entries, content_rowid = position, detail = none, columnsize = 0,
      tokenize = "ascii tokenchars '+#^@-'"
    );
    create table search_index_deletions (number integer primary key);
    create trigger search_entry_added after insert on search_entries begin
      insert into search_index (rowid, terms) values (new.position, new.terms); end;
    create trigger search_entry_deleted after delete on search_entries begin
      insert into search_index (search_index, rowid, terms) values ('delete', old.position, old.terms); end;
    create trigger search_deletion_counted after delete on search_entries begin
      insert into search_index_deletions values (null); end;
  `,
  // With fastupdate, every query would also read through up to 4 MB of unsorted terms.
  postgres: "create index search_index on search_entries using gin (terms) with (fastupdate = off);",
};

// It reads no stored article. Those keep 0 minutes until the backfill, which starts from the newest, reaches them.
export function search({ key, clustered }: SchemaWords, engine: EngineName): string {
  return `
    alter table articles add column excerpt text not null default '';
    alter table articles add column minutes integer not null default 0;

    create table search_entries (
      position ${engine === "sqlite" ? "integer" : "bigint"} primary key,
      article_id ${key} not null unique references articles,
      terms ${TERMS_TYPE[engine]} not null
    );
    create index search_entries_sample on search_entries (position) where substr(article_id, 19) = '00';
    ${TEXT_INDEX[engine]}

    create table search_texts (
      article_id ${key} primary key references articles,
      offsets text not null,
      text text not null
    );

    create table search_backfill (before_id ${key} primary key) ${clustered};
    insert into search_backfill select '~' from articles limit 1;
  `;
}
