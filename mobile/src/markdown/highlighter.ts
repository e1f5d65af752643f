import type * as Highlight from "@tenvotes/contract/highlight";

import { observable } from "@/utils/observable";

import { importHighlighter } from "./import-highlighter";

/** Null until some article has had code to colour. */
export const highlighterModule = observable<typeof Highlight | null>(null);

export async function loadHighlighter(): Promise<void> {
  // Without a connection the code stays plain, and the next block that is drawn tries again.
  if (!highlighterModule.get()) await importHighlighter().then(highlighterModule.set, () => {});
}
