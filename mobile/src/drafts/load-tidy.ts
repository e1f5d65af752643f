import type * as Tidy from "@tenvotes/contract/tidy";

/** Its parsers are in the bundle, but are first run here. */
export async function loadTidy(): Promise<typeof Tidy> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run them with the editor
  return require("@tenvotes/contract/tidy");
}
