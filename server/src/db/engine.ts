import type { Signals } from "./signals";
import type { Db } from "./tables";

/** The two places where the engines' table definitions differ. */
export interface SchemaWords {
  /** Text that is compared byte by byte. */
  key: string;
  /** Ends a table that is best stored in the order of its primary key. */
  clustered: string;
}

/**
 * Runs `work` as one transaction, and resolves once that is durable. It leaves the cache of answers alone, so
 * whatever other people can see is written through `transact` instead.
 */
export type Atomically = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

export interface Engine {
  db: Db;
  atomically: Atomically;
  signals: Signals;
  schemaWords: SchemaWords;
  close(): Promise<void>;
}
