import { Kysely, PostgresDialect, type PostgresPoolClient } from "kysely";
import type pg from "pg";

import { SECOND } from "../time";
import type { Engine } from "./engine";
import { relaySignals } from "./postgres-signals";
import { statementName } from "./prepared";
import type { Tables } from "./tables";

/** PostgreSQL fails on NUL. No stored text has one, so a look-up by such a value should just find nothing. */
function withoutNul(value: unknown): unknown {
  return typeof value === "string" ? value.replaceAll("\0", "\uFFFD") : value;
}

function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    return client.query({ name: statementName(text), text, values: values.map(withoutNul) });
  }
  return { query, release: (discard?: boolean) => client.release(discard) } as unknown as PostgresPoolClient;
}

export async function openPostgres(url: string): Promise<Engine> {
  // Loaded here, so that a server on SQLite starts without it.
  const { Pool, TypeOverrides, types: knownTypes } = await import("pg");
  const types = new TypeOverrides();
  types.setTypeParser(knownTypes.builtins.INT8, Number);
  const config = { connectionString: url, types, connectionTimeoutMillis: 10 * SECOND, keepAlive: true };

  const pool = new Pool(config);
  // A lost connection fails its own query and leaves the pool. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const relay = await relaySignals(config, pool);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: async () => namingStatements(await pool.connect()), end: () => pool.end() },
    }),
  });
  return {
    db,
    atomically: (work) => db.transaction().execute(work),
    signals: relay.signals,
    schemaWords: { key: 'text collate "C"', clustered: "" },
    async close() {
      await relay.close();
      await db.destroy();
    },
  };
}
