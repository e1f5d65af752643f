import type { Comment } from "@tenvotes/contract";
import { useLocalSearchParams } from "expo-router";
import { useCallback, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { CommentComposer } from "@/components/comments/comment-composer";
import { ThreadList } from "@/components/comments/thread-list";
import { UnsentComment } from "@/components/comments/unsent-comment";
import { useThread } from "@/components/comments/use-thread";
import { Screen, ScreenScroll } from "@/components/navigation/screen";
import { BackBar } from "@/components/navigation/top-bar";
import type { AnchoredListHandle } from "@/components/ui/anchored-list/anchored-list";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { PendingState, StaleNotice } from "@/components/ui/states";
import { useArticle } from "@/queries/articles";
import { useMarkCommentsSeen } from "@/queries/commented-articles";
import { useListedCard } from "@/queries/feeds";
import { useMarkRead } from "@/queries/follows";
import { useSession } from "@/storage/session-store";
import { useScrolledServedPage } from "@/takeover/served-page";
import { observable } from "@/utils/observable";

import { ArticleActions } from "./article-actions";
import { ArticleContent } from "./article-content";
import { ArticleHeading } from "./article-heading";
import { openingOf } from "./opening";
import { ResumedBar } from "./resumed-bar";
import { useReading, useSavedPlace } from "./use-reading-place";

type ArticleParams = { id: string; comment?: string; from?: string; "#"?: string };

function OpenArticle({ id, comment, from, "#": fragment, served }: ArticleParams & { served: boolean }): ReactElement {
  const { t } = useTranslation();
  const query = useArticle(id);
  const saved = useSavedPlace(id);
  const opening = useMemo(
    () => openingOf({ served, commentId: comment, fragment, saved }),
    [served, comment, fragment, saved],
  );
  const thread = useThread(id, opening.commentId);
  const list = useRef<AnchoredListHandle<Comment>>(null);
  const session = useSession();
  const card = useListedCard(id);
  const [replyTo] = useState(() => observable(""));
  const [drawn, setDrawn] = useState(false);
  const markDrawn = useCallback(() => setDrawn(true), []);
  const gone = failedWith(query.error, "not_found");
  const article = gone ? undefined : query.data;
  const known = article ?? (gone ? undefined : card);
  const { nearSaved, onRest } = useReading(id, article !== undefined, saved, thread.target);
  useMarkRead(article);
  useMarkCommentsSeen(article);

  const staleError = query.error ?? (thread.query.isRefetchError ? thread.query.error : null);

  function refresh(): Promise<unknown> {
    return Promise.all([query.refetch(), thread.query.refetch()]);
  }

  const actions = article && <ArticleActions article={article} onJumpToComments={thread.showStart} />;
  return (
    <AboveKeyboard>
      <Screen title={known?.title ?? t("article.title")} bar={<BackBar title={t("article.title")} actions={actions} />}>
        {article ? (
          <>
            <ThreadList
              list={list}
              thread={thread}
              articleAuthorId={article.author?.id}
              headerDrawn={drawn}
              onReply={replyTo.set}
              onRefresh={refresh}
            >
              <ArticleHeading article={article} />
              <ArticleContent
                article={article}
                inOrder={from === "home"}
                opening={opening}
                onRest={onRest}
                drawn={drawn}
                onDrawn={markDrawn}
              />
            </ThreadList>
            {/* Under the list, where its arrival moves nothing that is being read. */}
            {nearSaved && opening.inText === saved && <ResumedBar onShowTop={() => list.current?.showTop()} />}
            {staleError && <StaleNotice error={staleError} onRetry={refresh} />}
            <CommentComposer articleId={id} replyTo={replyTo} onSent={thread.showSent} />
          </>
        ) : (
          <ScreenScroll>
            {known && <ArticleHeading article={known} />}
            <PendingState query={query} />
            {session && query.isError && <UnsentComment userId={session.userId} articleId={id} maxTextHeight={228} />}
          </ScreenScroll>
        )}
      </Screen>
    </AboveKeyboard>
  );
}

export function ArticleScreen(): ReactElement {
  const params = useLocalSearchParams<ArticleParams>();
  const served = useScrolledServedPage(`${params.comment}#${params["#"]}`);
  // The reader may start to scroll while the screen, still unseen, is on its way to a link.
  return <OpenArticle key={`${params.id} ${served}`} {...params} served={served} />;
}
