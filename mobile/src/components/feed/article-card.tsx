import type { Card } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Byline } from "@/components/people/byline";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Tap } from "@/components/ui/tap";
import { Words } from "@/components/ui/words";
import { prefetchArticle } from "@/hooks/use-article";
import { colors, radii } from "@/theme/tokens";
import { articleRoute } from "@/utils/routes";
import { ageText } from "@/utils/time";

import { TagChips } from "./tag-chips";

interface ArticleCardProps {
  card: Card;
  /** A button at the top right. */
  action?: ReactNode;
}

export function ArticleCard({ card, action }: ArticleCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, plus, minus, commentCount } = card;

  function open(): void {
    prefetchArticle(id);
    router.push(articleRoute(id));
  }

  return (
    // A finger can open it anywhere. Keyboards and screen readers get the title as its link.
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      onPress={open}
    >
      <Row justifyContent="space-between" gap={8}>
        <Byline author={card.author} detail={ageText(card.createdAt)} />
        {action}
      </Row>
      <Tap role="link" style={styles.title} onPress={open}>
        <Words kind="name" fontSize={19} lineHeight={25}>
          {card.title}
        </Words>
      </Tap>
      <TagChips tags={card.tags} />
      <View
        accessible
        role="img"
        aria-label={t("feed.tally", { plus, minus, comments: commentCount })}
        style={styles.tally}
      >
        <Words kind="label" color="$violet">{`+${plus}`}</Words>
        <Words kind="label" color="$danger" flexGrow={1}>{`−${minus}`}</Words>
        <Row gap={6}>
          <Icon name="chatbubble-outline" size={17} />
          <Words kind="label" color="$secondary">
            {commentCount}
          </Words>
        </Row>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingTop: 10, borderRadius: radii.card, backgroundColor: colors.card },
  pressed: { backgroundColor: colors.border },
  title: { paddingTop: 4 },
  tally: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingVertical: 9,
    borderTopWidth: 1,
    borderColor: colors.cardRule,
  },
});
