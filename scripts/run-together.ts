import type { ChildProcess } from "node:child_process";

/** Ends all the programs when one of them ends, or when this one is told to. */
export function runTogether(programs: ChildProcess[]): void {
  function stopAll(): void {
    for (const program of programs) program.kill();
  }

  for (const program of programs) {
    program.on("exit", (code) => {
      process.exitCode ??= code ?? 0;
      stopAll();
    });
  }
  process.on("SIGINT", stopAll).on("SIGTERM", stopAll);
}
