import type * as Tidy from "@tenvotes/contract/tidy";

/** A file of its own, fetched only for a text that may need it. */
export function loadTidy(): Promise<typeof Tidy> {
  return import("@tenvotes/contract/tidy");
}
