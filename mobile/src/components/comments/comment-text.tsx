import type { Comment } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { NativeText } from "@/components/ui/native";
import { outsideLinkProps } from "@/components/ui/outside-link";
import { splitComment, type CommentPart } from "@/mentions/comment-parts";
import { fonts } from "@/theme/fonts";
import { profileRoute } from "@/utils/routes";

function renderPart({ text, href, username }: CommentPart, index: number): ReactNode {
  if (username) {
    return (
      <NativeText
        key={index}
        role="link"
        fontFamily={fonts.bold}
        color="$violet"
        onPress={() => router.push(profileRoute(username))}
      >
        {text}
      </NativeText>
    );
  }
  if (!href) return text;
  return (
    <NativeText key={index} color="$violet" textDecorationLine="underline" {...outsideLinkProps(href)}>
      {text}
    </NativeText>
  );
}

export function CommentText({ comment }: { comment: Comment }): ReactElement {
  return (
    <NativeText selectable marginTop={4} fontFamily={fonts.regular} fontSize={15} lineHeight={24} color="$text">
      {splitComment(comment).map(renderPart)}
    </NativeText>
  );
}
