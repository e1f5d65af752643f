import type * as Highlight from "@tenvotes/contract/highlight";

/** A file of its own, which an article without code never asks for. */
export function importHighlighter(): Promise<typeof Highlight> {
  return import("@tenvotes/contract/highlight");
}
