import type { Compilable, CompiledQuery, Insertable, QueryResult } from "kysely";

import type { Db, Tables } from "./tables";

export interface Statement<Args, Row> {
  all(db: Db, args: Args): Promise<Row[]>;
  first(db: Db, args: Args): Promise<Row | undefined>;
  /** For a write that returns no rows; gives the number that it changed. */
  run(db: Db, args: Args): Promise<number>;
}

const statementNames = new Map<string, string>();

/** The drivers keep a statement prepared only if it has a name, so one-off SQL cannot fill them. */
export function statementName(sql: string): string | undefined {
  return statementNames.get(sql);
}

export function keptPrepared<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`);
  return query;
}

/**
 * A query that is built and compiled once for each engine, then only bound.
 * `build` gets a symbol in place of each argument: it may pass them to Kysely as values, but not read them.
 * Write constants with `sql.lit`, since a planner matches a partial index only against literals.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): Statement<Args, Row> {
  const compiledByEngine = new Map<unknown, CompiledQuery<Row>>();

  function compile(db: Db, args: Args): CompiledQuery<Row> {
    const engine = db.getExecutor().adapter.constructor;
    let query = compiledByEngine.get(engine);
    if (!query) {
      const placeholders = Object.fromEntries(Object.keys(args).map((name) => [name, Symbol(name)]));
      query = keptPrepared(build(db, placeholders as Args).compile());
      compiledByEngine.set(engine, query);
    }
    return query;
  }

  function execute(db: Db, args: Args): Promise<QueryResult<Row>> {
    const query = compile(db, args);
    const parameters = query.parameters.map((value) =>
      typeof value === "symbol" ? args[value.description as keyof Args] : value,
    );
    return db.getExecutor().executeQuery({ query: query.query, queryId: query.queryId, sql: query.sql, parameters });
  }

  return {
    all: async (db, args) => (await execute(db, args)).rows,
    first: async (db, args) => (await execute(db, args)).rows[0],
    run: async (db, args) => Number((await execute(db, args)).numAffectedRows),
  };
}

export function preparedInsert<Name extends keyof Tables>(table: Name): Statement<Tables[Name], unknown> {
  return prepared((db, row: Tables[Name]) => db.insertInto(table).values(row as Insertable<Tables[Name]>));
}

/** Its `run` gives 0 when a unique key of the row is taken. */
export function preparedInsertIfNew<Name extends keyof Tables>(table: Name): Statement<Tables[Name], unknown> {
  return prepared((db, row: Tables[Name]) =>
    db
      .insertInto(table)
      .values(row as Insertable<Tables[Name]>)
      .onConflict((conflict) => conflict.doNothing()),
  );
}
