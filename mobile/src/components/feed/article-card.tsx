import type { Card } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Byline } from "@/components/people/byline";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { NativeView } from "@/components/ui/native";
import { directionProps } from "@/components/ui/text-direction";
import { Touchable } from "@/components/ui/touchable";
import { ageText } from "@/i18n/time";
import { usePrefetchArticle } from "@/queries/articles";
import { useWasOpened } from "@/storage/reading-log";
import { articleRoute } from "@/utils/routes";

import { TagChips } from "./tag-chips";

interface ArticleCardProps {
  card: Card;
  /** The excerpt with its matches marked. */
  markedExcerpt?: ReactNode;
  /** A button at the top right. */
  action?: ReactNode;
}

export function ArticleCard({ card, markedExcerpt, action }: ArticleCardProps): ReactElement {
  const { t } = useTranslation();
  const prefetchArticle = usePrefetchArticle();
  const { id, excerpt, minutes, plus, minus, commentCount } = card;
  const wasOpened = useWasOpened(id);

  function open(): void {
    prefetchArticle(id);
    router.push(articleRoute(id));
  }

  return (
    // A finger can open it anywhere. Keyboards and screen readers get the title as its link.
    <Touchable
      accessible={false}
      role={undefined}
      tabIndex={-1}
      paddingHorizontal={16}
      paddingTop={4}
      borderRadius="$cardCorner"
      backgroundColor={wasOpened ? "$row" : "$card"}
      pressStyle={{ backgroundColor: "$border" }}
      onPress={open}
    >
      <Row justifyContent="space-between" gap={8}>
        <Byline author={card.author} detail={t("feed.ageAndMinutes", { age: ageText(card.createdAt), minutes })} />
        {wasOpened && (
          <NativeView accessible role="img" aria-label={t("feed.opened")} marginLeft="auto">
            <Icon name="checkmark" size={18} />
          </NativeView>
        )}
        {action}
      </Row>
      <Touchable role="link" onPress={open}>
        <AppText
          kind="name"
          fontSize={19}
          lineHeight={24}
          color={wasOpened ? "$secondary" : "$heading"}
          {...directionProps(card.title)}
        >
          {card.title}
        </AppText>
      </Touchable>
      {excerpt ? (
        <AppText kind="note" fontSize={14} lineHeight={20} numberOfLines={2} {...directionProps(excerpt)}>
          {markedExcerpt ?? excerpt}
        </AppText>
      ) : null}
      {/* The chips' touch targets reach over the texts around them, so that three cards fit a phone's screen. */}
      <NativeView marginVertical={-4} minHeight={16} zIndex={1}>
        <TagChips tags={card.tags} />
      </NativeView>
      <NativeView
        accessible
        role="img"
        aria-label={t("feed.tally", { plus, minus, comments: commentCount })}
        flexDirection="row"
        alignItems="center"
        gap={16}
        paddingVertical={4}
        borderTopWidth={1}
        borderColor="$cardRule"
      >
        <AppText kind="label" color="$violet">{`+${plus}`}</AppText>
        <AppText kind="label" color="$danger" flexGrow={1}>{`−${minus}`}</AppText>
        <Row gap={6}>
          <Icon name="chatbubble-outline" size={17} />
          <AppText kind="label" color="$secondary">
            {commentCount}
          </AppText>
        </Row>
      </NativeView>
    </Touchable>
  );
}
