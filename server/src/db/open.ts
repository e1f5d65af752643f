import { refuseIfMoved, sqliteFile } from "../data-dir";
import { OperatorError, reasonOf } from "../operator-error";
import type { Settings } from "../settings";
import type { Engine } from "./engine";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";
import { openSqlite } from "./sqlite";

async function connect(url: string | undefined, file: string): Promise<Engine> {
  try {
    return url ? await openPostgres(url) : openSqlite(file);
  } catch (error) {
    throw new OperatorError(`The database at ${url ? "DATABASE_URL" : file} cannot be opened: ${reasonOf(error)}.`);
  }
}

/** Opens PostgreSQL if the settings name it, otherwise SQLite in `file`, and brings its tables up to date. */
export async function openDatabase(settings: Settings, file = sqliteFile(settings)): Promise<Engine> {
  if (!settings.databaseUrl) refuseIfMoved(settings);
  const engine = await connect(settings.databaseUrl, file);
  try {
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine.close();
    throw error;
  }
}
