import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Lets Expo's command line ask Expo's servers who is signed in. Offline it names nobody to Expo Go. */
export const WITH_EXPO_ACCOUNT = { EXPO_OFFLINE: "0", EXPO_NO_DEPENDENCY_VALIDATION: "1" };

/** Starts Expo's command line in the app's folder, without its telemetry and, unless `env` says otherwise, offline. */
export function startExpo(words: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...words], {
    cwd: "mobile",
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...env },
  });
}

export async function runExpo(words: string[], env?: NodeJS.ProcessEnv): Promise<void> {
  const [code] = await once(startExpo(words, env), "exit");
  if (code !== 0) throw new Error(`expo ${words.join(" ")} failed`);
}
