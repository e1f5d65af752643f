import type { FlashListRef } from "@shopify/flash-list";
import type { Comment } from "@tenvotes/contract";
import { useCallback, useEffect, useRef, type RefObject } from "react";

import type { ThreadTarget } from "./use-thread";

/** Keeps the votes and the heading of the comments in view, above the first one. */
const ABOVE_START = 236;
/** Shows the end of the comment before, so that the place has some context. */
const ABOVE_COMMENT = 56;

interface ScrollTarget {
  list: RefObject<FlashListRef<Comment> | null>;
  /** Call when the content's size changed, which may have pushed the target away. */
  hold: () => void;
  /** Call when the reader takes over. */
  release: () => void;
}

/** Brings the target into view and holds it there while rows are measured, fonts arrive and pages load. */
export function useScrollTarget(target: ThreadTarget | null, comments: Comment[], headerDrawn: boolean): ScrollTarget {
  const list = useRef<FlashListRef<Comment>>(null);
  const released = useRef<ThreadTarget | null>(null);
  const index = comments.findIndex(({ id }) => id === target?.commentId);

  const hold = useCallback(() => {
    const view = list.current;
    if (!view || !target || target === released.current || !headerDrawn) return;
    if (index >= 0) void view.scrollToIndex({ index, viewOffset: -ABOVE_COMMENT });
    else
      view.scrollToOffset({
        offset: view.getFirstItemOffset() - ABOVE_START,
        skipFirstItemOffset: true,
      });
  }, [target, index, headerDrawn]);

  useEffect(hold, [hold]);

  return {
    list,
    hold,
    release() {
      released.current = target;
    },
  };
}
