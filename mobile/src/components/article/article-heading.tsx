import type { Article, Card } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Byline } from "@/components/people/byline";
import { FollowButton } from "@/components/people/follow-button";
import { Heading } from "@/components/ui/app-text";
import { Box, Row } from "@/components/ui/layout";
import { directionProps } from "@/components/ui/text-direction";
import { dateText } from "@/i18n/time";
import { useSession } from "@/storage/session-store";
import { articleRoute } from "@/utils/routes";

import { AuthorActions } from "./author-actions";

/** Given only a card, while the article loads, it shows what the card knows. */
export function ArticleHeading({ article }: { article: Card | Article }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { id, author } = article;
  const date = dateText(article.createdAt);
  const own = author !== null && author.id === session?.userId;
  return (
    <Box gap={12}>
      <Heading aria-level={1} kind="title" fontSize={28} lineHeight={34} {...directionProps(article.title)}>
        {article.title}
      </Heading>
      <Row flexWrap="wrap" justifyContent="space-between" gap={8}>
        <Byline author={author} detail={article.editedAt ? t("article.edited", { date }) : date} />
        {own && <AuthorActions id={id} />}
        {!own && author && "following" in article && (
          <FollowButton author={author} following={article.following} here={articleRoute(id)} />
        )}
      </Row>
    </Box>
  );
}
