import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Starts Expo's command line in the app's folder, without its telemetry or its online checks. */
export function startExpo(words: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...words], {
    cwd: "mobile",
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...env },
  });
}

export async function runExpo(words: string[]): Promise<void> {
  const [code] = await once(startExpo(words), "exit");
  if (code !== 0) throw new Error(`expo ${words.join(" ")} failed`);
}
