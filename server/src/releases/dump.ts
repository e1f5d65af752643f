import Sqlite from "better-sqlite3";

import { isTextIndex } from "../db/copy";

function insertsOf(sqlite: Sqlite.Database, table: string): string[] {
  const columns = sqlite.prepare<[string], string>("select name from pragma_table_info(?)").pluck().all(table);
  const values = columns.map((column) => `quote("${column}")`).join(" || ', ' || ");
  const rows = sqlite.prepare<[], string>(`select ${values} from "${table}"`).pluck().all();
  return rows.map((row) => `insert into "${table}" values (${row});`);
}

/** The SQL text that makes this database again. */
export function dumpSqlite(file: string): string {
  const sqlite = new Sqlite(file, { readonly: true });
  const parts = sqlite
    .prepare<[], { type: string; name: string; sql: string }>(
      `select type, name, sql from sqlite_schema where sql is not null and name not like 'sqlite_%'
      and name not in (select name from pragma_table_list where type = 'shadow') order by rowid`,
    )
    .all();
  const inserts = parts
    .filter(({ type, name }) => type === "table" && !isTextIndex(name))
    .flatMap(({ name }) => insertsOf(sqlite, name));
  sqlite.close();
  const schema = parts.map(({ sql }) => `${sql};`);
  return ["begin;", "pragma defer_foreign_keys = on;", ...schema, ...inserts, "commit;", ""].join("\n");
}
