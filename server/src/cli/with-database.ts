import { prepareDataDir } from "../data-dir";
import type { Engine } from "../db/engine";
import { openDatabase } from "../db/open";
import type { Settings } from "../settings";

export async function closingAfter<Result>(
  opening: Engine | Promise<Engine>,
  work: (engine: Engine) => Promise<Result>,
): Promise<Result> {
  const engine = await opening;
  try {
    return await work(engine);
  } finally {
    await engine.close();
  }
}

/** For a command that works beside a running server, and so starts no background work of its own. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (engine: Engine) => Promise<Result>,
): Promise<Result> {
  await prepareDataDir(settings);
  return closingAfter(openDatabase(settings), work);
}
