import type { Signals } from "./db/signals";
import type { Db } from "./db/tables";
import type { Settings } from "./settings";
import type { Clock } from "./time";

/** What every rule stands on. */
export interface Context {
  db: Db;
  signals: Signals;
  clock: Clock;
  settings: Settings;
}
