import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type SelectModifierNode,
  type SqliteDatabase,
  type SqliteStatement,
} from "kysely";

import type { Engine } from "./engine";
import { groupCommits } from "./group-commit";
import { statementName } from "./prepared";
import { Signals } from "./signals";
import type { Tables } from "./tables";

const PRAGMAS = [
  "journal_mode = WAL",
  // Set on every open, because a WAL database reopens at NORMAL.
  "synchronous = FULL",
  "foreign_keys = ON",
  "secure_delete = ON",
  // The pages that a savepoint may have to restore would otherwise go to a file.
  "temp_store = MEMORY",
];

const ROW_LOCKS = new Set<SelectModifierNode["modifier"]>(["ForUpdate", "ForNoKeyUpdate", "SkipLocked"]);

class QueuedDriver extends SqliteDriver {
  private lastTurn = Promise.resolve();
  private endTurn = (): void => {};
  private connection?: DatabaseConnection;

  /** Kysely's own lock is taken for good, since it wakes every waiter at each release, and thousands may wait. */
  override async acquireConnection(): Promise<DatabaseConnection> {
    const previousTurn = this.lastTurn;
    let endTurn = (): void => {};
    this.lastTurn = new Promise((resolve) => (endTurn = resolve));
    await previousTurn;
    this.endTurn = endTurn;
    return (this.connection ??= await super.acquireConnection());
  }

  override async releaseConnection(): Promise<void> {
    this.endTurn();
  }

  /** A deferred transaction that reads first fails, rather than waits, when a command writes beside the server. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** A transaction already holds the whole database, so the row locks that PostgreSQL needs are left out. */
class LockFreeCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!ROW_LOCKS.has(node.modifier)) super.visitSelectModifier(node);
  }
}

/** Makes Kysely migrate inside a transaction, which SQLite can. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** better-sqlite3 gives a row as an array much sooner than as an object, so the objects are made here. */
function namingColumns(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  function rowOf(values: unknown): object {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(rowOf),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.all(parameters).map(rowOf).values(),
  };
}

function keepingStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  return {
    prepare(sql) {
      const statement = kept.get(sql) ?? namingColumns(sqlite.prepare(sql));
      if (statementName(sql)) kept.set(sql, statement);
      return statement;
    },
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

export function openSqlite(file: string): Engine {
  const sqlite = new Sqlite(file);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new QueuedDriver({ database: keepingStatements(sqlite) }),
      createQueryCompiler: () => new LockFreeCompiler(),
      createAdapter: () => new TransactionalAdapter(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });
  return {
    db,
    atomically: groupCommits(db),
    signals: new Signals(),
    schemaWords: { key: "text", clustered: "without rowid" },
    close: () => db.destroy(),
  };
}
