import { splitTagsField } from "@tenvotes/contract";
import type * as Tidy from "@tenvotes/contract/tidy";
import { mayNeedTidying } from "@tenvotes/contract/tidy-check";
import debounce from "lodash.debounce";
import { useEffect, useState } from "react";

import { sameText, type DraftText } from "./draft";
import { loadTidy } from "./load-tidy";
import type { OpenDraft } from "./open-draft";

const TYPING_PAUSE_MS = 600;

export interface TidiedText extends Pick<ReturnType<typeof Tidy.tidy>, "changes" | "problems"> {
  text: DraftText;
}

/** Undefined when there is nothing to tidy. */
export async function tidyText(typed: DraftText): Promise<TidiedText | undefined> {
  if (!mayNeedTidying(typed.body)) return undefined;
  const { tidy } = await loadTidy();
  const { title, body, tags, changes, problems } = tidy({
    title: typed.title,
    body: typed.body,
    tags: splitTagsField(typed.tags),
  });
  if (changes.length === 0) return undefined;
  const gainedTags = changes.some(({ kind }) => kind === "tags");
  return { text: { title, body, tags: gainedTags ? tags.join(", ") : typed.tags }, changes, problems };
}

/** Whether the draft had something to tidy at the last pause in typing. */
export function useNeedsTidying(open: OpenDraft): boolean {
  const [needed, setNeeded] = useState(false);
  useEffect(() => {
    let seen = open.draft;
    async function check(): Promise<void> {
      const checked = seen;
      // Without a connection the browser may lack the parsers. The next pause tries again.
      const tidied = await tidyText(checked).catch(() => undefined);
      if (checked === seen) setNeeded(tidied !== undefined);
    }
    const checkSoon = debounce(check, TYPING_PAUSE_MS);
    void checkSoon();
    const unsubscribe = open.subscribe(() => {
      if (sameText(seen, open.draft)) return;
      seen = open.draft;
      void checkSoon();
    });
    return () => {
      unsubscribe();
      checkSoon.cancel();
    };
  }, [open]);
  return needed;
}
