import type { Article } from "@tenvotes/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TagChips } from "@/components/feed/tag-chips";
import { ArticleBody } from "@/components/markdown/article-body";
import type { Position } from "@/components/markdown/block-positions";
import { ReportButton } from "@/components/moderation/report-button";
import { Heading } from "@/components/ui/app-text";
import { Box } from "@/components/ui/layout";
import { articleRoute } from "@/utils/routes";

import { NextUnreadButton } from "./next-unread-button";
import type { Opening } from "./opening";
import { VotePanel } from "./vote-panel";

interface ArticleContentProps {
  article: Article;
  /** Reached from Home, where an author is read in order. */
  inOrder: boolean;
  /** Keep it the same between renders. */
  opening: Opening;
  onRest: (position: Position) => void;
  /** What follows the text waits for its end, or it would slide down the screen. */
  drawn: boolean;
  onDrawn: () => void;
}

export const ArticleContent = memo(function ArticleContent({
  article,
  inOrder,
  opening,
  onRest,
  drawn,
  onDrawn,
}: ArticleContentProps): ReactElement {
  const { t } = useTranslation();
  const { id } = article;
  return (
    <>
      <ArticleBody
        body={article.body}
        pictures={article.images}
        startFolded={opening.commentId !== undefined}
        openAt={opening.inText}
        onRest={onRest}
        onComplete={onDrawn}
      />
      {drawn && (
        <>
          <TagChips tags={article.tags} />
          <Box>
            <VotePanel article={article} />
            <ReportButton targetType="article" targetId={id} here={articleRoute(id)} />
          </Box>
          {inOrder && <NextUnreadButton article={article} />}
          <Heading>{`${t("comments.title")} · ${article.commentCount}`}</Heading>
        </>
      )}
    </>
  );
});
