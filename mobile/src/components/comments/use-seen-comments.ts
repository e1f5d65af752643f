import type { Comment } from "@tenvotes/contract";
import { useFocusEffect } from "expo-router";
import { useCallback, type RefObject } from "react";
import { AppState } from "react-native";

import type { AnchoredListHandle } from "@/components/ui/anchored-list/anchored-list";
import { seenComments } from "@/mentions/seen-comments";
import { useSession } from "@/storage/session-store";

/** A comment is seen when two looks in a row find it, so one that flies past is not. */
const LOOK_EVERY_MS = 200;

/** Announces each comment once a visit, when it is on the screen in front. */
export function useSeenComments(list: RefObject<AnchoredListHandle<Comment> | null>): void {
  const userId = useSession()?.userId;
  useFocusEffect(
    useCallback(() => {
      if (!userId) return;
      const announced = new Set<string>();
      let before: Comment[] = [];
      const looking = setInterval(() => {
        const inView = (AppState.currentState === "active" && list.current?.itemsInView()) || [];
        const seen = inView.filter((comment) => before.includes(comment) && !announced.has(comment.id));
        before = inView;
        for (const { id } of seen) announced.add(id);
        if (seen.length > 0) seenComments.set(seen);
      }, LOOK_EVERY_MS);
      return () => clearInterval(looking);
    }, [list, userId]),
  );
}
