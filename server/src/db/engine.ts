import type { Signals } from "./signals";
import type { Db } from "./tables";

/** The two places where the engines' table definitions differ. */
export interface SchemaWords {
  /** Text that is compared byte by byte. */
  key: string;
  /** Ends a table that is best stored in the order of its primary key. */
  clustered: string;
}

export interface Engine {
  db: Db;
  signals: Signals;
  schemaWords: SchemaWords;
  close(): Promise<void>;
}
