import type * as Highlight from "@tenvotes/contract/highlight";

/** A phone has the module in its bundle, and runs it only now. */
export async function importHighlighter(): Promise<typeof Highlight> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run it at the start
  return require("@tenvotes/contract/highlight");
}
