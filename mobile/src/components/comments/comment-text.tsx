import type { Comment } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { splitComment, type CommentPart } from "@/mentions/comment-parts";
import { fonts } from "@/theme/fonts";
import { colors } from "@/theme/tokens";
import { outsideLinkProps } from "@/utils/open-link";
import { profileRoute } from "@/utils/routes";

function renderPart({ text, href, username }: CommentPart, index: number): ReactNode {
  if (username) {
    return (
      <Text key={index} role="link" style={styles.mention} onPress={() => router.push(profileRoute(username))}>
        {text}
      </Text>
    );
  }
  if (!href) return text;
  return (
    <Text key={index} style={styles.link} {...outsideLinkProps(href)}>
      {text}
    </Text>
  );
}

export function CommentText({ comment }: { comment: Comment }): ReactElement {
  return (
    <Text selectable style={styles.text}>
      {splitComment(comment).map(renderPart)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: 4, fontFamily: fonts.regular, fontSize: 15, lineHeight: 24, color: colors.text },
  mention: { fontFamily: fonts.bold, color: colors.violet },
  link: { color: colors.violet, textDecorationLine: "underline" },
});
