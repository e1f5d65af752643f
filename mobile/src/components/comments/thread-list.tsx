import type { Comment } from "@tenvotes/contract";
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode, type RefObject } from "react";
import type { View } from "react-native";

import { AnchoredList, type AnchoredListHandle } from "@/components/ui/anchored-list/anchored-list";
import type { ListPlace } from "@/components/ui/anchored-list/list-place";
import { Box, Column } from "@/components/ui/layout";
import { loadNextPage } from "@/components/ui/paged-list";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { Loading } from "@/components/ui/states";

import { CommentRow } from "./comment-row";
import { ThreadEnd, ThreadStart } from "./thread-edges";
import { useSeenComments } from "./use-seen-comments";
import type { Thread, ThreadTarget } from "./use-thread";

const NO_COMMENTS: Comment[] = [];
/** Keeps the votes and the heading of the comments in view, above the first one. */
const ABOVE_START = 236;
/** Shows the end of the comment before, so that the place has some context. */
const ABOVE_COMMENT = 56;

function guessHeight({ status, text }: Comment): number {
  return status === "visible" ? 130 + 24 * Math.floor(text.length / 100) : 50;
}

function placeOf(target: ThreadTarget, loaded: boolean): ListPlace {
  if (!loaded || !("commentId" in target)) return { above: ABOVE_START };
  return { id: target.commentId, above: ABOVE_COMMENT };
}

interface ThreadListProps {
  list: RefObject<AnchoredListHandle<Comment> | null>;
  thread: Thread;
  articleAuthorId: string | undefined;
  /** The comments wait until the article above them has its full height. */
  headerDrawn: boolean;
  onReply: (username: string) => void;
  onRefresh: () => Promise<unknown>;
  /** The article, which scrolls with its comments. */
  children: ReactNode;
}

export function ThreadList(props: ThreadListProps): ReactElement {
  const { list, thread, articleAuthorId, headerDrawn, onReply } = props;
  const { query, comments, linkedId, target } = thread;
  const name = useRef<View>(null);
  const [refreshing, setRefreshing] = useState(false);
  useSeenComments(list);

  const loaded = query.data !== undefined;
  const place = useMemo(
    () => target && { ...placeOf(target, loaded), part: target.reason === "link" ? name : undefined },
    [target, loaded],
  );
  const ready = headerDrawn && !query.isPending;
  const awaitsLink = !ready && (target?.reason === "link" || target?.reason === "brokenLink");

  const renderRow = useCallback(
    (comment: Comment) => (
      <CommentRow
        comment={comment}
        highlighted={comment.id === linkedId}
        nameRef={comment.id === linkedId ? name : undefined}
        articleAuthorId={articleAuthorId}
        onReply={onReply}
      />
    ),
    [linkedId, articleAuthorId, onReply],
  );

  function pull(): void {
    setRefreshing(true);
    void props.onRefresh().finally(() => setRefreshing(false));
  }

  return (
    <Box flex={1} minHeight={0}>
      <AnchoredList
        ref={list}
        items={headerDrawn ? comments : NO_COMMENTS}
        renderRow={renderRow}
        guessHeight={guessHeight}
        place={ready ? place : null}
        hidden={awaitsLink}
        expectsRows={query.isFetching && loaded && target !== null}
        onNearEnd={() => loadNextPage(query)}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={pull} />}
        header={
          <Column padding="$gutter" paddingBottom={8} gap={16}>
            {props.children}
            {headerDrawn && <ThreadStart thread={thread} />}
          </Column>
        }
        footer={!awaitsLink && <ThreadEnd thread={thread} ready={ready} />}
      />
      {awaitsLink && (
        <Box position="absolute" inset={0}>
          <Loading />
        </Box>
      )}
    </Box>
  );
}
