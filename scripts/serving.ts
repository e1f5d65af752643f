import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

export interface Serving {
  origin: string;
  pid: number;
  child: ChildProcess;
  stop(): Promise<unknown>;
}

/** Starts a built `tenvotes` on a free port, with none of the caller's settings. */
export async function startServing(
  program: string,
  dataDir: string,
  env: Record<string, string> = {},
): Promise<Serving> {
  const server = spawn(program, ["serve"], {
    env: { PATH: process.env.PATH, PORT: "0", DATA_DIR: dataDir, ...env },
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  }) as ChildProcess & { stdout: Readable };
  const ended = once(server, "exit");
  for await (const line of createInterface(server.stdout)) {
    const origin = /listening on (\S+)\)/.exec(line)?.[1];
    if (origin && server.pid) return { origin, pid: server.pid, child: server, stop: () => (server.kill(), ended) };
  }
  throw new Error(`${program} ended before it listened`);
}
