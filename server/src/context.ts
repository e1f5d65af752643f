import type { Engine } from "./db/engine";
import type { Settings } from "./settings";
import type { Clock } from "./time";

/** What every rule stands on. */
export interface Context extends Pick<Engine, "db" | "atomically" | "signals"> {
  clock: Clock;
  settings: Settings;
}
