import { spawn } from "node:child_process";
import { once } from "node:events";

import { onTestFinished, vi } from "vitest";

import { bundleServer } from "../../../scripts/bundle";
import { remoteClient } from "./remote";

// The bundle that is shipped, which also starts faster than the sources. Each of Vitest's workers has its own.
const FOLDER = `.cache/test-programs/${process.env.VITEST_POOL_ID}`;
await bundleServer(FOLDER);

type Env = Record<string, string>;

/** Runs the real `tenvotes` as a process that ends with the test. `launcher` is a command to start it through. */
export function startProgram(words: string[], env: Env = {}, launcher: string[] = []) {
  const [command, ...rest] = [...launcher, process.execPath, `${FOLDER}/tenvotes.js`, ...words];
  const child = spawn(command, rest, { env: { PATH: process.env.PATH, PORT: "0", ...env } });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", (text) => (output += text));
  const ended = once(child, "close").then(([code]) => ({ code, output }));

  function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    return ended;
  }

  onTestFinished(async () => void (await stop("SIGKILL")));
  return {
    ended,
    stop,
    printed: (pattern: RegExp) => vi.waitUntil(() => pattern.exec(output)?.[1], { timeout: 45_000 }),
  };
}

export function runProgram(words: string[], env?: Env) {
  return startProgram(words, env).ended;
}

export async function startServer(env: Env, launcher?: string[]) {
  const program = startProgram(["serve"], { AUTH_CALLS_PER_MINUTE: "1000000", ...env }, launcher);
  const origin = await program.printed(/listening on (\S+)\)/);
  return { ...program, origin, guest: remoteClient(origin), as: ({ token }) => remoteClient(origin, token) };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
