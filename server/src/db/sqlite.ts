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
import { statementName } from "./prepared";
import { Signals } from "./signals";
import type { Tables } from "./tables";

class QueuedDriver extends SqliteDriver {
  private lastTurn = Promise.resolve();
  private endTurn = (): void => {};

  /** Kysely's own lock wakes every waiter at each release, which takes seconds once thousands wait. */
  override async acquireConnection(): Promise<DatabaseConnection> {
    const previousTurn = this.lastTurn;
    let endTurn = (): void => {};
    this.lastTurn = new Promise((resolve) => (endTurn = resolve));
    await previousTurn;
    this.endTurn = endTurn;
    return super.acquireConnection();
  }

  override async releaseConnection(): Promise<void> {
    await super.releaseConnection();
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
    if (node.modifier !== "ForNoKeyUpdate" && node.modifier !== "SkipLocked") super.visitSelectModifier(node);
  }
}

/** Makes Kysely migrate inside a transaction, which SQLite can. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function keepingStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  return {
    prepare(sql) {
      const statement = kept.get(sql) ?? sqlite.prepare(sql);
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
  // synchronous is set on every open, because a WAL database reopens at NORMAL.
  for (const pragma of ["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON", "secure_delete = ON"]) {
    sqlite.pragma(pragma);
  }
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
    signals: new Signals(),
    schemaWords: { key: "text", clustered: "without rowid" },
    close: () => db.destroy(),
  };
}
