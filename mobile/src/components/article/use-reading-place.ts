import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";

import type { ThreadTarget } from "@/components/comments/use-thread";
import type { Position } from "@/components/markdown/block-positions";
import { readingLog, type ReadingPlace } from "@/storage/reading-log";
import { useObservable } from "@/utils/observable";

/** A reader who has gone on this far has taken the place, and needs no way to the top. */
const BLOCKS_READ_ON = 8;

/** Where the article was left, as it was when the screen opened. */
export function useSavedPlace(articleId: string): ReadingPlace | undefined {
  return useState(() => readingLog.get().entries.get().get(articleId) ?? undefined)[0];
}

interface Reading {
  /** The reader is still near the saved place. */
  nearSaved: boolean;
  /** The same between renders. */
  onRest: (position: Position) => void;
}

/** Notes on the device that an article is open, once it is `shown`, and where the reader rests in it. */
export function useReading(
  articleId: string,
  shown: boolean,
  saved: ReadingPlace | undefined,
  jump: ThreadTarget | null,
): Reading {
  const log = useObservable(readingLog);
  const [nearSaved, setNearSaved] = useState(saved !== undefined);
  useFocusEffect(useCallback(() => void (shown && log.record(articleId)), [log, articleId, shown]));

  // Jumping to the comments is not finishing the text.
  const jumpedBelow = useRef(false);
  useEffect(() => void (jumpedBelow.current = jump !== null), [jump]);

  const onRest = useCallback(
    (position: Position) => {
      const place = typeof position === "string" ? null : position;
      if (!place || place.block >= (saved?.block ?? 0) + BLOCKS_READ_ON) setNearSaved(false);
      if (position === "below" && jumpedBelow.current) return;
      jumpedBelow.current = false;
      if (place || log.entries.get().get(articleId)) log.record(articleId, place);
    },
    [log, articleId, saved],
  );
  return { nearSaved, onRest };
}
