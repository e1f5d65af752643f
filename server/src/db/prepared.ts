import { sql, type Compilable, type CompiledQuery, type Expression, type Insertable, type QueryResult } from "kysely";

import type { Db, Tables } from "./tables";

export interface Statement<Args, Row> {
  all(db: Db, args: Args): Promise<Row[]>;
  first(db: Db, args: Args): Promise<Row | undefined>;
  /** For a write that returns no rows; gives the number that it changed. */
  run(db: Db, args: Args): Promise<number>;
}

const statementNames = new Map<string, string>();

/** The drivers keep a statement prepared only if it has a name, so one-off SQL cannot fill them. */
export function statementName(text: string): string | undefined {
  return statementNames.get(text);
}

export function keptPrepared<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`);
  return query;
}

/** An optional or structured argument could only be of use by changing the SQL, which is built once. */
type Bindable<Args> = { [Name in keyof Args]-?: string | number | null };

/** Gives the placeholder of an argument, which Kysely takes wherever it takes a value. */
export interface Params<Args> {
  // Typed as a symbol too, so that the compiler also refuses to join it into a string.
  <Name extends keyof Args & string>(name: Name): Expression<Args[Name]> & symbol;
}

function placeholder(name: string): Expression<unknown> {
  return sql.val(Symbol(name));
}

/**
 * A query that is built and compiled once for each engine, then only bound. `build` never sees an argument's value.
 * Write constants with `sql.lit`, since a planner matches a partial index only against literals.
 */
export function prepared<Args extends Bindable<Args>, Row>(
  build: (db: Db, param: Params<Args>) => Compilable<Row>,
): Statement<Args, Row> {
  const compiledByEngine = new Map<unknown, CompiledQuery<Row>>();

  function compile(db: Db): CompiledQuery<Row> {
    const engine = db.getExecutor().adapter.constructor;
    let query = compiledByEngine.get(engine);
    if (!query) {
      query = keptPrepared(build(db, placeholder as Params<Args>).compile());
      compiledByEngine.set(engine, query);
    }
    return query;
  }

  function execute(db: Db, args: Args): Promise<QueryResult<Row>> {
    const query = compile(db);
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

type AnyRow = Record<string, string | number | null>;
type Insert<Name extends keyof Tables> = Pick<Statement<Tables[Name], unknown>, "run">;

/** One statement for each set of columns, so that no row decides the SQL of another. */
function insertInto<Name extends keyof Tables>(table: Name, { ifNew }: { ifNew: boolean }): Insert<Name> {
  const statements = new Map<string, Statement<AnyRow, unknown>>();

  function prepare(columns: string[]): Statement<AnyRow, unknown> {
    return prepared((db, param: Params<AnyRow>) => {
      const values = Object.fromEntries(columns.map((column) => [column, param(column)]));
      const insert = db.insertInto(table).values(values as Insertable<Tables[Name]>);
      return ifNew ? insert.onConflict((conflict) => conflict.doNothing()) : insert;
    });
  }

  return {
    run(db, row) {
      const columns = Object.keys(row);
      const key = columns.join();
      const statement = statements.get(key) ?? prepare(columns);
      statements.set(key, statement);
      return statement.run(db, row as AnyRow);
    },
  };
}

export function preparedInsert<Name extends keyof Tables>(table: Name): Insert<Name> {
  return insertInto(table, { ifNew: false });
}

/** Its `run` gives 0 when a unique key of the row is taken. */
export function preparedInsertIfNew<Name extends keyof Tables>(table: Name): Insert<Name> {
  return insertInto(table, { ifNew: true });
}
