import { FlashList } from "@shopify/flash-list";
import type { Comment } from "@tenvotes/contract";
import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box, Column } from "@/components/ui/layout";
import { NativeView } from "@/components/ui/native";
import { loadNextPage, NextPageState } from "@/components/ui/paged-list";
import { FailureNotice, Loading } from "@/components/ui/states";
import { idOf } from "@/queries/pages";

import { CommentRow } from "./comment-row";
import { useScrollTarget } from "./use-scroll-target";
import type { Thread } from "./use-thread";

const NO_COMMENTS: Comment[] = [];
/** The list is moved on purpose, by `useScrollTarget`, and the platform's own anchoring would fight it. */
const NO_ANCHORING = { disabled: true };

interface ThreadListProps {
  thread: Thread;
  articleAuthorId: string | undefined;
  /** The comments wait until the article above them has its full height. */
  headerDrawn: boolean;
  onReply: (username: string) => void;
  /** The article, which scrolls with its comments. */
  children: ReactNode;
}

export function ThreadList({ thread, articleAuthorId, headerDrawn, onReply, children }: ThreadListProps): ReactElement {
  const { t } = useTranslation();
  const { query, comments, highlightedId } = thread;
  const { list, hold, release } = useScrollTarget(thread.target, comments, headerDrawn);
  // FlashList measures its header only when it renders, so a change of height has to make it.
  const [, setHeaderHeight] = useState(0);

  const renderItem = useCallback(
    ({ item }: { item: Comment }) => (
      <CommentRow
        comment={item}
        highlighted={item.id === highlightedId}
        articleAuthorId={articleAuthorId}
        onReply={onReply}
      />
    ),
    [highlightedId, articleAuthorId, onReply],
  );

  const takeOver = Platform.OS === "web" && { onWheel: release, onPointerDown: release, onKeyDown: release };
  return (
    <Box flex={1} minHeight={0} {...takeOver}>
      <FlashList
        ref={list}
        data={headerDrawn ? comments : NO_COMMENTS}
        keyExtractor={idOf}
        renderItem={renderItem}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={hold}
        onTouchStart={release}
        onScrollBeginDrag={release}
        onEndReached={() => headerDrawn && loadNextPage(query)}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <NativeView onLayout={({ nativeEvent }) => headerDrawn && setHeaderHeight(nativeEvent.layout.height)}>
            <Column padding="$gutter" paddingBottom={8} gap={16}>
              {children}
              {query.isFetchPreviousPageError && <FailureNotice error={query.error} />}
              {headerDrawn && query.hasPreviousPage && (
                <Button
                  pill
                  icon="arrow-up"
                  label={t("comments.earlier")}
                  busy={query.isFetchingPreviousPage}
                  onPress={thread.showEarlier}
                />
              )}
            </Column>
          </NativeView>
        }
        ListFooterComponent={
          <Column paddingHorizontal="$gutter" paddingBottom={12}>
            {(query.isPending || !headerDrawn) && <Loading />}
            {query.isLoadingError && <FailureNotice error={query.error} onRetry={query.refetch} />}
            {headerDrawn && query.data && comments.length === 0 && <AppText kind="note">{t("comments.none")}</AppText>}
            <NextPageState query={query} />
          </Column>
        }
      />
    </Box>
  );
}
