import { existingSqliteFile } from "../data-dir";
import { explained, OperatorError } from "../operator-error";
import type { Settings } from "../settings";
import { SECOND, systemClock } from "../time";
import { withDatabase } from "./with-database";

/** One line that is redrawn on a terminal, and a line every few seconds in a log. */
function progressPrinter(): (step: string, done: number, total: number) => void {
  const { isTTY } = process.stderr;
  let printedAt = performance.now();
  return (step, done, total) => {
    if (done < total && performance.now() - printedAt < (isTTY ? SECOND / 10 : 2 * SECOND)) return;
    printedAt = performance.now();
    process.stderr.write(`${step} ${done} of ${total}${isTTY && done < total ? "\r" : "\n"}`);
  };
}

export async function importCommand(
  settings: Settings,
  [username = "", from = ""]: string[],
  flags: string[],
): Promise<void> {
  const isDryRun = flags.includes("--dry-run");
  const address = flags.find((flag) => flag.startsWith("--site="))?.slice("--site=".length);
  const site = URL.parse(address ?? "") ?? undefined;
  if (address !== undefined && !site?.protocol.startsWith("http")) {
    throw new OperatorError("Give the blog's old address in full, as in --site=https://blog.example.org.");
  }
  if (!settings.databaseUrl) existingSqliteFile(settings);
  // Loaded here, so that the server starts without the import's libraries.
  const { importBlog } = await import("../import/import-blog");
  const options = { username, from, site, isDryRun, onProgress: progressPrinter() };
  const report = await withDatabase(settings, (engine) =>
    explained("The import stopped, and running it again adds what is missing. The cause", () =>
      importBlog({ ...engine, settings, clock: systemClock }, options),
    ),
  );
  console.log(`\n${report.toString()}`);
  if (isDryRun) console.log("This was a dry run: nothing was written.");
}
